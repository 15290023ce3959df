import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { ar } from 'date-fns/locale/ar';
import { ckb } from 'date-fns/locale/ckb';
import { enUS } from 'date-fns/locale/en-US';
import { ka } from 'date-fns/locale/ka';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';

import { localizeDigits } from './numbers';

// Arabic script does not abbreviate the names of months and weekdays.
const CALENDARS = {
  ar: { dateLocale: ar, month: 'MMMM', weekday: 'EEEE' },
  ckb: { dateLocale: ckb, month: 'MMMM', weekday: 'EEEE' },
  en: { dateLocale: enUS, month: 'MMM', weekday: 'EEE' },
  ka: { dateLocale: ka, month: 'MMM', weekday: 'EEE' },
  tr: { dateLocale: tr, month: 'MMM', weekday: 'EEE' },
};

// parseISO reads `2027-01-31` as a local day, where the Date constructor reads it as UTC.
function toDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

function formatPattern(value, pattern, locale) {
  const text = format(toDate(value), pattern, { locale: CALENDARS[locale].dateLocale });
  return localizeDigits(text, locale);
}

export function formatTime(value, locale) {
  return formatPattern(value, 'HH:mm', locale);
}

/** `9 Jan`, with the year when it is not the year of `now`. */
export function formatDate(value, locale, now = Date.now()) {
  const pattern = `d ${CALENDARS[locale].month}`;
  return formatPattern(value, isSameYear(toDate(value), now) ? pattern : `${pattern} yyyy`, locale);
}

/** @param {number} weekday 0 is Sunday. */
export function formatWeekday(weekday, locale) {
  return CALENDARS[locale].dateLocale.localize.day(weekday, { width: 'wide' });
}

/** `Today`, `Yesterday` or the date. */
export function formatDay(value, { locale, t }, now = Date.now()) {
  const dayCount = differenceInCalendarDays(now, toDate(value));
  if (dayCount === 0) {
    return t('common:time.today');
  }
  return dayCount === 1 ? t('common:time.yesterday') : formatDate(value, locale, now);
}

/** The age of a list row: `now`, `2 min`, `1 h`, `Yesterday`, `Mon` or the date. */
export function formatRelativeTime(value, { locale, t }, now = Date.now()) {
  const minutes = differenceInMinutes(now, toDate(value));
  const dayCount = differenceInCalendarDays(now, toDate(value));
  if (minutes < 1) {
    return t('common:time.now');
  }
  if (minutes < 60) {
    return t('common:time.minutes', { value: minutes });
  }
  if (dayCount === 0) {
    return t('common:time.hours', { value: Math.floor(minutes / 60) });
  }
  if (dayCount > 1 && dayCount < 7) {
    return formatPattern(value, CALENDARS[locale].weekday, locale);
  }
  return formatDay(value, { locale, t }, now);
}

const DURATION_UNITS = [
  { key: 'common:time.days', seconds: 86_400, modulus: Infinity },
  { key: 'common:time.hours', seconds: 3600, modulus: 24 },
  { key: 'common:time.minutes', seconds: 60, modulus: 60 },
  { key: 'common:time.seconds', seconds: 1, modulus: 60 },
];

/** The two largest units of a duration: `42 s`, `3 min 5 s`, `2 h`. */
export function formatDuration(totalSeconds, t) {
  const parts = DURATION_UNITS.map(({ key, seconds, modulus }) => ({
    key,
    value: Math.floor(Math.round(totalSeconds) / seconds) % modulus,
  }));
  const firstIndex = parts.findIndex(({ value }) => value > 0);
  if (firstIndex === -1) {
    return t('common:time.seconds', { value: 0 });
  }
  return parts
    .slice(firstIndex, firstIndex + 2)
    .filter(({ value }) => value > 0)
    .map(({ key, value }) => t(key, { value }))
    .join(' ');
}

/** A playback position or a countdown: `0:18`. */
export function formatTimer(totalSeconds, locale) {
  const seconds = Math.floor(totalSeconds);
  const text = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return localizeDigits(text, locale);
}
