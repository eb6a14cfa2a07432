.assist-group {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.assist-group legend {
  margin-bottom: 6px;
  padding: 0;
  font-size: var(--text-s);
  font-weight: 650;
}

.assist-choices,
.assist-pair,
.assist-tools {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.assist-pair > .field {
  flex: 1 1 8rem;
}

:is(.assist-pair, .assist-tools) > .btn,
.assist-choices label {
  flex: 1 1 auto;
}

.assist-choices label {
  position: relative;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: var(--target);
  padding: 6px 10px;
  border: 1px solid var(--edge);
  border-radius: var(--radius);
  background: var(--surface);
  font-size: var(--text-s);
  font-weight: 650;
}

.assist-choices .icon {
  font-size: 20px;
}

.assist-choices input {
  position: absolute;
  inset: -1px;
  z-index: 1;
  width: calc(100% + 2px);
  height: calc(100% + 2px);
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.assist-choices label:has(:checked) {
  border-color: var(--cobalt);
  background: var(--cobalt);
  color: var(--on-cobalt);
}

.assist-status-line:empty {
  display: none;
}

.assist-phone {
  display: inline-block;
}

.assist-coordinates {
  font-size: calc(0.5rem + 18px);
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  line-height: 1.2;
  user-select: all;
}

.assist-alarm {
  padding: 12px var(--gap);
  border-radius: var(--radius);
  background: var(--emergency-wash);
}

.assist-band {
  gap: 8px;
  border-radius: 0;
}

/* Its call buttons must not be scrolled out of sight on a small phone. */
.chat-top:has(.assist-band) {
  max-height: 65%;
}

/* Under the title it does not scroll with the screen, which must stay usable with large text. */
.assist-advice {
  max-height: 50dvh;
  overflow-y: auto;
}

.assist-advice > * {
  flex: none;
  width: min(100%, 44rem);
  margin-inline: auto;
}

.assist-band h2 {
  color: var(--emergency);
}

.assist-bar,
.assist-spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
}

.assist-bar {
  padding: 6px var(--gap);
  border-bottom: 1px solid var(--line);
}

.assist-urge {
  flex-wrap: nowrap;
  gap: 8px;
  background: var(--emergency-wash);
  font-size: min(var(--text-s), 18px);
}

.assist-urge .btn {
  flex: none;
  max-width: 60%;
  font-size: inherit;
}

.assist-alert summary {
  min-height: 44px;
  cursor: pointer;
}

.assist-alert summary .soft {
  display: block;
}

.assist-alert > .stack {
  margin-top: 12px;
}

.assist-code {
  align-items: center;
  text-align: center;
}

.assist-digits {
  display: flex;
  gap: 8px;
}

.assist-digits span {
  width: 52px;
  border-radius: 4px;
  background: var(--cobalt-wash);
  color: var(--cobalt);
  font-size: 36px;
  font-weight: 750;
  line-height: 60px;
}

.assist-steps {
  margin: 0;
  padding-block: 8px;
  list-style: none;
}

.assist-steps li {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 12px;
  padding-block: 8px;
  padding-inline: 28px 0;
  color: var(--ink-soft);
}

.assist-steps span > span {
  display: block;
}

.assist-steps li::before,
.assist-steps li:not(:last-child)::after {
  content: "";
  position: absolute;
  top: calc(0.7em + 1px);
}

.assist-steps li::before {
  inset-inline-start: 0;
  z-index: 1;
  width: 10px;
  height: 10px;
  border: 2px solid var(--edge);
  background: var(--surface);
  rotate: 45deg;
}

.assist-steps li:not(:last-child)::after {
  inset-inline-start: 6px;
  width: 2px;
  height: 100%;
  margin-top: 6px;
  background: var(--line);
}

.assist-steps .assist-done {
  color: var(--ink);
}

.assist-steps .assist-done::before,
.assist-steps li:has(+ .assist-done)::after {
  border-color: var(--cobalt);
  background: var(--cobalt);
}

.assist-facts {
  display: grid;
  gap: 8px;
  margin: 0;
}

.assist-facts dd {
  margin: 0;
  white-space: pre-line;
}
