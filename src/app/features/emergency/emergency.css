.btn.sos {
  flex: none;
  margin-inline-start: 4px;
  font-size: min(var(--text-s), 17px);
  font-weight: 800;
  letter-spacing: 0.06em;
}

.call-numbers {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.call-head {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

/* A full-size target that takes no more room than the line beside it. */
.call-head .btn {
  flex: none;
  margin-block: -10px;
  margin-inline-end: -12px;
}

.call-note {
  color: var(--caution);
  font-size: var(--text-s);
}

.call-country {
  font-size: var(--text-s);
  font-weight: 650;
}

.call-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.call-buttons .btn {
  flex: 1 1 0;
  flex-direction: column;
  gap: 0;
  min-width: min-content;
  min-height: 56px;
  padding: 6px 8px;
}

.call-buttons .btn:has(.icon) {
  flex-direction: row;
  gap: 10px;
}

.call-buttons strong {
  font-size: min(1.5rem, 32px);
  font-weight: 750;
  overflow-wrap: normal;
}

.call-buttons small {
  font-size: var(--text-xs);
}

.call-minor .btn {
  min-height: var(--target);
  color: var(--emergency);
}

.call-minor strong {
  font-size: var(--text-l);
}

.call-source {
  margin-top: auto;
  font-size: var(--text-xs);
}

.call-fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr));
  gap: 12px;
}

#launch {
  position: fixed;
  inset: 0;
  z-index: 1000;
  display: grid;
  grid-template-columns: min(100%, 22rem);
  place-content: center;
  gap: 8px;
  padding: var(--gap);
  background: var(--ground);
  /* The app's own fonts would have to be read first. */
  font-family: system-ui, sans-serif;
  text-align: center;
}

.launch-name {
  margin-bottom: 40px;
  color: var(--cobalt);
  font-family: georgia, serif;
  font-size: var(--text-xl);
  font-weight: 600;
}
