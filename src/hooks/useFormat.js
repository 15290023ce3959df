import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import * as format from '../format';

function bindFormatters(locale, t) {
  return {
    locale,
    localizeDigits: (text) => format.localizeDigits(text, locale),
    formatNumber: (value, options) => format.formatNumber(value, locale, options),
    formatCount: (count) => format.formatCount(count, locale),
    formatPercent: (ratio) => format.formatPercent(ratio, locale),
    formatTime: (value) => format.formatTime(value, locale),
    formatDate: (value) => format.formatDate(value, locale),
    formatDay: (value) => format.formatDay(value, { locale, t }),
    formatDateTime: (value) =>
      format.joinParts(
        [format.formatDay(value, { locale, t }), format.formatTime(value, locale)],
        locale,
      ),
    formatWeekday: (weekday) => format.formatWeekday(weekday, locale),
    formatRelativeTime: (value, now) => format.formatRelativeTime(value, { locale, t }, now),
    formatDuration: (seconds) => format.formatDuration(seconds, t),
    formatTimer: (seconds) => format.formatTimer(seconds, locale),
    joinParts: (parts) => format.joinParts(parts, locale),
  };
}

/** The formatters of src/format, bound to the current language. Money is in useMoney. */
export function useFormat() {
  const { t, i18n } = useTranslation();
  return useMemo(() => bindFormatters(i18n.language, t), [i18n.language, t]);
}
