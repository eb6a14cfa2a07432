.compose {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.compose-sources {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.compose-sources button,
.compose-photo {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 6px;
  border-radius: var(--radius);
}

.compose-sources button {
  min-height: 104px;
  background: var(--cobalt-wash);
  color: var(--cobalt);
  font-weight: 650;
}

.compose-sources button::before {
  opacity: 0.08;
}

.compose-sources button:active {
  opacity: 0.7;
}

:is(.compose-sources button, .compose-photo) > .icon {
  font-size: 30px;
}

.compose-photo {
  position: relative;
  height: 220px;
  overflow: hidden;
  background: var(--sunken);
}

.compose-photo img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.compose-photo .btn {
  position: absolute;
  inset-inline-end: 8px;
  bottom: 8px;
}

.compose-counter {
  display: block;
  font-variant-numeric: tabular-nums;
  text-align: end;
}

.compose-reason {
  text-align: center;
}
