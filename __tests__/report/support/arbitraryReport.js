import fc from 'fast-check';

import {MAX_LENGTH} from '../../../src/domain/limits';
import {ISSUE_TYPES} from '../../../src/domain/schemas';

export const FRAGMENTS = [
  'The floor was mopped twice. ',
  'W',
  'WM WWW @%',
  'i',
  'a\n',
  'Done.\r\n\n\n\n',
  'Zażółć gęślą jaźń ',
  'ЖЩЮШФ жщюшф ',
  'تم تنظيف الحمام بالكامل ',
  'ص ش ',
  '😀',
  '👨‍👩‍👧 🧽 ',
  '浴室已清洁',
  '\t(a) !? - / ',
];

/** Text made of up to three repeated fragments, often of exactly `maxLength` code points. */
function createTextArbitrary(maxLength) {
  return fc
    .tuple(
      fc.array(fc.constantFrom(...FRAGMENTS), {minLength: 1, maxLength: 3}),
      fc.oneof(
        fc.constant(maxLength),
        fc.integer({min: 2, max: Math.min(maxLength, 40)}),
      ),
    )
    .map(([fragments, length]) =>
      Array.from(fragments.join('').repeat(length))
        .slice(0, length)
        .join('')
        .trim(),
    );
}

const createOptionalText = maxLength =>
  fc.option(createTextArbitrary(maxLength), {nil: '', freq: 2});

/** A photo's URI is its size in pixels. */
const photoUri = fc.option(
  fc.constantFrom(
    '1280x960',
    '960x1280',
    '1280x720',
    '720x1280',
    '900x900',
    '1280x200',
    '200x1280',
  ),
);

const room = fc.record({
  name: createTextArbitrary(MAX_LENGTH.roomName),
  note: createOptionalText(MAX_LENGTH.note),
  pairs: fc.array(
    fc.record({
      label: createOptionalText(MAX_LENGTH.name),
      beforeUri: photoUri,
      afterUri: photoUri,
    }),
    {maxLength: 3},
  ),
  checklist: fc.array(
    fc.record({
      text: createTextArbitrary(MAX_LENGTH.checklistItem),
      done: fc.boolean(),
    }),
    {maxLength: 9},
  ),
});

const issue = fc.record({
  type: fc.constantFrom(...ISSUE_TYPES),
  description: createTextArbitrary(MAX_LENGTH.issueDescription),
  isPreExisting: fc.boolean(),
  roomId: fc.constantFrom(null, 'room0'),
  photoPairId: fc.constantFrom(null, 'room0/0'),
  photoUri,
});

/** Builds the input of `buildReportContent` from nested rooms. */
export function buildRecords({
  title = 'Deep clean',
  clientName = 'Sample Lettings',
  property = {label: 'Flat 2'},
  profile = null,
  rooms,
  issues = [],
  capturedAt = '2026-12-28T09:11:00+01:00',
}) {
  const listOwned = listName =>
    rooms.flatMap((owner, roomIndex) =>
      (owner[listName] ?? []).map((item, index) => ({
        ...item,
        id: `room${roomIndex}/${index}`,
        roomId: `room${roomIndex}`,
      })),
    );
  const photoPairs = listOwned('pairs');
  const job = {
    title,
    visitDate: '2027-01-11',
    rooms: rooms.map(({name, note}, index) => ({
      id: `room${index}`,
      name,
      note,
    })),
    photoPairs,
    checklistItems: listOwned('checklist'),
    issues: issues.map((fields, index) => ({
      id: `issue${index}`,
      roomId: null,
      ...fields,
    })),
    photoMetadata: photoPairs.map(pair => ({
      uri: pair.beforeUri,
      capturedAt,
      captureSource: 'library',
    })),
  };
  return {job, client: {name: clientName}, property, profile};
}

/** The `images` of `renderReport` for URIs such as `1280x960`. */
export const sizedImages = {
  get(uri) {
    const [width, height] = uri.split('x').map(Number);
    const source =
      'data:image/gif;base64,R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw==';
    return {width, height, source};
  },
};

export const recordsArbitrary = fc
  .record({
    title: createTextArbitrary(MAX_LENGTH.name),
    clientName: createTextArbitrary(MAX_LENGTH.name),
    property: fc.record({
      label: createTextArbitrary(MAX_LENGTH.name),
      addressText: createOptionalText(MAX_LENGTH.address),
    }),
    profile: fc.option(
      fc.record({
        companyName: createOptionalText(MAX_LENGTH.name),
        logoUri: photoUri,
        email: fc.constantFrom(
          null,
          'hello@example.com',
          `${'w'.repeat(242)}@example.com`,
        ),
        website: createOptionalText(MAX_LENGTH.name),
      }),
    ),
    rooms: fc.array(room, {minLength: 1, maxLength: 4}),
    issues: fc.array(issue, {maxLength: 6}),
  })
  .map(buildRecords);
