.screen-header {
  padding: var(--ion-safe-area-top) var(--ion-safe-area-right) 0 var(--ion-safe-area-left);
  border-bottom: 1px solid var(--line);
  background: var(--ground);
}

.screen-bar {
  display: flex;
  align-items: center;
  min-height: 60px;
  /* On a desktop the title stands over the column. */
  margin-inline-start: max(0px, (100% - var(--column)) / 2);
  padding-inline: var(--gap) 12px;
}

.screen-bar-inner {
  padding-inline-start: 0;
}

[data-column="narrow"] {
  --column: 36rem;
}

[data-column="whole"] {
  --column: 100%;
}

.screen-title {
  flex: 1;
  min-width: 0;
  padding-block: 3px 4px;
  padding-inline-end: 4px;
  container-type: inline-size;
}

.screen-title > * {
  display: -webkit-box;
  overflow: hidden;
  text-align: var(--start);
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

/* The bar never scrolls away, so its text grows only as far as there is room. */
.screen-title h1 {
  font-size: min(var(--text-xl), 18cqi);
  /* The box hides what overflows, so it holds the whole of each letter. */
  line-height: max(1.3, var(--leading-title));
}

/* The dots under Arabic letters hang lower than any Latin letter. */
.screen-title h1:lang(ar) {
  line-height: 1.65;
}

/* German words are long, and not every browser can hyphenate them. */
.screen-bar:not(.screen-bar-inner) h1:lang(de) {
  font-size: min(var(--text-xl), 15cqi);
}

.screen-bar-inner h1 {
  font-size: clamp(16px, 10cqi + 0.375rem - 6px, var(--text-l));
}

.screen-title p {
  font-size: clamp(13px, 9cqi, var(--text-s));
  line-height: 1.3;
  -webkit-line-clamp: 1;
}

.screen-bar .btn-quiet.btn-small {
  padding-inline: 6px;
  font-size: min(var(--text-s), 17px);
}

.screen-column,
.screen-toolbar,
.screen-actions {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: var(--column);
  margin-inline: auto;
}

.screen-column {
  outline-offset: -3px;
  gap: 24px;
  min-height: 100%;
  padding: var(--gap) var(--gap) 32px;
}

.screen-toolbar,
.screen-actions {
  gap: 8px;
  padding: 8px var(--gap);
}

.screen-fill {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100%;
}

[data-rows-moved] :is(li, article, details, .card) button.btn:not(.btn-emergency) {
  pointer-events: none;
}

.screen-footer {
  padding-bottom: var(--bottom-inset, var(--ion-safe-area-bottom));
  background: var(--ground);
}

.screen-footer:has(.screen-actions) {
  border-top: 1px solid var(--line);
}
