.phrase-card {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: safe center;
  gap: 4vh;
  padding: 24px var(--gap);
  border-bottom: 8px solid var(--ochre);
  overflow-y: auto;
  background: var(--surface);
  outline-offset: -3px;
}

.phrase-card > * {
  flex: none;
}

.phrase-card h2 {
  font: 800 clamp(28px, 9.5vw, 72px) / 1.2 var(--font-text);
  text-align: center;
  text-wrap: balance;
  word-break: auto-phrase;
}

.phrase-card > p {
  color: var(--cobalt);
  font-size: var(--text-l);
  text-align: center;
}

/* A phrase cut short could mean something else. */
.phrase-finder :is(.row-title, .row-detail) {
  display: block;
  overflow: visible;
  white-space: normal;
}

.phrase-finder .row-end .icon {
  color: var(--cobalt);
  font-size: var(--text-l);
}

/* The sheet keeps its height while a search narrows the list. */
.phrase-picker {
  min-height: 100dvh;
}

.phrase-links > * {
  flex: 1 1 8rem;
}

.phrase-mark {
  font-size: var(--text-xs);
  opacity: 0.8;
}
