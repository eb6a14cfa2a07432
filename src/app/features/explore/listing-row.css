.listing-about {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.listing-open {
  color: var(--good);
  font-weight: 600;
}

.listing-closed {
  color: var(--caution);
}

.listing-distance {
  white-space: nowrap;
}
