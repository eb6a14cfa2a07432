.demo-banner {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  width: 100%;
  min-height: 32px;
  padding: 4px var(--gap);
  background: var(--ochre);
  color: var(--on-ochre);
  font-size: min(var(--text-xs), 16px);
  text-align: start;
}

.demo-banner u {
  flex: none;
  font-weight: 700;
}

.demo-roles {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.demo-roles > * {
  flex: auto;
}
