import {clamp} from '../../utils/clamp';

const MAX_SCALE = 5;
export const UNZOOMED = {scale: 1, x: 0, y: 0};

/** Keeps a photo of `size` from being moved further than its edges allow within `bounds`. */
export function clampZoom({scale, x, y}, {size, bounds}) {
  'worklet';
  const maxX = Math.max(0, (size.width * scale - bounds.width) / 2);
  const maxY = Math.max(0, (size.height * scale - bounds.height) / 2);
  return {scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY)};
}

/** Changes the scale so that the part of the photo at `focus`, a position in `bounds`, stays there. */
export function zoomAround(zoom, {scale: requestedScale, focus}, layout) {
  'worklet';
  const scale = clamp(requestedScale, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - layout.bounds.width / 2;
  const focusY = focus.y - layout.bounds.height / 2;
  return clampZoom(
    {
      scale,
      x: focusX - (focusX - zoom.x) * ratio,
      y: focusY - (focusY - zoom.y) * ratio,
    },
    layout,
  );
}
