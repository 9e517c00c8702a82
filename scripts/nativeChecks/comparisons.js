import {isDeepStrictEqual} from 'node:util';

// Each comparison returns a list of problems, which is empty when it passes.

export const compareValues = (label, actual, expected) =>
  isDeepStrictEqual(actual, expected)
    ? []
    : [
        `${label}: expected ${JSON.stringify(expected)}, actual ${JSON.stringify(actual)}`,
      ];

export const findMissing = (label, actual, expected) =>
  expected
    .filter(item => !actual.includes(item))
    .map(item => `${label}: missing ${item}`);

const findUnexpected = (label, actual, expected) =>
  actual
    .filter(item => !expected.includes(item))
    .map(item => `${label}: unexpected ${item}`);

export const compareSets = (label, actual, expected) => [
  ...findMissing(label, actual, expected),
  ...findUnexpected(label, actual, expected),
];
