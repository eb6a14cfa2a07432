.languages .row-body {
  min-height: var(--target);
}

.languages .row-end .icon {
  display: block;
  color: var(--cobalt);
  font-size: 22px;
}

/* The list is taller than a small phone, and the failure must be seen from its last row. */
.languages > .notice {
  position: sticky;
  top: 0;
  z-index: 1;
}
