.sheet {
  width: min(100%, 32rem);
  max-width: none;
  max-height: none;
  margin: auto auto 0;
  padding: 0;
  border: 0;
  border-radius: 12px 12px 0 0;
  overflow: visible;
  background: none;
  color: var(--ink);
}

.sheet::backdrop {
  background: rgb(8 13 26 / 65%);
}

@media (prefers-reduced-motion: no-preference) {
  .sheet-body {
    animation: sheet-rise 0.2s ease-out;
  }
}

@keyframes sheet-rise {
  from {
    opacity: 0;
    translate: 0 40px;
  }
}

.sheet-body {
  max-height: calc(100dvh - 64px - var(--ion-safe-area-top));
  border-radius: inherit;
  background: var(--ground);
  padding: 8px var(--gap) calc(var(--gap) + env(safe-area-inset-bottom));
  overflow-y: auto;
}

.sheet-body > * {
  flex: none;
}

.sheet-sos {
  position: fixed;
  top: calc(8px + var(--ion-safe-area-top));
  inset-inline-end: calc(12px + max(var(--ion-safe-area-left), var(--ion-safe-area-right)));
}

.sheet-head {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-inline-end: -8px;
}

@media (min-width: 768px) {
  .sheet {
    margin: auto;
    border-radius: 12px;
  }
}
