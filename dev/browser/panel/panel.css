.panel {
  container-type: inline-size;
  flex: 1;
  max-width: 940px;
  padding: var(--space-card) var(--space-gutter);
  overflow-y: auto;
  overflow-wrap: anywhere;
  header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: var(--space-gap);
    margin-bottom: var(--space-wideGap);
  }
  header a {
    color: var(--color-link);
  }
  h1 {
    margin: 0;
    font: var(--type-title);
    font-size: 22px;
  }
  h2 {
    display: flex;
    align-items: center;
    gap: var(--space-gap);
    margin: 0;
    font: var(--type-row);
    svg {
      flex: none;
      padding: 6px;
      border-radius: 9px;
      background: var(--color-track);
      color: var(--color-primary);
    }
  }
  ul {
    margin: 0;
    padding: 0;
    list-style: none;
    &:empty {
      display: none;
    }
  }
}

.opening {
  display: grid;
  gap: var(--space-wideGap);
  margin-bottom: var(--space-wideGap);
  @container (min-width: 756px) {
    grid-template-columns: repeat(3, 1fr);
    > :first-child {
      grid-column: span 2;
    }
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(244px, 1fr));
  align-items: start;
  gap: var(--space-wideGap);
  > div {
    display: grid;
    gap: inherit;
  }
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-gap);
  .button {
    flex: auto;
    padding: 0 6px;
    font-size: 12px;
  }
}

.steps {
  display: grid;
  gap: var(--space-tight);
  margin: 0;
  padding-left: 22px;
  ::marker {
    color: var(--color-primary);
    font: var(--type-label);
  }
}

.button.copyable {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 24px;
  padding: 0 var(--space-gap);
  border-radius: 8px;
  font: var(--type-mono);
  user-select: text;
}

.codes li {
  display: grid;
  justify-items: start;
  gap: var(--space-tight);
  & + li {
    margin-top: var(--space-gap);
  }
  &:first-child .copyable {
    min-height: 44px;
    padding: 0 var(--space-wideGap);
    font-size: 26px;
    letter-spacing: 3px;
  }
}

.deliveries {
  height: 140px;
  overflow-y: auto;
  border-radius: var(--radius-tile);
  background: var(--color-muted);
  > small {
    display: grid;
    place-content: center;
    height: 100%;
  }
  a {
    display: flex;
    align-items: center;
    gap: var(--space-gap);
    padding: var(--space-tight) 6px;
    color: var(--color-link);
    font: var(--type-caption);
    text-decoration: none;
    &:hover {
      background: var(--color-track);
    }
    small {
      display: block;
    }
  }
  img,
  svg {
    flex: none;
    width: 30px;
    height: 40px;
    border-radius: 6px;
    object-fit: cover;
  }
}

.panel .photos {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-tight);
  max-height: 104px;
  overflow-y: auto;
  img,
  video {
    display: block;
    width: 50px;
    height: 50px;
    border-radius: 8px;
    object-fit: cover;
  }
}

.watch-face {
  display: flex;
  align-items: center;
  justify-content: space-between;
  align-self: center;
  width: 156px;
  padding: var(--space-wideGap) var(--space-card);
  border: 4px solid var(--color-secondary);
  border-radius: 32px;
  background: var(--camera-ground);
  color: var(--camera-accent);
  font: var(--type-caption);
  span {
    display: block;
  }
  [role='timer'] {
    color: var(--camera-text);
    font: var(--type-mono);
    font-size: 26px;
    line-height: 34px;
  }
  button {
    display: grid;
    place-content: center;
    width: 56px;
    height: 56px;
    padding: 0;
    border: 3px solid var(--camera-text);
    border-radius: 50%;
    background: none;
    cursor: pointer;
    &::before {
      content: '';
      width: 42px;
      height: 42px;
      border-radius: 21px;
      background: var(--camera-record);
      transition: 120ms;
    }
    &.recording::before {
      border-radius: 10px;
      scale: 0.55;
    }
  }
}

.announcement {
  position: fixed;
  right: var(--space-gutter);
  bottom: var(--space-gutter);
  max-width: min(420px, 75vw);
  margin: 0;
  padding: var(--space-wideGap) var(--space-card);
  border-radius: var(--radius-control);
  background: var(--color-ink);
  box-shadow: var(--shadow-floating);
  color: var(--color-surface);
  pointer-events: none;
  &:empty {
    opacity: 0;
  }
}
