import {createDefaultBusinessProfile} from '../../src/domain/businessProfile';

test.each([
  ['en-US', 'Letter'],
  ['fr_CA', 'Letter'],
  ['zh-Hans-US', 'Letter'],
  ['en-GB', 'A4'],
  ['ca-ES', 'A4'],
  ['en', 'A4'],
])('the default paper for %s is %s', (locale, expectedPaper) => {
  expect(createDefaultBusinessProfile(locale).defaultPaper).toBe(expectedPaper);
});
