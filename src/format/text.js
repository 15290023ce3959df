import { getNumberSymbols } from './numbers';

const ARABIC_PATTERN = /[\u0600-\u06FF\u0750-\u077F\uFB50-\uFDFF\uFE70-\uFEFC]/;
const GEORGIAN_PATTERN = /[\u10A0-\u10FF\u1C90-\u1CBF]/;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LETTER_PATTERN = /\p{L}/u;

// Android takes a line's direction from its first strong character, which these marks are.
export const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' };

/** The script whose font must draw `text`. The Arabic and Georgian fonts also hold Latin letters. */
export function detectScript(text) {
  if (ARABIC_PATTERN.test(text)) {
    return 'arabic';
  }
  return GEORGIAN_PATTERN.test(text) ? 'georgian' : 'latin';
}

/** The direction of the first letter, or `fallback` for a text such as a phone number. */
export function detectDirection(text, fallback = 'ltr') {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0];
  if (!firstLetter) {
    return fallback;
  }
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}

/** Two initials for a Latin name; one otherwise, since Arabic letters would join into a word. */
export function getInitials(name) {
  const letters = name.split(/\s+/).flatMap((word) => LETTER_PATTERN.exec(word) ?? []);
  const initials = letters.slice(0, 2).join('');
  return detectScript(initials) === 'latin' ? initials.toUpperCase() : letters[0];
}

/** Joins the non-empty `parts` of a line. Beside Arabic-Indic digits a middle dot reads as zero. */
export function joinParts(parts, locale) {
  return parts.filter(Boolean).join(getNumberSymbols(locale).digits ? '، ' : ' · ');
}

/** Keeps a phone number or an address left to right inside a right-to-left sentence. */
export function isolateLeftToRight(text) {
  return `\u2066${text}\u2069`;
}

export const hasText = (text) => Boolean(text?.trim());

export function getFirstName(displayName) {
  return displayName?.split(' ')[0];
}
