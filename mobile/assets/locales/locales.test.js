import { readdirSync } from 'node:fs';
import path from 'node:path';
import { GENDERS, REGION_CODES } from '../../../contract/choices';
import { ERROR_STATUS } from '../../../contract/errors';
import { i18n, LANGUAGES } from '../../services/i18n';
import { appSources } from '../../testing/sources';
import { TRANSLATIONS } from '.';

const FEATURES = Object.keys(TRANSLATIONS);
const PLURAL_ENDING = /_(zero|one|other)$/;
const KEY_START = `(?:${FEATURES.join('|')})\\.`;

function flatten(tree, prefix) {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${prefix}.${name}`, value]]
      : flatten(value, `${prefix}.${name}`),
  );
}

/** Maps each key to its text. Plural forms are one key, since Korean has only one of them. */
function textsOf(language) {
  const entries = FEATURES.flatMap((name) => flatten(TRANSLATIONS[name][language], name));
  return new Map(entries.map(([key, text]) => [key.replace(PLURAL_ENDING, ''), text]));
}

function capturesInSource(pattern) {
  return appSources().flatMap(({ text }) => [...text.matchAll(pattern)].map((match) => match[1]));
}

/** A template, such as `common.regions.${code}`, or a whole group stands for all its keys. */
function matcherOf(usedKey) {
  const fixedParts = usedKey.split(/\$\{.*?\}/).map((part) => part.replace(/[.+]/g, '\\$&'));
  return new RegExp(`^${fixedParts.join('.+')}($|\\.)`);
}

const keys = [...textsOf('en').keys()];
const quotedKeys = capturesInSource(new RegExp(`['"](${KEY_START}[^'"\\s]+)['"]`, 'g'));
const templateKeys = capturesInSource(new RegExp(`\`(${KEY_START}[^\`]+)\``, 'g')).filter((key) =>
  key.includes('${'),
);
const translatedKeys = capturesInSource(/\bt\(\s*'([^']+)'/g);

test.each(LANGUAGES)('every %s locale file is registered', (language) => {
  const files = readdirSync(path.join(__dirname, language));
  expect(files.sort()).toEqual(FEATURES.map((name) => `${name}.json`).sort());
});

test('English and Korean have the same keys', () => {
  expect([...textsOf('ko').keys()].sort()).toEqual([...keys].sort());
});

test('a Korean text fills in the same values as its English one', () => {
  const valuesIn = (text) => [...new Set(text?.match(/(?<=\{\{)\w+/g))].sort().join();
  const [english, korean] = [textsOf('en'), textsOf('ko')];
  expect(keys.filter((key) => valuesIn(english.get(key)) !== valuesIn(korean.get(key)))).toEqual(
    [],
  );
});

test.each([0, 1, 2])(
  'a count of %i is told in Korean, though phones lack plural rules',
  (count) => {
    const counted = keys.filter((key) => i18n.exists(`${key}_one`, { lng: 'en' }));
    expect(counted).not.toEqual([]);
    expect(counted.filter((key) => !/[가-힣]/.test(i18n.t(key, { count, lng: 'ko' })))).toEqual([]);
  },
);

test('every key that the code uses exists', () => {
  const missing = [...translatedKeys, ...templateKeys].filter((used) => {
    const matcher = matcherOf(used);
    return !keys.some((key) => matcher.test(key));
  });
  expect(missing).toEqual([]);
});

test('every key is used', () => {
  const matchers = [...quotedKeys, ...templateKeys].map(matcherOf);
  expect(keys.filter((key) => !matchers.some((matcher) => matcher.test(key)))).toEqual([]);
});

test('every error code, region and gender in the contract has a text', () => {
  const needed = [
    ...Object.keys(ERROR_STATUS).map((code) => `common.errors.${code}`),
    ...REGION_CODES.map((code) => `common.regions.${code}`),
    ...GENDERS.map((gender) => `common.genders.${gender}`),
  ];
  expect(needed.filter((key) => !keys.includes(key))).toEqual([]);
});
