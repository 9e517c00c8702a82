import {joinMarkup} from './shapes';

const drawStops = stops =>
  stops.map(
    ([offset, color, opacity]) =>
      `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );

const defineLinear = (id, [x2, y2], ...stops) => [
  `<linearGradient id="${id}" x2="${x2}" y2="${y2}">`,
  drawStops(stops),
  '</linearGradient>',
];

const defineRadial = (id, radius, ...stops) => [
  `<radialGradient id="${id}" r="${radius}">`,
  drawStops(stops),
  '</radialGradient>',
];

const DARK = '#261a10';

/** Light and shadow are gradients, which rasterise faster than blur filters. */
export const GRADIENT_DEFINITIONS = joinMarkup(
  '<defs>',
  defineLinear('shade', [0.3, 1], [0, DARK, 0], [1, DARK, 0.13]),
  defineLinear('occlusion', [0, 1], [0, DARK, 0.16], [1, DARK, 0]),
  defineLinear(
    'padding',
    [0.15, 1],
    [0, '#fff', 0.2],
    [0.45, '#fff', 0],
    [0.46, DARK, 0],
    [1, DARK, 0.2],
  ),
  defineLinear(
    'cylinder',
    [1, 0],
    [0, '#fff', 0.02],
    [0.25, '#fff', 0.18],
    [0.5, DARK, 0.02],
    [1, DARK, 0.22],
  ),
  defineLinear('sky', [0, 1], [0, '#b9dbee', 1], [1, '#f3f8f3', 1]),
  defineRadial(
    'shadow',
    0.5,
    [0, DARK, 0.45],
    [0.55, DARK, 0.26],
    [1, DARK, 0],
  ),
  defineRadial('glow', 0.5, [0, '#fff6dc', 0.7], [1, '#fff6dc', 0]),
  defineRadial(
    'stain',
    0.5,
    [0, '#6b4820', 0.42],
    [0.7, '#6b4820', 0.26],
    [1, '#6b4820', 0],
  ),
  defineRadial('dimness', 0.75, [0.4, DARK, 0.08], [1, DARK, 0.3]),
  '</defs>',
);
