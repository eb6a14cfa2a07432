.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 10px;
  padding: 0 12px;
  border-radius: var(--radius);
  background: var(--wash);
  font-size: var(--text-s);
}

.notice > .icon {
  color: var(--tone);
  font-size: 20px;
}

.notice-text {
  flex: 1 1 min(9em, 70%);
  padding-block: 12px;
}

.notice:not(.notice-banner) > .btn-icon {
  margin-inline: auto -12px;
}

.notice-banner {
  flex-wrap: nowrap;
  font-size: min(var(--text-s), 20px);
  padding-inline: var(--gap) 4px;
  border-radius: 0;
}

.notice-banner .notice-text {
  padding-block: 6px;
}

.notice-banner > .btn:not(.btn-icon) {
  flex: none;
  max-width: 40%;
  padding-inline: 4px;
  font-size: inherit;
}

.notice-banner > .btn:not(.btn-icon):last-child {
  margin-inline-end: 8px;
}

.notice-banner > .btn + .btn {
  margin-inline-start: -10px;
}

.badge {
  padding: 2px 8px;
  border-radius: 4px;
  background: var(--wash);
  color: var(--tone);
  font-size: var(--text-xs);
  font-weight: 700;
  white-space: nowrap;
}

.count {
  min-width: 1.7em;
  padding: 0 0.45em;
  border-radius: 1em;
  background: var(--ochre);
  color: var(--on-ochre);
  font-size: 12px;
  font-weight: 750;
  line-height: 1.7;
  text-align: center;
  white-space: nowrap;
}

ion-tab-button .count {
  position: absolute;
  top: 4px;
  inset-inline-start: calc(50% + 6px);
}
