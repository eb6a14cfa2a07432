.tabs-shown {
  --bottom-inset: 0px;
}

.tabs-hidden ion-tab-bar {
  display: none;
}

ion-tab-bar {
  height: 58px;
  --border: 1px solid var(--line);
}

ion-tab-button {
  position: relative;
  font-size: 12px;
  font-weight: 650;
  letter-spacing: 0;
  --padding-start: 0;
  --padding-end: 0;
}

ion-tab-button .icon {
  margin: 4px 0 2px;
  font-size: 24px;
}

ion-tab-button ion-label {
  margin: 0;
  font-size: inherit;
  line-height: 1.4;
  /* Arabic has dots below the line. */
  overflow: visible;
  white-space: nowrap;
}

ion-tab-button.tab-selected::after {
  content: "";
  position: absolute;
  inset: 0 25% auto;
  height: 3px;
  background: var(--ochre);
}

/* With no animation between them, two screens must never be readable at the same moment. */
@media (prefers-reduced-motion: reduce) {
  ion-router-outlet > .ion-page-invisible,
  ion-router-outlet > .ion-page:has(~ .ion-page:not(.ion-page-hidden, .ion-page-invisible)) {
    visibility: hidden;
  }
}

/* A screen that was left keeps its layout, so that coming back does not work it all out again. */
@supports (content-visibility: hidden) {
  ion-router-outlet > .ion-page.ion-page-hidden {
    /* biome-ignore lint/complexity/noImportantStyles: Ionic's own rule is important */
    display: flex !important;
    content-visibility: hidden;
    pointer-events: none;
  }
}

/* On a desktop the tabs stand in a rail at the side, where they take none of the height. */
@media (min-width: 900px) and (min-height: 480px) {
  .tabs-shown {
    --bottom-inset: var(--ion-safe-area-bottom);
  }

  ion-tabs {
    flex-direction: row-reverse;
  }

  ion-tab-bar {
    flex-direction: column;
    justify-content: flex-start;
    width: 88px;
    height: auto;
    padding-top: calc(60px + var(--ion-safe-area-top));
    border-inline-end: var(--border);
    border-top: 0;
  }

  ion-tab-button {
    flex: none;
    width: 100%;
    height: 72px;
  }

  ion-tab-button.tab-selected::after {
    inset-block: 14px;
    inset-inline: 0 auto;
    width: 3px;
    height: auto;
  }

  ion-tab-button .count {
    margin-top: 6px;
  }
}

@media (hover: hover) {
  ion-tab-button:hover {
    background: var(--hover);
  }
}
