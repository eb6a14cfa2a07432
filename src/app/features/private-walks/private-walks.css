/* It keeps its height, so that the box stays put while the list under it changes. */
.card-picker {
  min-height: 70dvh;
}

.chat-card {
  width: min(17.5rem, 70vw);
  min-width: calc(100% + 16px);
  margin: -4px -8px 4px;
  color: var(--ink);
  white-space: normal;
}

.chat-card .list {
  border-radius: 8px;
}
