.caller-card {
  display: flex;
  flex-direction: column;
  max-height: calc(100% - 140px - 160px);
  margin: 0 16px;
  border-radius: 28px;
  background: var(--surface);
  box-shadow: 0 16px 40px rgb(0 0 0 / 45%);
  overflow: hidden;

  > header {
    padding: 14px 18px;

    h2 {
      font: 24px/30px Figtree-Bold;
    }
  }

  :is(h2, h3, .caller-body p) {
    display: -webkit-box;
    overflow: hidden;
    overflow-wrap: anywhere;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: var(--maxLineCount, 2);
  }

  > footer {
    display: flex;
    gap: 12px;
    padding: 16px;

    button {
      flex: auto;
      min-height: 48px;
      border-radius: 16px;
      background: var(--surfaceVariant);
      color: var(--primaryText);
      font-family: Figtree-Bold;
    }

    button:last-child {
      background: var(--primary);
      color: var(--onPrimary);
    }

    .icon {
      vertical-align: -2px;
    }
  }
}

.caller-logo {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 14px;
  background: white;
}

.caller-body {
  padding-top: 8px;
  overflow-y: auto;
  scrollbar-width: thin;

  li {
    display: flex;
    align-items: center;
    gap: 12px;
    padding-left: 16px;
  }

  li + li .caller-row {
    border-top: 1px solid var(--divider);
  }
}

.caller-tile {
  display: grid;
  flex: none;
  place-content: center;
  justify-items: center;
  width: 52px;
  height: 52px;
  border-radius: 14px;
  background: var(--surfaceVariant);
  color: var(--primaryText);
  font: 16px/20px Figtree-SemiBold;

  b {
    font: 20px/22px Figtree-ExtraBold;
  }

  &[data-filled='true'] {
    background: var(--primary);
    color: var(--onPrimary);
  }
}

.caller-row {
  flex: 1;
  min-width: 0;
  padding: 10px 16px 10px 0;

  h3 {
    font-family: Figtree-SemiBold;
  }

  p {
    color: var(--textSecondary);
    font-family: Figtree-Regular;
  }

  p[data-overdue='true'] {
    color: var(--error);
  }
}

.caller-summary {
  margin: 8px 16px 0;
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--background);

  h3 {
    margin-bottom: 2px;
    color: var(--primaryText);
    font-family: Figtree-Bold;
  }

  p {
    --maxLineCount: 3;
    font-family: Figtree-Regular;
  }
}

.caller-counts {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin: 8px 16px 0;

  > div {
    display: grid;
    flex: 1;
    grid-template-columns: 1fr auto;
    align-items: center;
    padding: 12px 14px;
    border-radius: 16px;
    background: var(--background);
  }

  b {
    font: 32px/38px Figtree-ExtraBold;
  }

  .icon {
    color: var(--primaryText);
  }

  p {
    grid-column: span 2;
    font-family: Figtree-SemiBold;
    white-space: nowrap;
  }
}

.caller-empty {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 16px 16px 8px;
  font-family: Figtree-Bold;
  font-size: 1.111em;
  text-align: center;

  .icon {
    padding: 16px;
    border-radius: 50%;
    background: var(--surfaceVariant);
    color: var(--primaryText);
  }
}

.caller-card[data-large-text='true'] {
  h2 {
    --maxLineCount: 1;
    word-break: break-all;
  }

  .caller-counts {
    flex-direction: column;

    > div {
      display: flex;
      gap: 12px;
    }
  }

  :is(.caller-counts, .caller-empty) .icon {
    display: none;
  }
}
