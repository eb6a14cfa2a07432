.walk-field {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.walk-field legend {
  margin-bottom: 6px;
  padding: 0;
  font-size: var(--text-s);
  font-weight: 650;
}

.walk-audio {
  display: flex;
  align-items: center;
  gap: 4px;
}

.walk-audio audio {
  flex: 1;
  min-width: 0;
  height: 44px;
}

.walk-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.walk-actions .btn {
  flex: 1 1 auto;
  padding-inline: 8px;
}

.walk-original summary {
  padding-block: 11px;
  color: var(--cobalt);
  font-weight: 600;
  cursor: pointer;
}
