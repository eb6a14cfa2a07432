.explore-toolbar {
  display: flex;
  flex-direction: column;
  gap: 4px;
  margin-block: -2px -4px;
}

/* Where chips wrap, all eight fit one line only without their icons. */
@media (min-width: 44em) {
  .explore-toolbar .chip {
    flex: auto;
  }

  .explore-toolbar .chip > span {
    justify-content: center;
  }

  .explore-toolbar .chip .icon {
    display: none;
  }
}

.guide-shelf,
.guide-grid {
  display: grid;
  gap: 12px;
  padding: 0;
  list-style: none;
}

.guide-shelf {
  grid-auto-columns: min(13.5rem, 75vw);
  grid-auto-flow: column;
  margin-inline: calc(-1 * var(--gap));
  padding-inline: var(--gap);
  overflow-x: auto;
  scroll-padding-inline: var(--gap);
  scroll-snap-type: x proximity;
}

.guide-grid {
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 17rem), 1fr));
}

.guide-card {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 4px;
  height: 100%;
  padding-bottom: 10px;
  border: 1px solid var(--line);
  border-radius: var(--radius);
  overflow: hidden;
  background: var(--surface);
  color: inherit;
  text-decoration: none;
  outline-offset: -3px;
  scroll-snap-align: start;
}

.guide-card:active {
  opacity: 0.8;
}

.guide-card > .guide-picture {
  margin-bottom: 6px;
  border-radius: 0;
  aspect-ratio: 16 / 9;
}

.guide-card > :is(strong, .soft) {
  padding-inline: 12px;
}

.guide-card > strong {
  font: 600 1.0625rem / 1.2 var(--font-title);
}

.guide-shelf .soft {
  display: none;
}

.listing-list {
  position: relative;
}

.listing-list .row:nth-child(n + 11) {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 76px;
}

/* Reaches up over the last rows, so that more are added before the end is seen. */
.listing-list-end {
  position: absolute;
  bottom: 0;
  width: 1px;
  pointer-events: none;
}

.data-credit {
  font-size: var(--text-xs);
}

.data-credit a {
  text-decoration: underline;
}

.guide-card .badge {
  position: absolute;
  inset-block-start: 8px;
  inset-inline-start: 8px;
}
