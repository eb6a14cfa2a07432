.search-box {
  position: relative;
  display: flex;
  align-items: center;
}

.search-box > .icon {
  position: absolute;
  left: 12px;
  color: var(--ink-soft);
  font-size: 20px;
  pointer-events: none;
}

.search-box > .input {
  padding-inline: 40px 44px;
  text-overflow: ellipsis;
  appearance: none;
}

.search-box > .input::-webkit-search-cancel-button {
  display: none;
}

.search-box > .btn {
  position: absolute;
  right: 2px;
  color: var(--ink-soft);
}
