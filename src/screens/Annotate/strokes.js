import {toPosition, toShapePoint} from '../../domain/annotations';
import {getLabelLayout} from './labelLayout';
import {getDistance} from './shapeGeometry';

// In points on the screen.
const MIN_LINE_SEGMENT_LENGTH = 2;
const MIN_DRAG_DISTANCE = 8;

export function startStroke({type, color}, position, size) {
  const point = toShapePoint(position, size);
  return {type, color, points: [point, point]};
}

export function extendStroke(stroke, position, size) {
  const {type, points} = stroke;
  const point = toShapePoint(position, size);
  if (type !== 'line') {
    return {...stroke, points: [points[0], point]};
  }
  const segmentLength = getDistance(
    toPosition(points[points.length - 1], size),
    toPosition(point, size),
  );
  return segmentLength < MIN_LINE_SEGMENT_LENGTH
    ? stroke
    : {...stroke, points: [...points, point]};
}

/** A shorter drag is taken as accidental and adds no shape. */
export function exceedsMinDragDistance({points}, size) {
  const [start, ...others] = points.map(point => toPosition(point, size));
  return others.some(other => getDistance(start, other) >= MIN_DRAG_DISTANCE);
}

/** Returns `label` moved by the drag from position `from` to position `to`. */
export function moveLabel(label, {from, to}, size) {
  const {x, y, width, height} = getLabelLayout(label, size);
  const center = {
    x: x + width / 2 + to.x - from.x,
    y: y + height / 2 + to.y - from.y,
  };
  return {...label, points: [toShapePoint(center, size)]};
}
