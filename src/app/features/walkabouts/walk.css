.walk-sketch {
  width: 100%;
  max-height: 320px;
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: var(--sunken);
  font-size: 13px;
  font-weight: 750;
  text-anchor: middle;
}

.walk-sketch polyline {
  fill: none;
  stroke: var(--cobalt);
  stroke-width: 4;
  stroke-linejoin: round;
}

.walk-sketch circle {
  fill: var(--cobalt);
  stroke: var(--surface);
  stroke-width: 2;
}

.walk-sketch text {
  fill: var(--on-cobalt);
  dominant-baseline: central;
}

.walk-sketch .walk-sketch-current circle {
  fill: var(--ochre);
}

.walk-sketch .walk-sketch-current text {
  fill: var(--on-ochre);
}

.walk-sketch .walk-sketch-own {
  fill: var(--good);
}

.walk-sketch .walk-sketch-north {
  fill: var(--ink-soft);
}

.walk-guidance {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 10px;
}

.walk-guidance p {
  display: grid;
  flex: 1 1 7em;
}

.walk-arrow,
.walk-number {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 50%;
  background: var(--cobalt-wash);
  color: var(--cobalt);
}

.walk-arrow {
  width: 42px;
  height: 42px;
  font-size: 24px;
}

.walk-number {
  width: 2em;
  height: 2em;
  font-weight: 750;
}

[aria-current="true"] > .walk-number {
  background: var(--ochre);
  color: var(--on-ochre);
}

.walk-size {
  font-weight: 400;
  white-space: nowrap;
}

.walk-picture {
  overflow: hidden;
  border-radius: 4px;
  background: var(--sunken);
  aspect-ratio: 16 / 9;
}

.walk-picture img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.walk-transcript {
  line-height: 1.55;
  white-space: pre-line;
}

.walk-progress p {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
  white-space: nowrap;
}

.walk-progress strong {
  overflow: hidden;
  text-overflow: ellipsis;
}

.walk-progress div {
  display: flex;
  gap: 3px;
  margin-top: 6px;
}

.walk-progress div span {
  flex: 1;
  height: 4px;
  border-radius: 2px;
  background: var(--line);
}

.walk-progress div [data-state="done"] {
  background: var(--cobalt);
}

.walk-progress div [data-state="now"] {
  background: var(--ochre);
}

.walk-steps {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
