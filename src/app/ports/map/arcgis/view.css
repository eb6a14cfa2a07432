/* The little that a view with no widgets needs. Esri's own sheet is 330 kB, and names fonts. */
.esri-view-root,
.esri-view-surface,
.esri-overlay-surface,
.esri-ui {
  position: absolute;
  inset: 0;
}

.esri-view-surface {
  overflow: clip;
  outline-offset: -3px;
  touch-action: none;
  user-select: none;
}

.esri-overlay-surface,
.esri-ui {
  pointer-events: none;
}

.esri-view-user-storage {
  display: none;
}

.esri-attribution {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  justify-content: space-between;
  gap: 8px;
  padding: 1px 6px;
  background: var(--ground);
  color: var(--ink-soft);
  font-size: 10px;
}

.esri-attribution__powered-by {
  flex: none;
}

.esri-view[data-out-of-sight] canvas {
  visibility: hidden;
}
