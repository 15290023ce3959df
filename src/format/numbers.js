// Hermes lacks parts of Intl.NumberFormat, and engines disagree on `ar`, `ckb` and `ka`.
const ARABIC_SYMBOLS = { digits: '٠١٢٣٤٥٦٧٨٩', group: '٬', decimal: '٫', percent: '#٪' };
const SYMBOLS = {
  ar: ARABIC_SYMBOLS,
  ckb: ARABIC_SYMBOLS,
  en: { group: ',', decimal: '.', percent: '#%' },
  ka: { group: '\u00A0', decimal: ',', percent: '#%' },
  tr: { group: '.', decimal: ',', percent: '%#' },
};

export function getNumberSymbols(locale) {
  return SYMBOLS[locale];
}

export function localizeDigits(text, locale) {
  const { digits } = SYMBOLS[locale];
  return digits ? String(text).replace(/\d/g, (digit) => digits[digit]) : String(text);
}

/** Replaces Arabic-Indic (U+0660) and Persian (U+06F0) digits with ASCII digits. */
export function toLatinDigits(text) {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16);
}

/** Formats a string of ASCII digits such as `-1234.50` with the locale's digits and separators. */
export function formatDecimalString(decimalString, locale) {
  const { group, decimal } = SYMBOLS[locale];
  const [whole, fraction] = decimalString.split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group);
  return localizeDigits(fraction ? grouped + decimal + fraction : grouped, locale);
}

export function formatNumber(value, locale, { maxFractionDigits = 2 } = {}) {
  return formatDecimalString(String(Number(value.toFixed(maxFractionDigits))), locale);
}

const MAX_EXACT_COUNT = 99;

/** A count in a badge: `7` or `99+`. */
export function formatCount(count, locale) {
  return localizeDigits(count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : count, locale);
}

/** @param {number} ratio 0.6 formats as 60%. */
export function formatPercent(ratio, locale) {
  return SYMBOLS[locale].percent.replace('#', formatNumber(Math.round(ratio * 100), locale));
}
