.panel {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  align-items: start;
  gap: 12px;
  padding: 16px 0;
  font-size: 14px;
  line-height: 20px;

  > div {
    display: grid;
    grid-template-columns: 100%;
    gap: 12px;
  }

  summary {
    color: var(--textSecondary);
    cursor: pointer;
  }
}

.panel-section {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 14px 16px 16px;
  border-radius: 20px;
  background: var(--surface);

  h2 {
    display: flex;
    align-items: center;
    gap: 8px;
    font: 16px/22px Figtree-Bold;

    .icon {
      color: var(--primaryText);
    }
  }
}

.panel-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  > .panel-field,
  > .panel-segments {
    flex: 1;
    min-width: 0;
  }
}

.panel-hint {
  color: var(--textSecondary);
  font-size: 13px;
  overflow-wrap: anywhere;
}

.panel-error {
  flex-basis: 100%;
  order: 1;
  color: var(--error);
}

.panel-button {
  display: flex;
  flex: auto;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 38px;
  padding: 0 10px;
  border-radius: 12px;
  background: var(--surfaceVariant);
  color: var(--primaryText);
  font-family: Figtree-SemiBold;

  &[data-primary='true'] {
    background: var(--primary);
    color: var(--onPrimary);
  }

  &:disabled {
    opacity: 0.5;
  }
}

.panel-field {
  display: grid;
  gap: 4px;
  color: var(--textSecondary);
  font-size: 13px;

  input,
  select {
    width: 100%;
    height: 38px;
    padding: 8px 10px;
    border-radius: 12px;
    background: var(--background);
    color: var(--text);
    font-size: 14px;
    text-overflow: ellipsis;
  }
}

.panel-switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
  cursor: pointer;

  input {
    width: 38px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    background: radial-gradient(circle, var(--surface) 7.5px, transparent 8.5px) left / 22px
      no-repeat var(--outline);
    appearance: none;
    cursor: inherit;
    transition: background 120ms;
  }

  input:checked {
    background-color: var(--primary);
    background-position: right;
  }
}

.panel-segments {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--surfaceVariant);

  button {
    flex: auto;
    min-height: 32px;
    border-radius: 9px;
    color: var(--textSecondary);
    font-family: Figtree-SemiBold;
  }

  button[aria-pressed='true'] {
    background: var(--surface);
    color: var(--primaryText);
  }
}

.panel-code {
  padding: 10px;
  border-radius: 12px;
  background: var(--background);
  text-align: center;

  output {
    font: 28px/34px Figtree-Bold;
    letter-spacing: 4px;
    user-select: all;
  }
}

.panel-time {
  font: 18px/24px Figtree-SemiBold;
}

.panel-list {
  display: grid;
  gap: 4px;
  max-height: 132px;
  overflow-y: auto;
  scrollbar-width: thin;

  &:empty {
    display: none;
  }

  button {
    display: grid;
    width: 100%;
    padding: 6px 12px;
    border-radius: 12px;
    text-align: left;
  }

  button:hover,
  &.panel-notifications button {
    background: var(--background);
  }

  b {
    font-family: Figtree-SemiBold;
  }

  span {
    color: var(--textSecondary);
  }
}

.panel-handle {
  position: fixed;
  top: 8px;
  left: 50%;
  z-index: 10002;
  display: flex;
  align-items: center;
  gap: 5px;
  height: 28px;
  padding: 0 12px;
  border-radius: 14px;
  background: #241b42;
  color: white;
  font-size: 13px;
  translate: -50%;
}

.panel-drawer {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 16px 16px 0;
  border: 0;
  background: var(--background);

  > header {
    display: flex;
    align-items: center;
    justify-content: space-between;

    h1 {
      font: 22px/28px Figtree-Bold;
    }

    button {
      flex: none;
      padding: 0 16px;
    }
  }
}
