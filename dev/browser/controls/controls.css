.card {
  display: flex;
  flex-direction: column;
  gap: var(--space-gap);
  padding: var(--space-card);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
  small {
    color: var(--color-secondary);
    font: var(--type-caption);
  }
}

.button {
  min-height: 36px;
  padding: 0 var(--space-wideGap);
  border: 0;
  border-radius: var(--radius-tile);
  background: var(--color-muted);
  color: var(--color-link);
  font: var(--type-label);
  font-size: 13px;
  cursor: pointer;
  &:hover {
    filter: brightness(0.96);
  }
  &:active {
    filter: brightness(0.9);
  }
  &.primary {
    min-height: 48px;
    padding: 0 var(--space-gutter);
    border-radius: var(--radius-control);
    background: var(--color-primary);
    color: var(--color-onPrimary);
    font: var(--type-row);
  }
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-gap);
  min-height: 28px;
  cursor: pointer;
  small {
    margin-left: var(--space-tight);
  }
  input {
    flex: none;
    width: 40px;
    height: 24px;
    margin: 0;
    border-radius: var(--radius-pill);
    appearance: none;
    cursor: inherit;
    background: radial-gradient(circle, var(--color-surface) 8.5px, transparent 9.5px) left / 24px
      no-repeat;
    background-color: color-mix(in srgb, var(--color-secondary) 45%, var(--color-track));
    transition: background 120ms;
    &:checked {
      background-color: var(--color-primary);
      background-position: right;
    }
  }
}

.choice {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
  legend {
    padding: var(--space-tight) 0;
  }
  div {
    display: flex;
    padding: 3px;
    border-radius: var(--radius-tile);
    background: var(--color-muted);
  }
  label {
    position: relative;
    flex: auto;
    padding: 7px 2px;
    border-radius: 8px;
    color: var(--color-secondary);
    font: var(--type-label);
    text-align: center;
    &:has(:checked) {
      background: var(--color-surface);
      color: var(--color-link);
      box-shadow: 0 0 0 1px var(--color-border);
    }
    &:has(:focus-visible) {
      outline: 2px solid var(--color-primary);
    }
  }
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }
}
