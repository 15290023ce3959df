import { getPlatformType } from '../shared/channelTypes';

/** @typedef {import('../../api/schema').components['schemas']['Report']} Report */

export function sumField(rows, field) {
  return rows.reduce((total, row) => total + row[field], 0);
}

/** The total of the rows in `currency`, as Money. */
export function sumMoney(rows, currency) {
  return { currency, valueMinor: sumField(filterByCurrency(rows, currency), 'valueMinor') };
}

export function filterByCurrency(rows, currency) {
  return rows.filter((row) => row.currency === currency);
}

export function getRatio(part, total) {
  return total > 0 ? part / total : 0;
}

/** The relative change from `previous` to `current`, or null when they cannot be compared. */
export function getChangeRatio(current, previous) {
  return current === null || !previous ? null : (current - previous) / previous;
}

/** One row for each platform, largest first, with the sum of each of `fields` and their `total`. */
export function groupByPlatform(rows, fields) {
  const getPlatform = ({ channelType }) => getPlatformType(channelType);
  return [...new Set(rows.map(getPlatform))]
    .map((channelType) => {
      const members = rows.filter((row) => getPlatform(row) === channelType);
      const sums = fields.map((field) => [field, sumField(members, field)]);
      const total = sums.reduce((sum, [, value]) => sum + value, 0);
      return { channelType, total, ...Object.fromEntries(sums) };
    })
    .sort((first, second) => second.total - first.total);
}

/**
 * The currencies with revenue in `report`, `defaultCurrency` first. Without any revenue, the
 * result is `defaultCurrency` alone.
 *
 * @param {Report} report
 */
export function listCurrencies({ revenueByChannel, campaigns }, defaultCurrency) {
  const amounts = [...revenueByChannel, ...campaigns.flatMap(({ revenue }) => revenue)];
  const codes = new Set(amounts.map(({ currency }) => currency));
  const hasDefault = codes.delete(defaultCurrency) || codes.size === 0;
  return [...(hasDefault ? [defaultCurrency] : []), ...[...codes].sort()];
}
