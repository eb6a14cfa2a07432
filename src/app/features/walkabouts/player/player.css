.player {
  display: flex;
  flex-direction: column;
}

.player-time {
  display: flex;
  align-items: center;
  gap: 10px;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.player-time input {
  flex: 1;
  min-width: 0;
  height: 44px;
  margin: -6px 0;
  accent-color: var(--cobalt);
}

.player-buttons {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.player-buttons .btn-small {
  min-width: 56px;
  padding-inline: 0;
  white-space: nowrap;
}

.player-main .btn {
  width: 64px;
  min-height: 52px;
}

.mini-player {
  position: relative;
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 4px max(6px, (100% - var(--column)) / 2);
  background: var(--panel);
  color: var(--on-panel);
}

/* A walk's own screen has the whole player in this place. */
.screen-footer:has(.player-current) .mini-player {
  display: none;
}

.mini-player .btn {
  color: inherit;
}

.mini-player :focus-visible {
  outline-color: currentcolor;
  outline-offset: -3px;
}

.mini-player-line {
  position: absolute;
  inset: 0 0 auto;
  height: 3px;
  background: var(--ochre);
  transform-origin: left;
}

.mini-player-text {
  display: grid;
  flex: 1;
  align-content: center;
  min-width: 0;
  min-height: 44px;
  padding: 0;
  color: inherit;
  font-size: var(--text-s);
  line-height: 1.3;
  text-align: var(--start);
  text-decoration: none;
}

.mini-player-text > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
