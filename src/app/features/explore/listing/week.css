.week {
  width: 100%;
}

.week :is(th, td) {
  padding: 4px 0;
  font-weight: inherit;
  vertical-align: top;
}

.week th {
  padding-inline-end: 12px;
  text-align: start;
  white-space: nowrap;
}

.week th::first-letter {
  text-transform: uppercase;
}

.week td {
  font-variant-numeric: tabular-nums;
  text-align: end;
  white-space: pre-line;
}

.week [aria-current] {
  color: var(--cobalt);
  font-weight: 700;
}

.week-closed {
  color: var(--ink-soft);
}
