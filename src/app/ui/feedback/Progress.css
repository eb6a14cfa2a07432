.progress {
  display: grid;
  gap: 8px;
  font-size: var(--text-s);
  font-variant-numeric: tabular-nums;
}

.progress progress {
  width: 100%;
  accent-color: var(--cobalt);
}
