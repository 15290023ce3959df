import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAmount, formatMoney, parseAmount } from '../format';
import { useCurrencies } from './useSharedData';

/**
 * Money in the current language, with the server's exponents. `formatMoney` and `formatAmount`
 * (no currency sign) take `{valueMinor, currency}`, such as a Deal. Until the currencies have
 * loaded they return an empty string, and `parseAmount(text, currency)` returns null.
 */
export function useMoney() {
  const locale = useTranslation().i18n.language;
  const currencies = useCurrencies();
  return useMemo(() => {
    const exponents = new Map(currencies.map(({ code, exponent }) => [code, exponent]));
    const bindFormatter =
      (formatter) =>
      ({ valueMinor, currency }) =>
        exponents.has(currency)
          ? formatter({ valueMinor, currency, exponent: exponents.get(currency) }, locale)
          : '';
    return {
      formatMoney: bindFormatter(formatMoney),
      formatAmount: bindFormatter(formatAmount),
      parseAmount: (text, currency) =>
        exponents.has(currency) ? parseAmount(text, exponents.get(currency), locale) : null,
    };
  }, [currencies, locale]);
}
