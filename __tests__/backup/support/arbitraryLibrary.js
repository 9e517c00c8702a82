import fc from 'fast-check';

import {SHAPE_COLORS} from '../../../src/domain/annotations';
import {ISSUE_TYPES, LAYOUTS, PAPERS} from '../../../src/domain/schemas';

const UNICODE = {unit: 'binary'};
/** The leading letter keeps it from being blank once it is trimmed. */
const name = fc.string({...UNICODE, maxLength: 20}).map(text => `A${text}`);
const note = fc.string({...UNICODE, maxLength: 200});
const list = (item, maxLength) => fc.array(item, {maxLength});
const record = fields => fc.record(fields, {noNullPrototype: true});
const coordinate = fc.integer({min: 0, max: 10_000}).map(step => step / 10_000);
const point = fc.tuple(coordinate, coordinate);
const color = fc.constantFrom(...SHAPE_COLORS);
const shape = fc.oneof(
  record({
    type: fc.constantFrom('arrow', 'circle', 'line'),
    color,
    points: fc.tuple(point, point),
  }),
  record({
    type: fc.constant('text'),
    color,
    points: fc.tuple(point),
    text: name,
  }),
);
const content = fc.uint8Array({maxLength: 300});
const photo = fc.option(record({content, shapes: list(shape, 3)}));

/** Describes a library as the inputs of the app's own actions; see `populateLibrary`. */
export const arbitraryLibrary = record({
  profile: fc.option(
    record({
      companyName: name,
      defaultPaper: fc.constantFrom(...PAPERS),
      defaultLayout: fc.constantFrom(...LAYOUTS),
    }),
  ),
  jobs: list(
    record({
      client: record({
        name,
        email: fc.option(fc.constant("o'brien+flat2@example.co.uk")),
      }),
      property: record({label: name, addressText: fc.option(note)}),
      title: name,
      rooms: list(
        record({
          name,
          checklist: list(name, 3),
          note,
          before: photo,
          after: photo,
        }),
        3,
      ),
      issues: list(
        record({
          type: fc.constantFrom(...ISSUE_TYPES),
          description: note,
          isPreExisting: fc.boolean(),
          photo,
        }),
        2,
      ),
      isSent: fc.boolean(),
      isDeleted: fc.boolean(),
    }),
    3,
  ),
});
