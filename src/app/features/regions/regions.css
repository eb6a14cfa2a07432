.city-search {
  position: relative;
}

.city-search .input {
  padding-inline-end: 56px;
}

.city-search .btn {
  position: absolute;
  top: calc(var(--text-s) * 1.4 + 6px);
  inset-inline-end: 0;
  width: var(--target);
  height: max(var(--target), calc(1.4em + 24px));
  border-radius: 0 var(--radius) var(--radius) 0;
}
