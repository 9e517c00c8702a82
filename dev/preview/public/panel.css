@font-face {
  font-family: Panel;
  src: url('/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: Panel;
  font-weight: 700;
  src: url('/fonts/PlusJakartaSans-Bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: #e7ebe6;
  color: #1b1f1d;
  font:
    14px/20px Panel,
    sans-serif;
}

#root {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 360px;
  height: 100vh;
}

.stage {
  position: relative;
  overflow: hidden;
}

.device {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  overflow: hidden;
  border: 11px solid #000;
  border-radius: 46px;
  background: #121212;
  box-shadow:
    0 0 0 2px #565b58,
    0 24px 60px #1b1f1d55;
}

.device[data-device='small-phone'],
.device[data-device^='tablet'] {
  border-radius: 22px;
}

.device iframe {
  display: block;
  border: 0;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 18px;
  overflow-y: auto;
  padding: 24px;
  border-left: 1px solid #d5dbd6;
  background: #fff;
}

h1 {
  font-size: 20px;
  line-height: 28px;
}

h2 {
  margin-bottom: 4px;
  font-size: 14px;
}

p {
  color: #5b635f;
}

[role='alert'] {
  color: #c02525;
}

.buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

button,
select {
  height: 36px;
  padding: 0 10px;
  border: 1px solid #c3cac5;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:hover {
  border-color: #0b7a54;
}

button:disabled {
  opacity: 0.5;
}

button[aria-pressed='true'] {
  border-color: #0b7a54;
  background: #e3f5ed;
  color: #085c3f;
}

button.primary {
  grid-column: span 2;
  border: 0;
  background: #0b7a54;
  color: #fff;
  font-weight: 700;
}

.control {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 36px;
  cursor: pointer;
}

.control select {
  width: 160px;
  height: 30px;
}

.control input {
  width: 36px;
  height: 22px;
  border-radius: 11px;
  background: radial-gradient(circle, #fff 8px, #fff0 8.5px) 0 / 22px no-repeat
    #8b948f;
  appearance: none;
  cursor: pointer;
  transition: background 0.15s;
}

.control input:checked {
  background-color: #0b7a54;
  background-position: 100%;
}

@media (max-width: 720px) {
  #root {
    grid-template: 100vh auto / 100%;
    height: auto;
  }
}
