.system-screen {
  position: fixed;
  inset: 0;
  z-index: 1;
  display: flex;
  flex-direction: column;
  gap: var(--space-card);
  padding: 32px var(--space-gutter);
  overflow: auto;
  background: var(--color-muted);
  color: var(--color-ink);
  font: var(--type-body);
  h1,
  p {
    margin: 0;
  }
  h1 {
    font: var(--type-title);
  }
}

.home-screen {
  align-items: center;
  justify-content: center;
}
