@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('/vendor/inter-latin-wght-normal.woff2') format('woff2');
}

/* Icons name their font inline; everything else stands in for the phone's system font. */
body,
body :not([style*='font-family']) {
  font-family: Inter, system-ui, sans-serif !important;
}

html {
  color-scheme: light dark;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#dde1ea, #1b2540);
}

.phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
}
.phone * {
  scrollbar-width: none;
}
.phone :is(input, textarea) {
  outline: none;
}

.system-bar {
  position: absolute;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}
.status-bar {
  top: 0;
  left: 32px;
  font-size: 15px;
  font-weight: 600;
}
.home-bar {
  bottom: 8px;
  left: calc(50% - 50px);
  width: 100px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
}

.controls {
  width: 280px;
  color: light-dark(#0a2540, #f1f5f9);
  font-size: 14px;
}
.controls h2 {
  margin: 24px 0 8px;
  font-size: 16px;
}
.controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 36px;
}
.controls select {
  width: 128px;
  padding: 4px;
}
.controls p {
  margin: 8px 0;
  line-height: 1.5;
}

@media (min-width: 800px) {
  .phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border: 6px solid #101828;
    border-radius: 48px;
  }
}

.share-sheet {
  width: min(326px, 100% - 64px);
  margin-bottom: max(32px, 50vh - 390px);
  padding: 20px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#fff, #2c2c2e);
  text-align: center;
}
.share-sheet::backdrop {
  background: #0006;
}
.share-sheet form {
  display: grid;
  gap: 8px;
}
.share-sheet p {
  margin: 0;
  font-size: 13px;
  opacity: 0.7;
}
.share-sheet h2 {
  margin: 0 0 8px;
  font-size: 16px;
  overflow-wrap: anywhere;
}
.share-sheet :is(a, button) {
  border: 0;
  border-radius: 12px;
  background: #8882;
  color: inherit;
  font-size: 16px;
  line-height: 44px;
  text-decoration: none;
  cursor: pointer;
}
