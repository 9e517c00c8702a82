import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import * as v from 'valibot';

import {shapesSchema} from '../domain/annotations';
import {calendarDateSchema} from '../domain/fieldSchemas';

const ISO_DATE_PATTERN =
  /^\d{4}-\d\d-\d\d([T ]\d\d:\d\d(:\d\d([.,]\d+)?)?(Z|[+-]\d\d(:?\d\d)?)?)?$/;
const CALENDAR_DATE_LENGTH = 'yyyy-MM-dd'.length;

const isoDateSchema = v.pipe(
  v.string(),
  v.check(text => ISO_DATE_PATTERN.test(text) && isValid(parseISO(text))),
);

/** Becomes UTC, because the app orders timestamps as strings. */
export const timestampSchema = v.pipe(
  isoDateSchema,
  v.transform(text => parseISO(text).toISOString()),
);

/** Keeps its UTC offset, so that it still shows the camera's clock time. */
export const localTimeSchema = v.pipe(
  isoDateSchema,
  v.minLength(CALENDAR_DATE_LENGTH + 1),
);

/** A timestamp gives the date that it spells, whatever its time zone. */
export const visitDateSchema = v.pipe(
  isoDateSchema,
  v.transform(text => text.slice(0, CALENDAR_DATE_LENGTH)),
  calendarDateSchema,
);

function hasUnknownShape(shapes) {
  const {issues} = v.safeParse(shapesSchema, shapes);
  // An exceeded limit is an issue of the list itself, so it has no path.
  return issues?.some(issue => issue.path);
}

/**
 * Shapes only let the user edit the marks again; the annotated copy shows them
 * anyway. So shapes in a form that the editor lacks become null.
 */
export const editableShapesSchema = v.pipe(
  v.array(v.unknown()),
  v.transform(shapes => (hasUnknownShape(shapes) ? null : shapes)),
  v.nullable(shapesSchema),
);

export const flagSchema = v.nullish(v.boolean(), false);

/** Absent, null and the empty string all become null. */
export function makeNullable(schema) {
  return v.pipe(
    v.nullish(v.unknown(), null),
    v.transform(value => (value === '' ? null : value)),
    v.nullable(schema),
  );
}

/** Absent, null and blank text all become `getDefaultText()`. */
export function withDefaultText(textSchema, getDefaultText = () => '') {
  return v.pipe(
    v.nullish(textSchema, ''),
    v.transform(text => text || getDefaultText()),
  );
}
