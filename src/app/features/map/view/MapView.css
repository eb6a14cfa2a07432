.map {
  --map-pin: #1b44a0;
  --map-food: #b85c00;
  --map-stay: #6d47b0;
  --map-shop: #a83a7c;
  --map-sight: #1b44a0;
  --map-transport: #4d5d75;
  --map-health: #0b7a66;
  --map-walkabout: #8a6a00;
  --map-on-pin: #fff;

  position: relative;
  isolation: isolate;
  display: grid;
  flex: none;
  height: min(22rem, 50vh);
  min-height: 220px;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background:
    linear-gradient(var(--line) 1px, transparent 0) center / 48px 48px,
    linear-gradient(90deg, var(--line) 1px, transparent 0) center / 48px 48px,
    var(--sunken);
}

.map[hidden] {
  display: none;
}

.map-fill {
  flex: 1;
  height: auto;
  min-height: 0;
  border: 0;
  border-radius: 0;
}

.map-frame,
.map-frame > div {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

.map-controls {
  position: absolute;
  top: 8px;
  inset-inline-end: 8px;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: var(--surface);
}

.map-marker {
  position: absolute;
  top: -22px;
  left: -22px;
}

.map-marker > * {
  position: relative;
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
}

.map-marker > div {
  pointer-events: none;
}

.map-marker > button:active {
  opacity: 0.7;
}

.map-marker span {
  display: grid;
  place-items: center;
  width: 30px;
  height: 30px;
  border: 2px solid var(--map-on-pin);
  border-radius: 8px;
  color: var(--map-on-pin);
  font-size: 16px;
  font-weight: 750;
  line-height: 1;
}

.map-marker small {
  position: absolute;
  top: 38px;
  max-width: 84px;
  padding: 0 4px;
  overflow: hidden;
  border-radius: 3px;
  background: var(--surface);
  font-size: 11px;
  font-weight: 650;
  text-overflow: ellipsis;
  white-space: nowrap;
  pointer-events: none;
}

.map-cluster span {
  /* A long count, such as "1,2 mil", widens it. */
  width: max-content;
  min-width: 38px;
  height: 38px;
  padding-inline: 3px;
  border-width: 1px;
  border-radius: 19px;
}

.map-cluster b {
  display: grid;
  place-items: center;
  min-width: 29px;
  height: 29px;
  padding-inline: 3px;
  border-radius: 15px;
  background: var(--surface);
  color: var(--ink);
  font-size: 12px;
  white-space: nowrap;
}

.map-stop span {
  border-radius: 50%;
  background: var(--map-pin);
  font-size: 14px;
}

.map-chosen {
  z-index: 1;
}

.map-chosen span {
  width: 38px;
  height: 38px;
  outline: 3px solid var(--ochre);
  font-size: 20px;
}

.map-own {
  z-index: 2;
  pointer-events: none;
}

.map-own span {
  width: 20px;
  height: 20px;
  border-width: 3px;
  border-radius: 50%;
  outline: 9px solid #2a6df433;
  background: #2a6df4;
}

.map-cross {
  position: absolute;
  top: 50%;
  left: 50%;
  color: var(--ink);
  font-size: 32px;
  translate: -50% -50%;
  pointer-events: none;
}

.map-place {
  position: absolute;
  top: 8px;
  inset-inline-start: 8px;
  max-width: calc(100% - 72px);
}
