.city-search {
  position: relative;
}

.city-search .input {
  padding-right: 56px;
}

/* The button keeps its side, whatever the direction of what is typed. */
[dir="rtl"] .city-search .input {
  padding-right: 12px;
  padding-left: 56px;
}

.city-search .btn {
  position: absolute;
  top: calc(var(--text-s) * var(--leading) + 6px);
  inset-inline-end: 0;
  width: var(--target);
  height: max(var(--target), calc(var(--leading) * 1em + 24px));
  border-start-start-radius: 0;
  border-end-start-radius: 0;
}
