import { matchesSearch } from './search';

test.each([
  ['İbrahim', 'ibrahim'],
  ['IŞIK', 'ışık'],
  ['أَحمد', 'احمد'],
  ['کریم', 'كريم'],
  ['ნინო', 'ᲜᲘᲜᲝ'],
  ['هێڤی', 'هيفي'],
  ['0750', '٠٧٥٠'],
])('finds %s by %s', (text, query) => {
  expect(matchesSearch(query, [text])).toBe(true);
});

test('does not find an unrelated text', () => {
  expect(matchesSearch('احمد', ['محمد', null])).toBe(false);
});
