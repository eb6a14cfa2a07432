.reasons legend {
  margin-bottom: 4px;
  padding: 0;
}

.reasons label {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}

.reasons input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--cobalt);
}

.evidence {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 10px 12px;
  border-radius: 4px;
  background: var(--sunken);
  white-space: pre-line;
}

.evidence figcaption {
  color: var(--ink-soft);
  font-size: var(--text-xs);
  font-weight: 700;
}

.evidence-photo,
.evidence-photo img {
  width: 100%;
  height: 220px;
  object-fit: contain;
}
