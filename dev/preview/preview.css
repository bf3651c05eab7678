:root {
  color-scheme: light dark;
  --statusBarHeight: 44px;
  --navigationBarHeight: 22px;
  --gradient: linear-gradient(
    135deg,
    var(--gradientStart),
    var(--gradientMiddle) 52%,
    var(--gradientEnd)
  );
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: var(--background);
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* A desktop browser reports no safe area, so give the element that measures it the system bars. */
[style*='env(safe-area-inset-top)'] {
  padding: var(--statusBarHeight) 0 var(--navigationBarHeight) !important;
}

.icon {
  flex: none;
  font-family: MaterialDesignIcons;
  line-height: 1;
}

/* The phone's own screens and the device panel. The app's elements are outside it. */
.simulator {
  font-family: Figtree-Medium, sans-serif;
  font-synthesis: none;
  color: var(--text);

  :where(&) * {
    box-sizing: border-box;
  }

  :where(&) :where(h1, h2, h3, p, ul) {
    margin: 0;
    padding: 0;
    font: inherit;
    list-style: none;
  }

  :where(&) :where(button, input, select) {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
  }

  :where(&) :where(button:enabled, select) {
    cursor: pointer;
  }

  :where(&) button:enabled:active {
    opacity: 0.7;
  }
}

.workbench {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100%;
  padding: 0 24px;
  background: light-dark(#e3dcef, #0c0b0f);
}

.workbench-phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  padding: 12px;
  border-radius: 40px;
  box-shadow: 0 24px 60px rgb(20 12 40 / 35%);

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }

  /* The bezel covers the corners. Rounding the frame itself breaks the status bar's clip path. */
  &::after {
    position: absolute;
    inset: 0;
    border: 12px solid light-dark(#1a1333, #35313f);
    border-radius: 40px;
    content: '';
    pointer-events: none;
  }
}

.workbench-panel {
  flex: 0 1 740px;
  min-width: 0;
  max-height: 100%;
  overflow-y: auto;
}
