import {parseExifTime} from '../../src/domain/captureTime';

test('keeps the clock time of a date without an offset', () => {
  expect(parseExifTime({dateTime: '2008:10:22 16:28:39'})).toMatch(
    /^2008-10-22T16:28:39(Z|[+-]\d\d:\d\d)$/,
  );
});

test('ignores a blank offset', () => {
  const dateTime = '2008:10:22 16:28:39';

  expect(parseExifTime({dateTime, utcOffset: '   :  '})).toBe(
    parseExifTime({dateTime}),
  );
});

test.each([undefined, '0000:00:00 00:00:00', '2026:02:30 10:00:00', 'soon'])(
  'gives no time for %p',
  dateTime => {
    expect(parseExifTime({dateTime})).toBeNull();
  },
);
