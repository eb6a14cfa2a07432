.listing-kind {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 12px;
  font-size: var(--text-s);
  font-weight: 600;
}

.listing-kind .icon {
  font-size: 24px;
}

.listing-state {
  margin-top: 8px;
  font-size: var(--text-s);
  font-weight: 600;
}

.listing-state:empty,
.listing-story > :empty {
  display: none;
}

.listing-story {
  font-size: 1.0625rem;
  line-height: 1.5;
  white-space: pre-line;
}

.listing-actions {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(4rem, 1fr));
  gap: 6px;
}

.listing-action {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  padding: 10px 2px;
  border: 1px solid var(--line);
  border-radius: var(--radius);
  background: var(--surface);
  color: var(--cobalt);
  font-size: var(--text-xs);
  font-weight: 650;
  line-height: 1.2;
  hyphens: auto;
  overflow-wrap: anywhere;
  text-align: center;
  text-decoration: none;
}

.listing-action:active {
  background: var(--sunken);
}

.listing-action .icon {
  font-size: 24px;
}

.driver-card {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: safe center;
  gap: 6vh;
  padding: 24px;
  border-bottom: 8px solid var(--ochre);
  overflow-y: auto;
  background: var(--surface);
  text-align: center;
}

.driver-request {
  color: var(--cobalt);
  font-size: clamp(22px, 6vw, 36px);
  font-weight: 650;
  line-height: 1.2;
}

.driver-card h2 {
  font: 800 clamp(36px, 12vw, 80px) / 1.1 var(--font-text);
}

.driver-address {
  font-size: clamp(24px, 8vw, 48px);
  line-height: 1.2;
}

.driver-phone {
  display: block;
  font-size: var(--text-l);
}
