import { toLatinDigits } from './numbers';

// Letters that people type for each other. The server's NormalizeText folds the same ones.
const EQUIVALENT_LETTERS = {
  ı: 'i',
  ک: 'ك',
  ی: 'ي',
  ى: 'ي',
  ة: 'ه',
  ە: 'ه',
  ھ: 'ه',
  ٱ: 'ا',
  ڪ: 'ك',
  ێ: 'ي',
  ہ: 'ه',
  ۆ: 'و',
  ڕ: 'ر',
  ڵ: 'ل',
  ڤ: 'ف',
};
const EQUIVALENT_LETTER_PATTERN = new RegExp(`[${Object.keys(EQUIVALENT_LETTERS).join('')}]`, 'g');
// Combining marks, invisible format characters and the Arabic tatweel.
const IGNORED_PATTERN = /[\p{Mn}\p{Cf}\u0640]/gu;

/** Folds case, diacritics, digits and equivalent letters, for comparison only. */
function normalizeSearchText(text) {
  return toLatinDigits(text.normalize('NFKD').toLowerCase())
    .replace(IGNORED_PATTERN, '')
    .replace(EQUIVALENT_LETTER_PATTERN, (letter) => EQUIVALENT_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();
}

/** Whether any of `texts` contains `query`. Null and undefined texts count as empty. */
export function matchesSearch(query, texts) {
  const normalizedQuery = normalizeSearchText(query);
  return texts.some((text) => normalizeSearchText(text ?? '').includes(normalizedQuery));
}
