.question-box {
  position: relative;
  display: flex;
  align-items: center;
}

.question-box > .input {
  min-height: 56px;
  text-overflow: ellipsis;
}

/* The button keeps its side of the page, while the box takes the direction of what is typed. */
:root:not([dir="rtl"]) .question-box > .input {
  padding-right: 56px;
}

:root[dir="rtl"] .question-box > .input {
  padding-left: 56px;
}

.question-box > .btn {
  position: absolute;
  inset-inline-end: 6px;
}

.answer {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.answer header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: -4px;
}

.answer .data-credit {
  font-size: var(--text-xs);
}

.answer h2 {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--cobalt);
  font-size: var(--text-m);
}

.answer .state-loading {
  min-height: 0;
  padding: 8px;
}

.answer-about {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.answer [data-open="true"] {
  color: var(--good);
  font-weight: 600;
}

.answer [data-open="false"] {
  color: var(--caution);
}

.answer-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.answer-actions > .btn {
  flex: 1 0 auto;
}

.answer-help {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px var(--gap);
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: var(--surface);
}

.answer-help[data-urgent="true"] {
  border-color: transparent;
  background: var(--emergency-wash);
}

.answer-caveat {
  color: var(--caution);
  font-size: var(--text-s);
}
