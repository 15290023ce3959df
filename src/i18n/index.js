// Hermes has no Intl.PluralRules, and without it i18next silently drops the Arabic plural forms.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/ckb.js';
import '@formatjs/intl-pluralrules/locale-data/ka.js';
import '@formatjs/intl-pluralrules/locale-data/tr.js';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatNumber } from '../format/numbers';
import { DEFAULT_LOCALE } from './languages';
import * as ar from './locales/ar';
import * as ckb from './locales/ckb';
import * as en from './locales/en';
import * as ka from './locales/ka';
import * as tr from './locales/tr';

/** Gives every interpolated number the digits and separators of the locale. */
const numberFormatter = {
  type: 'formatter',
  init() {},
  format: (value, _format, locale) =>
    typeof value === 'number' ? formatNumber(value, locale) : value,
};

export const i18n = createInstance();

i18n
  .use(numberFormatter)
  .use(initReactI18next)
  .init({
    resources: { ar, ckb, en, ka, tr },
    lng: DEFAULT_LOCALE,
    fallbackLng: DEFAULT_LOCALE,
    ns: Object.keys(en),
    defaultNS: 'common',
    initAsync: false,
    interpolation: { alwaysFormat: true, escapeValue: false },
  });
