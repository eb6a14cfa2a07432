.section-head {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 8px;
}

.section-head > :first-child {
  flex: 1 1 min(8rem, 100%);
  text-align: var(--start);
}

.card,
.list {
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: var(--surface);
}

.card {
  padding: var(--gap);
}

.list {
  padding: 0;
  list-style: none;
}

.list:empty {
  display: none;
}

.row {
  display: flex;
  align-items: center;
}

.row + .row {
  border-top: 1px solid var(--line);
}

.row-body {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
  min-width: 0;
  min-height: 56px;
  padding: 10px 12px;
  color: inherit;
  line-height: 1.35;
  text-align: start;
  text-decoration: none;
  outline-offset: -3px;
}

:is(a, button).row-body:active,
.row-body[aria-current="true"] {
  background: var(--sunken);
}

.row-body > .icon {
  color: var(--edge);
}

.row-text {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.row-title {
  font-weight: 650;
  text-align: var(--start);
}

.row-detail {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.row-end {
  display: flex;
  flex-direction: column;
  align-items: flex-end;
  gap: 4px;
  max-width: 40%;
  text-align: end;
}

.row-action {
  display: flex;
  flex: none;
  padding-inline-end: 12px;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 42px;
  height: 42px;
  border-radius: 4px;
  background: var(--wash);
  color: var(--tone);
  font-size: 22px;
}

.long-list-block {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: inherit;
}

/* Large text on a small screen: the words get the whole width. */
@media (max-width: 16em) {
  .row,
  .row-body {
    flex-wrap: wrap;
  }

  .row-body {
    flex-basis: 60%;
    row-gap: 4px;
  }

  .row-body > .tile {
    display: none;
  }

  .row-end {
    flex: 1 0 100%;
    flex-flow: row wrap;
    align-items: center;
    max-width: none;
    text-align: start;
  }

  .row-action {
    margin-block: 0 8px;
    margin-inline: auto 0;
  }
}
