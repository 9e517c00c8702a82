import {DEVICES} from '../devices';

/** Sets the CSS variables that app.css uses when the window has a device's size. */
export function applySafeAreaInsets() {
  const style = document.createElement('style');
  style.textContent = Object.values(DEVICES)
    .map(
      ({viewport, insets}) =>
        `@media (width: ${viewport.width}px) and (height: ${viewport.height}px) {
          :root {--inset-top: ${insets.top}px; --inset-bottom: ${insets.bottom}px}
        }`,
    )
    .join('\n');
  document.head.append(style);
}
