.screen-fill[hidden] {
  display: none;
}

.map-list {
  flex: 1;
  overflow-y: auto;
}

.map-list .screen-column {
  gap: 12px;
}

/* Clear of the credits, which must stay in sight. */
.map-bottom {
  position: absolute;
  inset: auto 8px 26px;
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  max-width: 28rem;
  max-height: calc(100% - 34px);
  margin-inline: auto;
  pointer-events: none;
}

.map-bottom > * {
  pointer-events: auto;
}

.map-panel {
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: var(--surface);
}

.map-note {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 4px 10px;
}

.map-note .icon {
  color: var(--good);
  font-size: 18px;
}

.map-saving {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 8px;
  width: 100%;
  padding-block: 8px;
  padding-inline: 12px 4px;
}

.map-card {
  display: flex;
  flex-direction: column;
  width: 100%;
  min-height: 0;
  overflow: hidden;
  outline: 0;
}

.map-card-list {
  max-height: 15rem;
  overflow-y: auto;
}

.map-card .list {
  border: 0;
}

.map-card-actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 8px;
  padding: 4px 12px 12px;
}
