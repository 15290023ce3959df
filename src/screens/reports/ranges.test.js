import { createPresetRange, getCalendarDay, getRangeErrorKey } from './ranges';

test.each([
  ['Asia/Baghdad', '2027-02-01'],
  ['America/New_York', '2027-01-31'],
])('today is the calendar day in %s', (timeZone, expected) => {
  const today = getCalendarDay(Date.parse('2027-01-31T21:30:00Z'), timeZone);

  expect(createPresetRange('today', today)).toEqual({ from: expected, to: expected });
});

test('a preset counts today as one of its days', () => {
  expect(createPresetRange('month', new Date(2027, 0, 9))).toEqual({
    from: '2026-12-11',
    to: '2027-01-09',
  });
});

test.each([
  [0, 'range.reversed'],
  [1, null],
  [731, null],
  [732, 'range.tooLong'],
])('a range of %i days has the error %s', (dayCount, expected) => {
  expect(getRangeErrorKey(new Date(2025, 0, 1), new Date(2025, 0, dayCount))).toBe(expected);
});
