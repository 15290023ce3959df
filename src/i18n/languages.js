import { hasText } from '../format/text';

export const DEFAULT_LOCALE = 'en';

/** Each language is named in itself, so that a user can find it from any other. */
export const LANGUAGES = [
  { locale: 'ar', name: 'العربية', direction: 'rtl' },
  { locale: 'ckb', name: 'کوردی', direction: 'rtl' },
  { locale: 'tr', name: 'Türkçe', direction: 'ltr' },
  { locale: 'ka', name: 'ქართული', direction: 'ltr' },
  { locale: 'en', name: 'English', direction: 'ltr' },
];

export function getLanguage(locale) {
  return LANGUAGES.find((language) => language.locale === locale);
}

/** The first supported locale among BCP 47 `languageTags`. */
export function matchLocale(languageTags) {
  return languageTags.map((tag) => tag.split('-')[0]).find(getLanguage) ?? DEFAULT_LOCALE;
}

/** `preferredLocale`, unless only other languages have a text. */
export function chooseTextLocale(texts, preferredLocale) {
  return (
    [preferredLocale, ...Object.keys(texts)].find((locale) => hasText(texts[locale])) ??
    preferredLocale
  );
}
