import { formatCount, formatNumber, formatPercent, toLatinDigits } from './numbers';

test.each([
  ['en', '1,234,567.5'],
  ['tr', '1.234.567,5'],
  ['ka', '1\u00A0234\u00A0567,5'],
  ['ar', '١٬٢٣٤٬٥٦٧٫٥'],
  ['ckb', '١٬٢٣٤٬٥٦٧٫٥'],
])('formats a number with the digits and separators of %s', (locale, expected) => {
  expect(formatNumber(1234567.5, locale)).toBe(expected);
});

test.each([
  ['en', '60%'],
  ['tr', '%60'],
  ['ar', '٦٠٪'],
])('puts the percent sign where %s has it', (locale, expected) => {
  expect(formatPercent(0.6, locale)).toBe(expected);
});

test('caps a badge count at 99', () => {
  expect([formatCount(99, 'en'), formatCount(100, 'en')]).toEqual(['99', '99+']);
});

test('reads Arabic-Indic and Persian digits', () => {
  expect(toLatinDigits('٠١٢٣٤٥٦٧٨٩ ۰۴۵۹')).toBe('0123456789 0459');
});
