.home-screen {
  padding: 72px 16px 44px;
  background:
    radial-gradient(90% 22% at 10% 100%, rgb(20 12 40 / 25%) 99.5%, transparent),
    radial-gradient(110% 32% at 95% 100%, rgb(20 12 40 / 22%) 99.5%, transparent),
    linear-gradient(170deg, #1e2b4b, #383f78 55%, #6a4a78);

  > footer {
    display: flex;
    justify-content: center;
    gap: 40px;
    margin-top: auto;
    color: white;
    font-size: 14px;

    button {
      display: grid;
      justify-items: center;
      gap: 6px;
    }

    img {
      width: 60px;
    }

    .icon {
      padding: 16px;
      border-radius: 50%;
      background: #e9e8f7;
      color: #383f78;
    }
  }
}

.widget {
  border-radius: 28px;
  background: var(--surface);
  overflow: hidden;
  cursor: pointer;

  header {
    justify-content: space-between;
    padding: 18px 18px 18px 20px;
    font: 20px/26px Figtree-Bold;
  }
}

.widget-body {
  padding: 10px 8px 12px;

  li,
  p {
    display: flex;
    gap: 8px;
    padding: 7px 10px;
    border-radius: 14px;
  }

  p {
    color: var(--textSecondary);
  }

  b {
    flex: 0 0 84px;
    white-space: nowrap;
  }

  span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  h3 {
    display: flex;
    gap: 8px;
    margin: 8px 10px 4px;
    padding-top: 14px;
    border-top: 1px solid var(--divider);
    font-family: Figtree-Bold;

    .icon {
      color: var(--primaryText);
    }
  }
}

.widget-events {
  b {
    font-family: Figtree-Bold;
  }

  li:first-child {
    background: var(--surfaceVariant);

    b {
      color: var(--primaryText);
    }
  }
}

.widget-tasks b {
  color: var(--textSecondary);
  font-family: Figtree-SemiBold;

  &[data-today='true'] {
    color: var(--primaryText);
  }

  &[data-overdue='true'] {
    color: var(--error);
  }
}
