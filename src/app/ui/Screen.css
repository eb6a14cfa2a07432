.screen-header {
  padding: var(--ion-safe-area-top) var(--ion-safe-area-right) 0 var(--ion-safe-area-left);
  border-bottom: 1px solid var(--line);
  background: var(--ground);
}

.screen-bar {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 60px;
  padding: 6px 12px 6px var(--gap);
}

.screen-bar-inner {
  padding-left: 4px;
}

.screen-title {
  flex: 1;
  min-width: 0;
}

.screen-title > * {
  overflow: hidden;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.screen-title h1 {
  font-size: min(var(--text-xl), 40px);
}

.screen-bar-inner h1 {
  font-size: min(var(--text-l), 30px);
}

.screen-column,
.screen-toolbar,
.screen-actions {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: var(--column);
  margin-inline: auto;
}

.screen-column {
  gap: 24px;
  min-height: 100%;
  padding: var(--gap) var(--gap) 32px;
}

.screen-toolbar,
.screen-actions {
  gap: 8px;
  padding: 8px var(--gap);
}

.screen-fill {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100%;
}

.screen-footer {
  padding-bottom: var(--bottom-inset, var(--ion-safe-area-bottom));
  background: var(--ground);
}

.screen-footer:has(.screen-actions) {
  border-top: 1px solid var(--line);
}
