import {formatISO} from 'date-fns/formatISO';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';

const EXIF_DATE_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})$/;
const UTC_OFFSET_PATTERN = /^[+-](0\d|1[0-4]):[0-5]\d$/;

/**
 * Converts EXIF's `DateTimeOriginal` and `OffsetTimeOriginal` to local time with
 * UTC offset. Without an offset the time is taken to be in the phone's zone.
 * @returns {?string} Null when `dateTime` is absent or invalid.
 */
export function parseExifTime({dateTime = '', utcOffset = ''}) {
  if (!EXIF_DATE_PATTERN.test(dateTime)) {
    return null;
  }
  const localTime = dateTime.replace(EXIF_DATE_PATTERN, '$1-$2-$3T$4');
  const date = parseISO(localTime);
  if (!isValid(date)) {
    return null;
  }
  return UTC_OFFSET_PATTERN.test(utcOffset)
    ? localTime + utcOffset
    : formatISO(date);
}
