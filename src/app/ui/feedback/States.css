.state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  max-width: 22rem;
  margin: auto;
  padding: 24px var(--gap);
  text-align: center;
}

.state > .btn {
  margin-top: 8px;
}

.state-title {
  font: 600 var(--text-l) / 1.25 var(--font-title);
}

.state-tiles {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-bottom: 12px;
}

.state-tiles span {
  width: 52px;
  height: 52px;
  background: var(--cobalt);
  opacity: 0.3;
  mask: url("../tiles.svg") center / cover;
}

.state-tiles span:nth-child(2) {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  border-radius: var(--radius);
  background: var(--panel);
  color: var(--on-panel);
  font-size: 34px;
  opacity: 1;
  mask: none;
  outline: 2px solid var(--ochre);
  outline-offset: -7px;
}

.state-loading {
  color: var(--cobalt);
}
