.chips {
  display: flex;
  gap: 6px;
  min-width: 0;
  margin: 0 calc(-1 * var(--gap));
  padding: 0 var(--gap);
  border: 0;
  overflow-x: auto;
  scrollbar-width: none;
}

/* A mouse cannot swipe. */
@media (min-width: 600px), (pointer: fine) {
  .chips {
    flex-wrap: wrap;
  }
}

/* In a narrow or zoomed window, wrapped chips would leave the fixed header little room for the screen. */
@media (max-width: 37em) and (pointer: fine) {
  .screen-toolbar .chips {
    flex-wrap: nowrap;
    scrollbar-width: thin;
  }
}

/* The button is taller than it looks, for a thumb. */
.chip {
  flex: none;
  padding: 4px 0;
  outline-offset: -3px;
}

.chip > span {
  display: flex;
  align-items: center;
  gap: 6px;
  min-width: 44px;
  min-height: 36px;
  padding: 0 12px;
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: var(--surface);
  font-size: var(--text-s);
  font-weight: 600;
  white-space: nowrap;
}

.chip .icon {
  color: var(--cobalt);
  font-size: 1.2em;
}

.chip:active > span {
  opacity: 0.7;
}

.chip[aria-pressed="true"] > span {
  border-color: var(--cobalt);
  background: var(--cobalt);
  color: var(--on-cobalt);
}

.chip[aria-pressed="true"] .icon {
  color: inherit;
}
