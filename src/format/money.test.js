import { assert, constantFrom, integer, property } from 'fast-check';

import { formatAmount, formatMoney, parseAmount } from './money';

test.each([
  [480000, 'USD', 2, 'en', '$4,800.00'],
  [5, 'USD', 2, 'en', '$0.05'],
  [750000000, 'IQD', 3, 'en', 'IQD\u00A0750,000'],
  [750000250, 'IQD', 3, 'en', 'IQD\u00A0750,000.250'],
  [750000000, 'IQD', 3, 'ar', '٧٥٠٬٠٠٠\u00A0د.ع'],
  [125050, 'TRY', 2, 'tr', '₺1.250,50'],
  [9900, 'GEL', 2, 'ka', '99,00\u00A0₾'],
  [1200, 'JPY', 0, 'en', 'JPY\u00A01,200'],
])('formats %i minor units of %s', (valueMinor, currency, exponent, locale, expected) => {
  expect(formatMoney({ valueMinor, currency, exponent }, locale)).toBe(expected);
});

test.each([
  ['1,250.5', 2, 'en', 125050],
  ['1.250,5', 2, 'tr', 125050],
  ['1.250', 2, 'tr', 125000],
  ['12.50', 2, 'tr', 1250],
  ['12,50', 2, 'en', 1250],
  ['750,000', 3, 'en', 750000000],
  ['٧٥٠٬٠٠٠', 3, 'ckb', 750000000],
  ['.5', 2, 'en', 50],
])('parses %s with exponent %i in %s', (text, exponent, locale, expected) => {
  expect(parseAmount(text, exponent, locale)).toBe(expected);
});

test.each(['', '.', 'abc', '-5', '1.234', '1,2,3', '1e3', '9'.repeat(20)])(
  'rejects "%s"',
  (text) => {
    expect(parseAmount(text, 2, 'en')).toBeNull();
  },
);

test('parses every formatted amount back to its value', () => {
  const roundTrip = property(
    integer({ min: 0, max: 1e15 }),
    constantFrom(0, 2, 3),
    constantFrom('ar', 'ckb', 'en', 'ka', 'tr'),
    (valueMinor, exponent, locale) => {
      const text = formatAmount({ valueMinor, exponent }, locale);
      expect(parseAmount(text, exponent, locale)).toBe(valueMinor);
    },
  );

  assert(roundTrip, { seed: 1, numRuns: 500 });
});
