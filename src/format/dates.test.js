import { i18n } from '../i18n';
import { formatDate, formatDuration, formatRelativeTime, formatTime, formatTimer } from './dates';

const t = i18n.getFixedT('en');
const NOW = new Date(2027, 0, 9, 12, 0);

test.each([
  [new Date(2027, 0, 9, 12, 5), 'now'],
  [new Date(2027, 0, 9, 11, 58), '2 min'],
  [new Date(2027, 0, 9, 10, 30), '1 h'],
  [new Date(2027, 0, 8, 23, 0), 'Yesterday'],
  [new Date(2027, 0, 4), 'Mon'],
  [new Date(2027, 0, 1), '1 Jan'],
  [new Date(2026, 11, 5), '5 Dec 2026'],
])('shows the age of %s as "%s"', (date, expected) => {
  expect(formatRelativeTime(date.toISOString(), { locale: 'en', t }, NOW)).toBe(expected);
});

test.each([
  [0.2, '0 s'],
  [42, '42 s'],
  [185, '3 min 5 s'],
  [7205, '2 h'],
  [90_000, '1 d 1 h'],
])('shows %d seconds as "%s"', (seconds, expected) => {
  expect(formatDuration(seconds, t)).toBe(expected);
});

test('reads a date without a time as a local day', () => {
  expect(formatDate('2027-01-31', 'tr', NOW)).toBe('31 Oca');
});

test('shows times in the digits of the locale', () => {
  expect([formatTime(NOW, 'ckb'), formatTimer(78, 'ar')]).toEqual(['١٢:٠٠', '١:١٨']);
});
