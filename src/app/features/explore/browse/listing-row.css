.listing-about {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* These lines must not push the hours out of the row. */
.row-detail:has(.listing-facility) {
  display: block;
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
