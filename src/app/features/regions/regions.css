.city-search {
  position: relative;
}

.city-search .input {
  padding-right: 56px;
}

.city-search .btn {
  position: absolute;
  top: calc(var(--text-s) * 1.4 + 6px);
  right: 0;
  width: var(--target);
  height: max(var(--target), calc(1.4em + 24px));
  border-radius: 0 var(--radius) var(--radius) 0;
}
