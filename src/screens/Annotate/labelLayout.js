import {toPosition} from '../../domain/annotations';
import {sumBy} from '../../utils/collections';
import {getUnit} from './shapeGeometry';

const FONT_SIZE_UNITS = 4;
const MAX_WIDTH_FRACTION = 0.9;

// In multiples of the font size.
const LINE_HEIGHT = 1.25;
const BASELINE_OFFSET = 0.98;
const PADDING_X = 0.6;
const PADDING_Y = 0.3;

/** SVG text cannot be measured, so widths are estimated for Plus Jakarta Sans Bold. */
const CHARACTER_WIDTHS = [
  {pattern: /[ ijlI.,:;'!|]/, width: 0.28},
  {pattern: /[ftr1()-]/, width: 0.42},
  {pattern: /[mwMW@%]/, width: 1},
  {pattern: /[A-ZÀ-Þ&#]/, width: 0.74},
  {pattern: /[!-ɏ]/, width: 0.62},
  {pattern: /[Ͱ-ۿ]/, width: 0.72},
];
const FULL_CHARACTER_WIDTH = 1.2;

function estimateWidth(text) {
  return sumBy(Array.from(text), character => {
    const entry = CHARACTER_WIDTHS.find(({pattern}) => pattern.test(character));
    return entry?.width ?? FULL_CHARACTER_WIDTH;
  });
}

/** Breaks at spaces, and inside a word only when it is wider than a line. */
function wrapText(text, maxWidth) {
  const pieces = text
    .match(/\S+\s*/g)
    .flatMap(word =>
      estimateWidth(word.trim()) > maxWidth ? Array.from(word) : [word],
    );
  const lines = [pieces.shift()];
  for (const piece of pieces) {
    const extendedLine = lines[lines.length - 1] + piece;
    if (estimateWidth(extendedLine.trim()) > maxWidth) {
      lines.push(piece);
    } else {
      lines[lines.length - 1] = extendedLine;
    }
  }
  return lines.map(line => line.trim());
}

function getStartInside(center, length, availableLength) {
  return Math.max(0, Math.min(center - length / 2, availableLength - length));
}

/**
 * Lays a text shape out as a box that stays inside the photo.
 * @returns {{x, y, width, height, fontSize, lines: {text: string, baseline: number}[]}}
 */
export function getLabelLayout({text, points}, size) {
  const fontSize = FONT_SIZE_UNITS * getUnit(size);
  const maxTextWidth =
    (size.width * MAX_WIDTH_FRACTION) / fontSize - 2 * PADDING_X;
  const lines = wrapText(text, maxTextWidth);
  const textWidth = Math.max(...lines.map(estimateWidth));
  const width = (textWidth + 2 * PADDING_X) * fontSize;
  const height = (lines.length * LINE_HEIGHT + 2 * PADDING_Y) * fontSize;
  const center = toPosition(points[0], size);
  const y = getStartInside(center.y, height, size.height);
  return {
    x: getStartInside(center.x, width, size.width),
    y,
    width,
    height,
    fontSize,
    lines: lines.map((line, index) => ({
      text: line,
      baseline:
        y + (PADDING_Y + BASELINE_OFFSET + index * LINE_HEIGHT) * fontSize,
    })),
  };
}

/** Returns the topmost text shape at `position`, or undefined. */
export function findLabelAt(shapes, position, size) {
  return shapes.findLast(shape => {
    if (shape.type !== 'text') {
      return false;
    }
    const {x, y, width, height} = getLabelLayout(shape, size);
    const isInsideX = position.x >= x && position.x <= x + width;
    return isInsideX && position.y >= y && position.y <= y + height;
  });
}
