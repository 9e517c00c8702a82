import {toPosition} from '../../domain/annotations';

// Every function takes the `size` at which the photo is drawn, and every length
// is proportional to it, so the screen and the flattened copy look the same.

const STROKE_WIDTH_UNITS = 1;
const ARROW_HEAD_UNITS = 5.5;
const ARROW_HEAD_ANGLE = Math.PI / 6;

/** One hundredth of the side of a square with the photo's area. */
export function getUnit({width, height}) {
  return Math.sqrt(width * height) / 100;
}

export function getStrokeWidth(size) {
  return STROKE_WIDTH_UNITS * getUnit(size);
}

export function getDistance(from, to) {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function getPolylinePath(positions) {
  return `M${positions.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

function getArrowPath([tail, tip], size) {
  const direction = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const headLength = Math.min(
    ARROW_HEAD_UNITS * getUnit(size),
    getDistance(tail, tip) / 2,
  );
  const getHeadCorner = angle => ({
    x: tip.x - headLength * Math.cos(direction + angle),
    y: tip.y - headLength * Math.sin(direction + angle),
  });
  const head = [
    getHeadCorner(ARROW_HEAD_ANGLE),
    tip,
    getHeadCorner(-ARROW_HEAD_ANGLE),
  ];
  return getPolylinePath([tail, tip]) + getPolylinePath(head);
}

function getEllipsePath([first, second]) {
  const radiusX = Math.abs(second.x - first.x) / 2;
  const radiusY = Math.abs(second.y - first.y) / 2;
  const centerY = (first.y + second.y) / 2;
  const [start, middle] = [first.x, second.x].map(
    x => `${x.toFixed(1)} ${centerY.toFixed(1)}`,
  );
  const arc = `A${radiusX.toFixed(1)} ${radiusY.toFixed(1)} 0 1 0 `;
  return `M${start}${arc}${middle}${arc}${start}Z`;
}

const PATH_BUILDERS = {
  arrow: getArrowPath,
  circle: getEllipsePath,
  line: getPolylinePath,
};

/** Returns the SVG path of an arrow, circle or line. */
export function getShapePath({type, points}, size) {
  const positions = points.map(point => toPosition(point, size));
  return PATH_BUILDERS[type](positions, size);
}
