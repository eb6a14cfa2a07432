.feed {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--gap);
}

/* Takes no room, so that the hint moves no post when it appears. */
.feed-hint {
  position: sticky;
  top: 12px;
  z-index: 2;
  display: flex;
  align-items: flex-start;
  justify-content: center;
  height: 0;
  margin-bottom: calc(-1 * var(--gap));
}

.feed-hint .btn {
  background: var(--ochre);
  color: var(--on-ochre);
}

.feed-pull,
.feed-end {
  display: grid;
  place-items: center;
  overflow: hidden;
}

.feed-end {
  min-height: var(--target);
}

.post {
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: var(--surface);
}

.post-head {
  display: flex;
  align-items: center;
  gap: 10px;
  padding-block: 8px;
  padding-inline: 12px 4px;
}

.post-head > div {
  flex: 1;
  min-width: 0;
}

.post-head h2 {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  font: 650 var(--text-m) / max(1.25, var(--leading-title)) var(--font-text);
  text-align: var(--start);
}

.post-initial {
  display: grid;
  flex: none;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 4px;
  background: var(--panel);
  color: var(--on-panel);
  font: 600 19px var(--font-title);
  text-transform: uppercase;
}

.post-enlarge {
  display: block;
  width: 100%;
  margin-bottom: 12px;
  padding: 0;
  outline-offset: -3px;
}

.post-photo {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  font-size: 28px;
}

.post-photo img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.post-photo-thumbnail {
  flex: none;
  width: 42px;
  border-radius: 4px;
}

.post-body {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 0 12px 12px;
}

.post-text {
  overflow: hidden;
  white-space: pre-line;
}

.post-head + .post-body .post-text {
  font: var(--text-l) / 1.35 var(--font-title);
}

.post-place {
  display: flex;
  align-items: center;
  gap: 4px;
}

.post-foot {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding: 2px 0;
  border-top: 1px solid var(--line);
}

.post-smiles {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 12px;
  font-size: var(--text-s);
  outline-offset: -3px;
}

.post-smiles .icon {
  border-radius: 50%;
  font-size: 26px;
  transition: scale 0.15s;
}

button.post-smiles {
  color: var(--cobalt);
  font-weight: 650;
}

button.post-smiles:active .icon {
  scale: 1.25;
}

.post-smiles[aria-pressed="true"] .icon {
  background: radial-gradient(closest-side, var(--on-ochre) 74%, transparent 76%);
  color: var(--ochre);
}

.post-count {
  color: var(--ink);
  font-variant-numeric: tabular-nums;
}

.unconfirmed {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  max-height: 40vh;
  overflow-y: auto;
}

.unconfirmed .notice-text {
  flex-basis: 70%;
  min-width: 0;
  padding-bottom: 0;
}

.unconfirmed-text {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.unconfirmed-actions {
  display: flex;
  flex: 1 0 100%;
  flex-wrap: wrap;
  justify-content: flex-end;
}
