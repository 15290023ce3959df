import { formatDecimalString, getNumberSymbols, toLatinDigits } from './numbers';

const CURRENCY_SYMBOLS = { USD: '$', EUR: '€', GBP: '£', TRY: '₺', GEL: '₾' };
const LOCAL_CURRENCY_SYMBOLS = { ar: { IQD: 'د.ع' }, ckb: { IQD: 'د.ع' } };
const SYMBOL_FIRST_LOCALES = ['en', 'tr'];
const NO_BREAK_SPACE = '\u00A0';

/** Formats minor units without a currency. A zero fraction of three or more digits is left out. */
export function formatAmount({ valueMinor, exponent }, locale) {
  const digits = String(Math.abs(valueMinor)).padStart(exponent + 1, '0');
  const whole = (valueMinor < 0 ? '-' : '') + digits.slice(0, digits.length - exponent);
  const fraction = digits.slice(digits.length - exponent);
  const isFractionHidden = exponent > 2 && Number(fraction) === 0;
  return formatDecimalString(isFractionHidden ? whole : `${whole}.${fraction}`, locale);
}

export function formatMoney({ valueMinor, currency, exponent }, locale) {
  const amount = formatAmount({ valueMinor, exponent }, locale);
  const symbol = LOCAL_CURRENCY_SYMBOLS[locale]?.[currency] ?? CURRENCY_SYMBOLS[currency];
  if (!SYMBOL_FIRST_LOCALES.includes(locale)) {
    return amount + NO_BREAK_SPACE + (symbol ?? currency);
  }
  return (symbol ?? currency + NO_BREAK_SPACE) + amount;
}

const POINT_DECIMAL_PATTERN = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;
const COMMA_DECIMAL_PATTERN = /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;

/**
 * Parses a typed amount into minor units, or returns null when `text` is not a non-negative amount
 * with at most `exponent` fraction digits. The keypad's separator follows the phone's region and
 * not the app's language, so the other convention is accepted where the locale's does not fit.
 */
export function parseAmount(text, exponent, locale) {
  const ascii = toLatinDigits(text).replace(/\s/g, '').replace(/[٬،]/g, ',').replace(/٫/g, '.');
  const [localPattern, otherPattern] =
    getNumberSymbols(locale).decimal === ','
      ? [COMMA_DECIMAL_PATTERN, POINT_DECIMAL_PATTERN]
      : [POINT_DECIMAL_PATTERN, COMMA_DECIMAL_PATTERN];
  const match = localPattern.exec(ascii) ?? otherPattern.exec(ascii);
  if (!match || !/\d/.test(ascii)) {
    return null;
  }
  const [, whole, fraction = ''] = match;
  const valueMinor = Number(whole.replace(/\D/g, '') + fraction.padEnd(exponent, '0'));
  return fraction.length <= exponent && Number.isSafeInteger(valueMinor) ? valueMinor : null;
}
