import {
  clampZoom,
  UNZOOMED,
  zoomAround,
} from '../../src/screens/PhotoViewer/zoomGeometry';

const LAYOUT = {
  size: {width: 400, height: 300},
  bounds: {width: 400, height: 600},
};

test('zooming keeps the touched part of the photo under the finger', () => {
  const focus = {x: 300, y: 300};

  expect(zoomAround(UNZOOMED, {scale: 3, focus}, LAYOUT)).toEqual({
    scale: 3,
    x: -200,
    y: 0,
  });
});

test('a drag stops at the edges of the photo', () => {
  expect(clampZoom({scale: 3, x: 999, y: -999}, LAYOUT)).toEqual({
    scale: 3,
    x: 400,
    y: -150,
  });
});

test.each([
  [0.2, 1],
  [50, 5],
])('a pinch to %p stops at scale %p', (scale, expectedScale) => {
  const focus = {x: 200, y: 300};

  expect(zoomAround(UNZOOMED, {scale, focus}, LAYOUT).scale).toBe(
    expectedScale,
  );
});
