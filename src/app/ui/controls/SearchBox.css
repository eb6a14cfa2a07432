.search-box {
  position: relative;
  display: flex;
  align-items: center;
}

.search-box > .icon {
  position: absolute;
  inset-inline-start: 12px;
  color: var(--ink-soft);
  font-size: 20px;
  pointer-events: none;
}

.search-box > .input {
  /* Alike on both sides, since the box takes the direction of what is typed. */
  padding-inline: 44px;
  text-overflow: ellipsis;
  appearance: none;
}

.search-box > .input::-webkit-search-cancel-button {
  display: none;
}

.search-box > .btn {
  position: absolute;
  inset-inline-end: 2px;
  color: var(--ink-soft);
}
