/** A worklet, so that gesture handlers can call it on the UI thread. */
export function clamp(value, min, max) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}
