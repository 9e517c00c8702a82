import fc from 'fast-check';

import {toShapePoint} from '../../src/domain/annotations';
import {getLabelLayout} from '../../src/screens/Annotate/labelLayout';
import {getShapePath} from '../../src/screens/Annotate/shapeGeometry';
import {
  extendStroke,
  exceedsMinDragDistance,
  startStroke,
} from '../../src/screens/Annotate/strokes';

const SCREEN_SIZE = {width: 300, height: 400};
const ROUNDING_TOLERANCE = 1e-6;

function drawStroke(type, start, ...positions) {
  return positions.reduce(
    (stroke, position) => extendStroke(stroke, position, SCREEN_SIZE),
    startStroke({type, color: 'red'}, start, SCREEN_SIZE),
  );
}

test('a touch outside the photo stops at its edge', () => {
  expect(toShapePoint({x: -20, y: 900}, SCREEN_SIZE)).toEqual([0, 1]);
});

test('an arrow drawn on the screen is scaled to the pixels of the photo', () => {
  const arrow = drawStroke('arrow', {x: 30, y: 40}, {x: 150, y: 300});

  expect(getShapePath(arrow, {width: 1500, height: 2000})).toMatch(
    /^M150.0 200.0L750.0 1500.0M/,
  );
});

test('a touch that barely moves leaves no mark', () => {
  const circle = drawStroke('circle', {x: 30, y: 40}, {x: 33, y: 42});

  expect(exceedsMinDragDistance(circle, SCREEN_SIZE)).toBe(false);
});

test('a line that returns to its start is a mark', () => {
  const start = {x: 30, y: 40};
  const line = drawStroke('line', start, {x: 90, y: 90}, start);

  expect(exceedsMinDragDistance(line, SCREEN_SIZE)).toBe(true);
});

test('a label keeps all its text inside the photo', () => {
  const fraction = fc.double({min: 0, max: 1, noNaN: true});
  const edge = fc.integer({min: 400, max: 2048});
  const text = fc
    .string({unit: fc.constantFrom(...'Wil m<&é浴😀'), maxLength: 80})
    .map(value => value.trim())
    .filter(Boolean);
  const removeSpaces = value => value.replace(/ /g, '');

  fc.assert(
    fc.property(
      fc.record({text, points: fc.tuple(fc.tuple(fraction, fraction))}),
      fc.record({width: edge, height: edge}),
      (label, size) => {
        const {x, y, width, height, lines} = getLabelLayout(label, size);
        expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
        expect(x + width).toBeLessThan(size.width + ROUNDING_TOLERANCE);
        expect(y + height).toBeLessThan(size.height + ROUNDING_TOLERANCE);
        expect(removeSpaces(lines.map(line => line.text).join(''))).toBe(
          removeSpaces(label.text),
        );
      },
    ),
    {seed: 3},
  );
});
