import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';

/** @typedef {import('../../api/schema').components['schemas']['WorkingHoursRange']} Range */

const DAYS_PER_WEEK = 7;
const FIRST_WEEKDAYS = { ar: 6, ckb: 6, en: 1, ka: 1, tr: 1 };
const DEFAULT_TIMES = { opensAt: '09:00', closesAt: '18:00' };

export const MAX_RANGES_PER_DAY = 6;

/** The weekdays, where 0 is Sunday, in the order in which speakers of `locale` list them. */
export function listWeekdays(locale) {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (FIRST_WEEKDAYS[locale] + index) % DAYS_PER_WEEK,
  );
}

/** Reads `09:00` as a Date on a day with no change of daylight saving time. */
export function parseTimeOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(2001, 0, 15, hours, minutes);
}

export function serializeTimeOfDay(date) {
  return lightFormat(date, 'HH:mm');
}

/** @param {Range} range */
export function endsOnNextDay({ opensAt, closesAt }) {
  return closesAt <= opensAt;
}

/** @returns {Range} A day's first range, or one that starts an hour after `previousRange` ends. */
export function createRange(weekday, previousRange) {
  if (!previousRange) {
    return { weekday, ...DEFAULT_TIMES };
  }
  const getLaterTime = (hourCount) =>
    serializeTimeOfDay(addHours(parseTimeOfDay(previousRange.closesAt), hourCount));
  return { weekday, opensAt: getLaterTime(1), closesAt: getLaterTime(4) };
}

/** @returns {Range[]} `ranges`, with the times of `dayRanges` on each of `weekdays`. */
export function replaceDayRanges(ranges, weekdays, dayRanges) {
  return [
    ...ranges.filter(({ weekday }) => !weekdays.includes(weekday)),
    ...weekdays.flatMap((weekday) => dayRanges.map((range) => ({ ...range, weekday }))),
  ].sort((first, second) => first.weekday - second.weekday);
}
