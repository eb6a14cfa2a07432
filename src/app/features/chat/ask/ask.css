.ask-buttons {
  display: grid;
  gap: 8px;
}

.ask-button {
  display: flex;
  align-items: center;
  gap: 14px;
  min-height: 80px;
  padding: 12px var(--gap);
  border-radius: var(--radius);
  background: var(--wash);
  color: var(--tone);
  text-align: start;
}

.ask-button:active {
  opacity: 0.8;
}

.ask-button::before {
  opacity: 0.1;
}

.ask-button > .icon {
  font-size: 32px;
}

.ask-button > ion-spinner {
  flex: none;
  width: 32px;
  height: 32px;
  color: inherit;
}

.ask-local {
  min-height: 108px;
  border-bottom: 4px solid var(--ochre);
  background: var(--panel);
  color: var(--on-panel);
}

.ask-local::before {
  opacity: 0.16;
}

.ask-text {
  display: flex;
  flex-direction: column;
  gap: 2px;
  font-size: var(--text-s);
  line-height: 1.3;
}

.ask-text > strong {
  font: 600 var(--text-l) / 1.2 var(--font-title);
}

.ask-local .ask-text > strong {
  font-size: var(--text-xl);
}

.chat-flag {
  color: var(--caution);
}
