import {
  drawHorizontalFace,
  drawPolygon,
  drawSideFace,
  placeDecal,
  placeSprite,
} from './perspective';
import {
  drawEllipse,
  drawRect,
  drawStroke,
  getNoise,
  mapRange,
  scaleColor,
} from './shapes';

const HEIGHT = 260;
const DEPTH = 340;
const TRIM = '#f7f4ee';

export const drawWoodFloor = color =>
  mapRange(24, column =>
    mapRange(4, row => {
      const z = row * 110 - getNoise(column) * 100;
      const tone = scaleColor(color, 0.93 + getNoise(column * 7 + row) * 0.13);
      return drawHorizontalFace([column * 18 - 216, 0, z], [17.7, 109.6], tone);
    }),
  );

export const drawTileFloor = (firstColor, secondColor) =>
  mapRange(12, column =>
    mapRange(9, row =>
      drawHorizontalFace(
        [column * 36 - 216, 0, row * 36],
        [35.5, 35.2],
        (column + row) % 2 ? firstColor : secondColor,
      ),
    ),
  );

export function drawRoom({wallColor, floor, halfWidth = 205}) {
  const width = halfWidth * 2;
  return [
    drawHorizontalFace([-216, 0, 0], [432, DEPTH], '#8d7d6b'),
    floor,
    drawHorizontalFace([-halfWidth, 0, 0], [width, 70], 'url(#occlusion)'),
    drawHorizontalFace([-halfWidth, HEIGHT, 0], [width, DEPTH], '#f1eee7'),
    [-halfWidth, halfWidth].map(x => [
      drawSideFace(
        [x, 0, 0],
        [HEIGHT, DEPTH],
        scaleColor(wallColor, x < 0 ? 0.88 : 0.94),
      ),
      drawSideFace([x, 0, 0], [HEIGHT, DEPTH], 'url(#shade)'),
      drawSideFace([x, 0, 0], [12, DEPTH], scaleColor(TRIM, 0.92)),
    ]),
    placeSprite(
      [-halfWidth, HEIGHT, 0],
      drawRect(0, 0, width, HEIGHT, wallColor),
      drawRect(0, 0, width, HEIGHT, 'url(#shade)'),
      drawRect(0, 0, width, 30, 'url(#occlusion)'),
      drawRect(0, 0, width, 5, TRIM),
      drawRect(0, HEIGHT - 12, width, 12, TRIM),
    ),
  ];
}

/** Brick-bond tiles on the back wall, from their top left corner. */
export const drawWallTiles = ([x, y], [columnCount, rowCount], color) =>
  placeSprite(
    [x, y, 0],
    drawRect(0, 0, columnCount * 20, rowCount * 10, '#e6e3da'),
    mapRange(rowCount, row =>
      mapRange(columnCount + (row % 2), column => {
        const start = column * 20 - (row % 2) * 10;
        const left = Math.max(0, start);
        const right = Math.min(columnCount * 20, start + 20);
        const tone = 0.95 + getNoise(row * 31 + column) * 0.09;
        const fill = scaleColor(color, tone);
        return drawRect(left, row * 10, right - left - 0.6, 9.4, fill, 0.6);
      }),
    ),
  );

/** A window in the back wall, from its top left corner. */
export const drawWindow = ([x, y], [width, height]) =>
  placeSprite(
    [x, y, 0],
    drawEllipse(width / 2, height / 2, width * 1.4, height * 1.2, 'url(#glow)'),
    drawRect(-5, -5, width + 10, height + 10, TRIM, 1),
    `<svg width="${width}" height="${height}">`,
    drawRect(0, 0, width, height, 'url(#sky)'),
    mapRange(22, index =>
      drawEllipse(
        getNoise(index) * width,
        height * (0.66 + index * 0.017),
        10 + getNoise(index + 40) * 9,
        9 + getNoise(index + 80) * 9,
        ['#b5d0a2', '#9fc18f', '#cbdfb4'][index % 3],
        0.8,
      ),
    ),
    '</svg>',
    drawStroke(`M${width / 2} 0V${height}M0 ${height / 3}H${width}`, TRIM, 3),
    drawRect(-7, height + 6, width + 14, 7, 'url(#occlusion)'),
    drawRect(-9, height + 2, width + 18, 4, '#ffffff', 1),
  );

export const drawCurtain = ([x, y], height, color) =>
  placeSprite(
    [x, y, 4],
    mapRange(6, index => [
      drawRect(index * 5, 0, 6, height, color, 2),
      drawRect(index * 5, 0, 6, height, 'url(#cylinder)', 2),
    ]),
  );

/** The light that a four-pane window casts on the floor. */
export const drawSunlight = (x, z) =>
  mapRange(4, index => {
    const near = z + Math.floor(index / 2) * 56;
    const left = x + (index % 2) * 46 + (near - z) * 0.4;
    return drawPolygon(
      [
        [left, 0, near],
        [left + 42, 0, near],
        [left + 62, 0, near + 50],
        [left + 20, 0, near + 50],
      ],
      '#fff6d8',
      0.24,
    );
  });

export const drawRug = ([x, z], [width, depth], color, borderColor) =>
  [
    [0, color],
    [7, borderColor],
    [10, color],
    [16, borderColor],
    [17, color],
  ].map(([inset, fill]) =>
    drawHorizontalFace(
      [x + inset, 0, z + inset],
      [width - inset * 2, depth - inset * 2],
      fill,
    ),
  );

/** Stains and crumbs, scattered over `spread` centimetres. */
export const drawStains = (spread, seed) => [
  mapRange(5, index =>
    drawEllipse(
      (getNoise(seed + index) - 0.5) * spread,
      (getNoise(seed + index + 9) - 0.5) * spread * 0.6,
      spread * (0.14 + getNoise(index) * 0.16),
      spread * 0.17,
      'url(#stain)',
    ),
  ),
  mapRange(26, index =>
    drawEllipse(
      (getNoise(seed * 3 + index) - 0.5) * spread * 1.2,
      (getNoise(seed * 5 + index + 50) - 0.5) * spread * 0.8,
      0.3 + getNoise(index + 3) * 1.1,
      0.3 + getNoise(index + 7) * 0.9,
      '#5a4026',
      0.6,
    ),
  ),
];

export const drawDirtyFloor = () =>
  mapRange(7, index =>
    placeDecal(
      [index * 40 - 115, 0, 105 + getNoise(index) * 110],
      drawStains(55, index + 1),
    ),
  );
