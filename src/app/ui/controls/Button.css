.btn {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--target);
  padding: 8px 20px;
  border: 1.5px solid transparent;
  border-radius: var(--radius);
  font-weight: 650;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
  overflow-wrap: break-word;
}

.btn:active {
  opacity: 0.7;
}

.btn:disabled {
  opacity: 0.45;
  cursor: default;
}

.btn .icon,
.btn ion-spinner {
  width: 20px;
  height: 20px;
}

.btn-main {
  background: var(--cobalt);
  color: var(--on-cobalt);
}

.btn-outline {
  border-color: currentcolor;
  color: var(--cobalt);
}

.btn-quiet {
  padding-inline: 12px;
  color: var(--cobalt);
}

.btn-emergency {
  background: var(--emergency);
  color: var(--on-emergency);
}

.btn-small {
  min-height: 44px;
  padding: 4px 12px;
  font-size: var(--text-s);
}

.btn-icon {
  flex: none;
  width: 44px;
  min-height: 44px;
  padding: 0;
}

.btn-icon .icon {
  width: 24px;
  height: 24px;
}

@media (max-width: 16em) {
  .btn:not(.btn-icon) {
    padding-inline: 8px;
  }

  .btn:not(.btn-icon, .btn-emergency) > .icon {
    display: none;
  }
}
