.toast {
  position: fixed;
  inset: auto var(--gap) calc(136px + env(safe-area-inset-bottom));
  z-index: 1000;
  width: fit-content;
  margin-inline: auto;
  padding: 12px var(--gap);
  border-radius: var(--radius);
  background: var(--ink);
  color: var(--ground);
  font-size: var(--text-s);
  pointer-events: none;
}

/* Just above the footer or text box of whichever screen is shown. */
@supports (anchor-name: --footer) {
  .screen-footer {
    anchor-name: --footer;
  }

  .toast {
    bottom: calc(max(anchor(--footer top, 0px), anchor(--composer top, 0px)) + 12px);
  }
}
