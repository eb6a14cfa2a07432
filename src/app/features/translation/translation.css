.translation-note {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 10px;
  margin-top: 4px;
  color: var(--ink-soft);
  font-size: var(--text-xs);
}

/* It takes a line's height, and a thumb's worth of taps. */
.translation-note button {
  min-height: 44px;
  margin-block: -12px;
  padding: 0;
  background: none;
  color: var(--cobalt);
  font: inherit;
  font-weight: 650;
  text-align: start;
}

.translation-original {
  margin-top: 6px;
  padding-top: 6px;
  border-top: 1px solid var(--line);
}
