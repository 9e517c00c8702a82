/**
 * One-point perspective. A point is `[x, y, z]` in centimetres: `x` from the
 * centre of the back wall, `y` above the floor, `z` towards the camera.
 * Later markup covers earlier markup, so scenes draw from back to front.
 */
import {drawEllipse, drawPath, scaleColor, transformGroup} from './shapes';

const CAMERA = {x: 20, y: 150, z: 460};
const FOCAL_LENGTH = 1400;

const getScale = z => FOCAL_LENGTH / (CAMERA.z - z);

const projectPoint = ([x, y, z]) =>
  [x - CAMERA.x, CAMERA.y - y].map(offset => (offset * getScale(z)).toFixed(1));

export const drawPolygon = (points, fill, opacity) =>
  drawPath(`M${points.map(projectPoint).join('L')}Z`, fill, opacity);

/** A rectangle parallel to the floor, from its back left corner. */
export const drawHorizontalFace = ([x, y, z], [width, depth], fill, opacity) =>
  drawPolygon(
    [
      [x, y, z],
      [x + width, y, z],
      [x + width, y, z + depth],
      [x, y, z + depth],
    ],
    fill,
    opacity,
  );

/** A rectangle parallel to the side walls, from its bottom back corner. */
export const drawSideFace = ([x, y, z], [height, depth], fill, opacity) =>
  drawPolygon(
    [
      [x, y, z],
      [x, y + height, z],
      [x, y + height, z + depth],
      [x, y, z + depth],
    ],
    fill,
    opacity,
  );

/** Places flat markup, in centimetres with y pointing down, facing the camera. */
export const placeSprite = (point, ...children) =>
  transformGroup(
    `translate(${projectPoint(point)}) scale(${getScale(point[2])})`,
    children,
  );

/** Places flat markup foreshortened as if it lay on a horizontal surface. */
export function placeDecal(point, ...children) {
  const foreshortening = (CAMERA.y - point[1]) / (CAMERA.z - point[2]);
  return placeSprite(
    point,
    transformGroup(`scale(1 ${foreshortening})`, children),
  );
}

export const drawShadow = (point, radiusX, radiusZ) =>
  placeDecal(point, drawEllipse(0, 0, radiusX, radiusZ, 'url(#shadow)'));

/** A shaded cuboid, from its bottom back left corner. */
export function drawBox([x, y, z], [width, height, depth], color) {
  const sideX = x > CAMERA.x ? x : x + width;
  const capY = y > CAMERA.y ? y : y + height;
  const front = `M0 0h${width}v${-height}H0Z`;
  return [
    drawSideFace([sideX, y, z], [height, depth], scaleColor(color, 0.82)),
    drawHorizontalFace(
      [x, capY, z],
      [width, depth],
      scaleColor(color, y > CAMERA.y ? 0.75 : 1.07),
    ),
    placeSprite(
      [x, y, z + depth],
      drawPath(front, color),
      drawPath(front, 'url(#shade)'),
    ),
  ];
}

/** Four legs under a rectangle of `width` by `depth`. */
export const drawLegs = ([x, y, z], [width, height, depth], color) =>
  [0, depth - 4].map(offsetZ =>
    [0, width - 4].map(offsetX => [
      drawShadow([x + offsetX + 2, y, z + offsetZ + 2], 10, 10),
      drawBox([x + offsetX, y, z + offsetZ], [4, height, 4], color),
    ]),
  );
