.listing-about {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.listing-facility {
  display: block;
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
