/* react-native-web draws the app's sheets at z-index 9999. */
.system-screen {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  font-size: 18px;
  line-height: 1.333;
}

.status-bar,
.navigation-handle {
  position: fixed;
  z-index: 10001;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  height: var(--statusBarHeight);
  clip-path: url(#status-bar-text);
  backdrop-filter: grayscale(1) contrast(100) invert(0.95);

  svg {
    width: 100%;
    height: 100%;
  }
}

.status-time {
  font: 15px Figtree-SemiBold;
}

.status-icons {
  font: 16px MaterialDesignIcons;
  letter-spacing: 4px;
  text-anchor: end;
}

.navigation-handle {
  inset: auto calc(50% - 54px) 8px;
  height: 4px;
  border-radius: 2px;
  background: #85808f;
}

.brand-header {
  display: flex;
  align-items: center;
  gap: 16px;
  color: var(--onGradient);
  background:
    radial-gradient(circle at calc(100% - 28px) 28px, var(--gradientCircle) 40px, transparent 41px),
    radial-gradient(circle at calc(100% - 28px) 28px, var(--gradientCircle) 72px, transparent 73px),
    radial-gradient(
      circle at calc(100% - 28px) 28px,
      var(--gradientCircle) 116px,
      transparent 117px
    ),
    var(--gradient);
}

.system-dialog {
  width: min(320px, 100vw - 48px);
  padding: 24px 20px 12px;
  border: 0;
  border-radius: 28px;
  background: light-dark(#f3f4f9, #282a2f);
  color: light-dark(#1b1b1f, #e3e2e6);
  font-size: 16px;

  &::backdrop {
    background: rgb(0 0 0 / 50%);
  }

  h2 {
    margin: 0 4px 16px;
    font: 20px/26px Figtree-SemiBold;
  }

  p {
    margin: -8px 4px 16px;
    color: var(--textSecondary);
  }

  form input {
    width: 100%;
    padding: 14px 16px;
    border-radius: 14px;
    background: var(--surface);
    font-size: 24px;
  }

  footer {
    display: flex;
    justify-content: flex-end;
    margin-top: 8px;
    color: var(--info);

    button {
      min-width: 64px;
      padding: 14px 12px;
    }
  }
}

.system-choices {
  display: grid;
  gap: 4px;
  border-radius: 16px;
  overflow: hidden;

  > * {
    padding: 15px 16px;
    background: var(--infoContainer);
    text-align: center;
    outline-offset: -4px;
    cursor: pointer;
  }

  input {
    position: absolute;
    width: 0;
    opacity: 0;
  }
}
