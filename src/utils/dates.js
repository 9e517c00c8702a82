import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';

import {t} from '../languages/i18n';

const RELATIVE_DAY_KEYS = {'-1': 'yesterday', 0: 'today', 1: 'tomorrow'};

/** Returns the local `yyyy-MM-dd` date of a Date or an ISO 8601 timestamp. */
export function toCalendarDate(dateOrTimestamp) {
  return formatISO(dateOrTimestamp, {representation: 'date'});
}

/**
 * @param {string} isoDate A calendar date, which is never shifted, or a timestamp, shown in local time.
 * @param {string} patternName A key of `dates.patterns` in src/languages.
 */
export function formatDate(isoDate, patternName) {
  return format(parseISO(isoDate), t(`dates.patterns.${patternName}`));
}

/** Returns "Today", "Friday 8 January", or the date with its year when that differs. */
export function formatDayHeading(calendarDate, now = new Date()) {
  const date = parseISO(calendarDate);
  const relativeKey = RELATIVE_DAY_KEYS[differenceInCalendarDays(date, now)];
  if (relativeKey) {
    return t(`dates.${relativeKey}`);
  }
  const isThisYear = date.getFullYear() === now.getFullYear();
  return formatDate(calendarDate, isThisYear ? 'weekday' : 'weekdayAndYear');
}

/** Returns the date and `HH:mm` time that the camera's clock showed, whatever the current time zone. */
export function splitCaptureTime(capturedAt) {
  return {date: capturedAt.slice(0, 10), time: capturedAt.slice(11, 16)};
}
