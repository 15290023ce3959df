import { detectDirection, getInitials, joinParts } from './text';

test.each([
  ['نرخی iPhone 15 چەندە؟', 'rtl'],
  ['Call +964 750 123 4567', 'ltr'],
  ['+964 750 123 4567', 'ltr'],
  ['👍 ١٥ شكرًا', 'rtl'],
])('"%s" reads %s', (text, expected) => {
  expect(detectDirection(text)).toBe(expected);
});

test.each([
  ['daniel van Morris', 'DV'],
  ['هێڤی ئازاد', 'ه'],
  ['ნინო ბერიძე', 'ნ'],
  ['🌸 Elif', 'E'],
  ['+9647501234567', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('joins parts without a middle dot beside Arabic-Indic digits', () => {
  expect([joinParts(['a', '', 'b'], 'en'), joinParts(['٧', '٢'], 'ar')]).toEqual(['a · b', '٧، ٢']);
});
