import * as v from 'valibot';

import {t} from '../languages/i18n';
import {clamp} from '../utils/clamp';
import {sumBy} from '../utils/collections';
import {nameSchema} from './fieldSchemas';
import {MAX_ANNOTATION_POINTS, MAX_ANNOTATION_SHAPES} from './limits';

/**
 * A mark on a photo. A point is `[x, y]`, each a fraction of the photo's width
 * or height. An arrow has its tail and tip, a circle two opposite corners of its
 * bounding box, a line any number of points, and a text its centre.
 * @typedef {{type: string, color: string, points: number[][], text?: string}} Shape
 */

export const SHAPE_TYPES = ['arrow', 'circle', 'line', 'text'];
export const SHAPE_COLORS = ['red', 'yellow', 'green', 'white'];

/** Finer than a pixel of a stored photo. */
const COORDINATE_STEPS = 10_000;

const coordinateSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const pointsSchema = v.array(v.tuple([coordinateSchema, coordinateSchema]));
const color = v.picklist(SHAPE_COLORS);

const shapeSchema = v.variant('type', [
  v.object({
    type: v.picklist(['arrow', 'circle']),
    color,
    points: v.pipe(pointsSchema, v.length(2)),
  }),
  v.object({
    type: v.literal('line'),
    color,
    points: v.pipe(pointsSchema, v.minLength(2)),
  }),
  v.object({
    type: v.literal('text'),
    color,
    points: v.pipe(pointsSchema, v.length(1)),
    text: nameSchema,
  }),
]);

function countPoints(shapes) {
  return sumBy(shapes, shape => shape.points.length);
}

/** The shapes of one photo. */
export const shapesSchema = v.pipe(
  v.array(shapeSchema),
  v.maxLength(MAX_ANNOTATION_SHAPES, () =>
    t('annotate.tooManyShapes', {limit: MAX_ANNOTATION_SHAPES}),
  ),
  v.check(
    shapes => countPoints(shapes) <= MAX_ANNOTATION_POINTS,
    () => t('annotate.tooManyPoints'),
  ),
);

function toCoordinate(fraction) {
  return (
    Math.round(clamp(fraction, 0, 1) * COORDINATE_STEPS) / COORDINATE_STEPS
  );
}

/** Converts a position on a photo shown at `size` to a point, which stays inside the photo. */
export function toShapePoint({x, y}, size) {
  return [toCoordinate(x / size.width), toCoordinate(y / size.height)];
}

/** The inverse of `toShapePoint`. */
export function toPosition([x, y], size) {
  return {x: x * size.width, y: y * size.height};
}
