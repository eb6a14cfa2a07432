.editor-form,
.editor-group,
.editor-formats {
  display: flex;
  flex-direction: column;
}

.editor-form {
  gap: 24px;
}

.editor-group legend {
  margin-bottom: 4px;
  padding: 0;
  font-size: var(--text-s);
  font-weight: 650;
}

.editor-names {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(10rem, 1fr));
  gap: 12px;
  margin-bottom: 12px;
}

.editor-chips {
  display: flex;
  flex-wrap: wrap;
  gap: 0 6px;
}

.editor-formats {
  flex-flow: row wrap;
  margin-top: 4px;
  border-radius: var(--radius);
  background: var(--sunken);
}

.editor-formats .btn {
  flex: auto;
  padding-inline: 8px;
}

.editor-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.editor-buttons > * {
  flex: 1 1 8rem;
}

.editor-choice {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-top: 6px;
  padding: 10px 12px;
  border: 1px solid var(--edge);
  border-radius: var(--radius);
}

.editor-choice [dir] {
  white-space: pre-wrap;
}

.editor-choice:has(:checked) {
  border-color: var(--cobalt);
  background: var(--cobalt-wash);
}

.editor-choice input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--cobalt);
}

.editor-choice b {
  display: block;
  font-size: var(--text-s);
}

.editor-images {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(140px, 1fr));
  gap: 8px;
}

.editor-images figure {
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: var(--surface);
}

.editor-images .guide-picture {
  aspect-ratio: 3 / 2;
  border-radius: 0;
  object-fit: cover;
}

.editor-images figcaption {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-around;
  font-size: var(--text-s);
}

.editor-images b {
  padding-inline-start: 8px;
  white-space: nowrap;
}

/* Of one height, so that the search box holds still while the results change. */
.editor-picker {
  height: 50dvh;
  overflow-y: auto;
}

.editor-picker > * {
  flex: none;
}

.import-counts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(4.5rem, 1fr));
  gap: 8px 0;
  margin: 0;
  padding: 12px 0;
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: var(--surface);
  text-align: center;
}

.import-counts div {
  display: flex;
  flex-direction: column-reverse;
}

.import-counts dt {
  font-size: var(--text-xs);
}

.import-counts dd {
  margin: 0;
  font-family: var(--font-title);
  font-size: var(--text-l);
  font-weight: 600;
}

.import-remarks .row {
  flex-direction: column;
  align-items: stretch;
  padding: 10px 12px;
}

.import-notes {
  white-space: pre-line;
}
