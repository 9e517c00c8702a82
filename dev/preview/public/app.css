:root {
  --inset-top: 0px;
  --inset-bottom: 0px;
}

* {
  scrollbar-width: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #121212;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no focus ring around a text field. */
#root input,
#root textarea {
  outline: none;
}

/* A desktop's env(safe-area-inset-*) is 0; substitute the device's insets. */
[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  right: 0;
  left: 0;
  display: flex;
  align-items: center;
  overflow: hidden;
  pointer-events: none;
}

.status-bar {
  top: 0;
  height: var(--inset-top);
  justify-content: space-between;
  padding: 0 calc(var(--inset-top) * 0.7);
  color: #fff;
  font: 14px 'PlusJakartaSans-SemiBold';
}

.status-bar::before {
  content: '9:41';
}

.status-bar::after {
  content: '';
  width: 20px;
  height: 8px;
  border-radius: 2px;
  outline: 1px solid #fff8;
  outline-offset: 1px;
  background: #fff;
}

.home-indicator {
  bottom: 0;
  height: min(var(--inset-bottom), 20px);
  justify-content: center;
}

.home-indicator::before {
  content: '';
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

.camera-frame,
.document-view {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.camera-frame {
  object-fit: contain;
}

.camera-frame[data-torch='on'] {
  filter: brightness(1.15);
}

.document-view {
  overflow: hidden;
}

.document-view iframe {
  position: absolute;
  border: 0;
  transform-origin: 0 0;
}

.pdf-pages {
  overflow-y: auto;
}

.pdf-pages canvas {
  display: block;
  width: 100%;
  margin-bottom: 16px;
}

.date-picker {
  box-sizing: border-box;
  min-height: 56px;
  padding: 0 16px;
  border: 1px solid #808080;
  border-radius: 12px;
  background: #222;
  color: #fff;
  color-scheme: dark;
  font: 16px 'PlusJakartaSans-Medium';
}

/*
 * A covered screen keeps its layout on a phone. The web build of
 * react-native-screens collapses it, and a list whose rows then measure 0 high
 * mounts all of them.
 */
div[style*='display: none']:has(> [aria-hidden='true']) {
  display: flex !important;
  visibility: hidden;
}
