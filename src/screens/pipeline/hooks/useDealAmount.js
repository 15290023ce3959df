import { useMoney } from '../../../hooks/useMoney';

/** Converts between a deal's value and the `{amount, currency}` of MoneyFields. Blank means zero. */
export function useDealAmount() {
  const { formatAmount, parseAmount } = useMoney();
  return {
    toAmountText: (deal) => (deal.valueMinor > 0 ? formatAmount(deal) : ''),
    /** Null when `amount` is not an amount of `currency`. */
    toValueMinor: ({ amount, currency }) => (amount.trim() ? parseAmount(amount, currency) : 0),
  };
}
