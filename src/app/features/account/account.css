.welcome {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 28px 20px 24px;
  border-bottom: 4px solid var(--ochre);
  border-radius: var(--radius);
  background: var(--panel);
  color: var(--on-panel);
}

.welcome h2 {
  font-size: var(--text-xl);
}

.welcome p {
  max-width: 19em;
}
