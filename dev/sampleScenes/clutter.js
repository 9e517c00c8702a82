/** Sprites of an untidy room; the origin is the centre of the base. */
import {drawContactShadow, drawCylinder} from './decor';
import {
  drawEllipse,
  drawPath,
  drawRect,
  drawStroke,
  getNoise,
  mapRange,
  transformGroup,
} from './shapes';

export const drawCloth = (color, scale = 1) =>
  transformGroup(
    `scale(${scale} ${Math.abs(scale)})`,
    drawContactShadow(34),
    [color, 'url(#padding)'].map(fill =>
      drawPath(
        'M-30 1L-21-5Q-16-6-11-12Q-8-14-2-11L9-12Q12-6 19-6L30-1L24 3L14 1L9 7Q-2 4-13 6L-17 2Z',
        fill,
      ),
    ),
    drawStroke('M-17 2Q-10-6 6-8M-8 3Q4-4 17-3M14 1L7-1', '#000000', 0.9, 0.17),
  );

export const drawMug = color => [
  drawContactShadow(8),
  drawStroke('M4-8C9-8 9-2 4-2', color, 1.3),
  drawCylinder('M-4.5-10H4.5V-1Q0 1-4.5-1Z', color),
  drawEllipse(0, -10, 4.5, 1.1, '#5d4029'),
];

export const drawPlates = count => [
  drawContactShadow(19),
  mapRange(count, index =>
    transformGroup(
      `translate(${getNoise(index) * 5 - 2} ${-index * 2.8 - 1.5}) rotate(${getNoise(index + 5) * 10 - 5})`,
      drawEllipse(0, 1, 13, 2.6, '#aaa69b'),
      drawEllipse(0, 0, 14, 2.6, index % 2 ? '#b7cdd3' : '#fbf8f0'),
      drawEllipse(2, 0, 7, 1.4, '#a5602d', 0.7),
    ),
  ),
];

export const drawCrumpledPaper = () => [
  drawContactShadow(9),
  drawPath('M-5 0L-7-4L-3-9L2-8L6-6L6-1L1 1Z', '#f4f1e8'),
  drawPath('M-3-9L0-4L6-6L6-1L1 1L-1-3L-5 0Z', '#cfcabd'),
];

export const drawTrashBag = () => [
  drawContactShadow(36),
  drawCylinder(
    'M-20 0C-34-14-20-38-4-44L-11-55L0-51L9-57L4-44C24-36 32-12 21 0Q0 5-20 0Z',
    '#33373b',
  ),
  drawStroke('M-3-42Q-15-28-15-12M3-41Q10-30 8-18', '#ffffff', 1.1, 0.16),
  drawRect(-5, -46, 10, 2.4, '#e0b040', 1),
];

export const drawShoe = (color, angle = 0) => [
  drawContactShadow(18),
  transformGroup(
    `rotate(${angle})`,
    drawCylinder('M-12-2V-11Q-6-8-2-12Q3-7 11-6Q14-4 13-2Z', color),
    drawRect(-12.5, -2.4, 26, 2.4, '#efe9dc', 1),
  ),
];

/** Loose sheets, to be placed as a decal. */
export const drawPapers = () =>
  ['#f6f2e8', '#d9b98a', '#ffffff'].map((color, index) =>
    transformGroup(
      `translate(${index * 15 - 15} ${index * 5}) rotate(${index * 38 - 25})`,
      drawRect(-10, -14, 21, 29, color),
      drawStroke('M-6-8H7M-6-3H7M-6 2H3', '#77736a', 0.9, 0.6),
    ),
  );
