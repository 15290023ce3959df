import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';

export const PRESET_DAY_COUNTS = { today: 1, week: 7, month: 30 };
const MAX_DAY_COUNT = 731;

/** The calendar day in `timeZone` at `instant`, as a Date at the phone's own midnight. */
export function getCalendarDay(instant, timeZone) {
  const options = { timeZone, year: 'numeric', month: 'numeric', day: 'numeric' };
  const text = new Intl.DateTimeFormat('en-US', options).format(instant);
  const [month, day, year] = text.match(/\d+/g).map(Number);
  return new Date(year, month - 1, day);
}

export function createRange(firstDay, lastDay) {
  const formatDay = (day) => formatISO(day, { representation: 'date' });
  return { from: formatDay(firstDay), to: formatDay(lastDay) };
}

export function createPresetRange(preset, today) {
  return createRange(subDays(today, PRESET_DAY_COUNTS[preset] - 1), today);
}

/** The translation key of the reason why the server would refuse the range, or null. */
export function getRangeErrorKey(firstDay, lastDay) {
  const dayCount = differenceInCalendarDays(lastDay, firstDay) + 1;
  if (dayCount < 1) {
    return 'range.reversed';
  }
  return dayCount > MAX_DAY_COUNT ? 'range.tooLong' : null;
}
