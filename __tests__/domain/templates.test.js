import {getCopyName} from '../../src/domain/templates';

test.each([
  ['a short name', 'Deep clean', 'Deep clean (copy)'],
  ['an 80-character name', 'a'.repeat(80), `${'a'.repeat(73)} (copy)`],
  ['80 emoji', '🧽'.repeat(80), `${'🧽'.repeat(73)} (copy)`],
])('getCopyName fits the limit for %s', (_, name, expectedName) => {
  expect(getCopyName(name)).toBe(expectedName);
});
