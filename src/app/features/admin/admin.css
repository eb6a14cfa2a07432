.duty .row-detail,
.invitations .row-detail,
.duty-person,
.audit-subject {
  display: block;
}

.duty-uncovered {
  color: var(--caution);
}

.audit-summary {
  font-weight: 450;
}

.report-choices {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: 12px;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 28px;
  margin: 0;
}

.figures dd {
  margin: 0;
  font: 600 var(--text-xl) / 1.2 var(--font-title);
}

.columns {
  display: grid;
  grid-template: auto 7.5rem / auto minmax(0, 1fr);
  gap: 16px 8px;
  padding-bottom: 1.75em;
  color: var(--ink-soft);
  font-size: var(--text-xs);
}

.columns figcaption {
  grid-column: 1 / -1;
  color: var(--ink);
  font-size: var(--text-s);
  font-weight: 650;
}

.columns-axis {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  line-height: 0;
  text-align: end;
  white-space: nowrap;
}

.columns ul {
  display: flex;
  padding: 0;
  border-top: 1px solid var(--line);
  border-bottom: 1px solid var(--edge);
  background: linear-gradient(var(--line), var(--line)) center / 100% 1px no-repeat;
  list-style: none;
}

.columns li {
  position: relative;
  display: flex;
  flex: 1;
  align-items: flex-end;
  justify-content: center;
  min-width: 0;
}

.columns-bar {
  width: min(70%, 2.5rem);
  min-height: 2px;
  border-radius: 2px 2px 0 0;
  background: var(--tone);
}

.columns.tone-caution .columns-bar {
  background: var(--ochre);
  box-shadow: inset 0 2px var(--caution);
}

.columns-label {
  position: absolute;
  top: calc(100% + 4px);
  white-space: nowrap;
}
