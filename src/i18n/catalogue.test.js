import fs from 'node:fs';
import path from 'node:path';

import { i18n } from '.';
import { LANGUAGES } from './languages';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const LOCALES = LANGUAGES.map(({ locale }) => locale);
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenStrings(node, prefix) {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** `[namespace:key, text]` for each string of `locale`. */
function getStrings(locale) {
  return Object.entries(i18n.getDataByLanguage(locale)).flatMap(([namespace, node]) =>
    flattenStrings(node, `${namespace}:`),
  );
}

const getPlaceholders = (text) => [...new Set(text.match(/(?<=\{\{)\w+/g))].sort();
const findMatches = (source, pattern) => [...source.matchAll(pattern)].map(([, match]) => match);

const englishStrings = new Map(getStrings('en'));

// A key such as `deal_assigned_to_other` only looks like a plural form.
function toBaseKey(key) {
  const baseKey = key.replace(PLURAL_SUFFIX_PATTERN, '');
  return englishStrings.has(`${baseKey}_one`) ? baseKey : key;
}

const baseKeys = [...new Set([...englishStrings.keys()].map(toBaseKey))];

const sourceFiles = fs
  .readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((name) => name.endsWith('.js') && !name.endsWith('.test.js'))
  .map((name) => ({ name, source: fs.readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8') }));

/** The pattern of the keys that a literal or template such as `roles.${role}` can stand for. */
function toKeyPattern(literal, namespaces) {
  const key = literal
    .replace(/\$\{[^}]*\}/g, '*')
    .replaceAll('.', '\\.')
    .replaceAll('*', '[\\w.-]+');
  return new RegExp(key.includes(':') ? `^${key}$` : `^(${namespaces.join('|')}):${key}$`);
}

const KEY_LITERAL = /['`]([a-z](?:[\w.:]|\$\{[^}]*\})*)['`]/.source;

/** The key patterns of each literal after `prefix`. A file that is handed `t` may use any namespace. */
function findKeyPatterns({ source }, prefix, { isStrict }) {
  const declared = findMatches(source, /useTranslation\('?(\w*)/g).map((name) => name || 'common');
  const namespaces = isStrict && declared.length > 0 ? declared : ['\\w+'];
  return findMatches(source, new RegExp(prefix + KEY_LITERAL, 'g')).map((literal) =>
    toKeyPattern(literal, namespaces),
  );
}

test('every key that the code translates exists', () => {
  const missingKeys = sourceFiles.flatMap((file) =>
    findKeyPatterns(file, '\\bt\\(\\s*', { isStrict: true })
      .filter((pattern) => !baseKeys.some((key) => pattern.test(key)))
      .map((pattern) => `${file.name}: ${pattern.source}`),
  );

  expect(missingKeys).toEqual([]);
});

test('every string is used', () => {
  const patterns = sourceFiles.flatMap((file) => [
    ...findKeyPatterns(file, '\\bt\\(\\s*', { isStrict: true }),
    ...findKeyPatterns(file, '(?<!\\bt\\(\\s*)', { isStrict: false }),
  ]);

  expect(baseKeys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test('the error strings are those of the API contract and the client', () => {
  const schema = fs.readFileSync(path.join(SOURCE_DIRECTORY, 'api', 'schema.d.ts'), 'utf8');
  const serverCodes = findMatches(/\bErrorCode:([^;]+);/.exec(schema)[1], /["'](\w+)["']/g);

  expect(Object.keys(i18n.getResourceBundle('en', 'errors')).sort()).toEqual(
    [...serverCodes, 'network', 'timeout', 'unknown'].sort(),
  );
});

describe.each(LOCALES)('%s', (locale) => {
  test('has every string, with exactly the plural forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = baseKeys.flatMap((key) =>
      englishStrings.has(key) ? key : pluralCategories.map((category) => `${key}_${category}`),
    );

    const actualKeys = getStrings(locale).flatMap(([key, text]) => (text.trim() ? key : []));

    expect(actualKeys.sort()).toEqual(expectedKeys.sort());
  });

  test('keeps the placeholders of the English strings', () => {
    const mismatches = getStrings(locale).filter(([key, text]) => {
      const englishText = englishStrings.get(`${toBaseKey(key)}_other`) ?? englishStrings.get(key);
      // A form for exactly zero, one or two may spell the number out.
      const isOptional = (name) => name === 'count' && /_(zero|one|two)$/.test(key);
      const getRequired = (string) => getPlaceholders(string).filter((name) => !isOptional(name));
      return englishText && String(getRequired(text)) !== String(getRequired(englishText));
    });

    expect(mismatches).toEqual([]);
  });
});

test('Sorani is written without the letters that only Arabic has', () => {
  expect(getStrings('ckb').filter(([, text]) => /[ةيكىثذصضطظأإ]/.test(text))).toEqual([]);
});

test.each(['ar', 'ckb'])('%s has no middle dot, which reads as a zero', (locale) => {
  expect(getStrings(locale).filter(([, text]) => text.includes('·'))).toEqual([]);
});

test.each([
  [2, 'إشعاران جديدان'],
  [3, '٣ إشعارات جديدة'],
  [11, '١١ إشعارًا جديدًا'],
  [1000, '١٬٠٠٠ إشعار جديد'],
])('Arabic chooses the plural form and digits for %i', (count, expected) => {
  expect(i18n.t('notifications.summary', { count, lng: 'ar' })).toBe(expected);
});
