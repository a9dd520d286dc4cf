import { REGION_CODES } from '@/domain/geo/regions';
import { LANGUAGES } from '@/domain/language';
import { stringsIn } from '@/i18n/resources';
import { FAILURE_KINDS } from '@/services/failure';

/** Returns [dotted key, text] pairs. */
function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

const listEntries = (language) => flattenStrings(stringsIn(language));
const listKeys = (language) => listEntries(language).map(([key]) => key);

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    listEntries(language).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

test('Korean and English have the same keys', () => {
  expect(listKeys('ko').sort()).toEqual(listKeys('en').sort());
});

test('each key has the same placeholders in Korean and English', () => {
  expect(getPlaceholdersByKey('ko')).toEqual(getPlaceholdersByKey('en'));
});

test('no Korean string is left in English, apart from proper names', () => {
  const untranslatedTexts = listEntries('ko')
    .map(([, text]) => text.replace(/{{.*?}}/g, ''))
    .filter((text) => /[a-z]/i.test(text) && !/[가-힣]/.test(text))
    .filter((text) => !['English', 'Google Maps'].includes(text));
  expect(untranslatedTexts).toEqual([]);
});

describe.each(LANGUAGES)('the %s strings', (language) => {
  test('are not blank', () => {
    expect(listEntries(language).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('have both forms of each plural', () => {
    const listBaseKeys = (suffix) =>
      listKeys(language)
        .filter((key) => key.endsWith(suffix))
        .map((key) => key.slice(0, -suffix.length));
    expect(listBaseKeys('_one')).toEqual(listBaseKeys('_other'));
  });

  test.each([
    ['failure kind', FAILURE_KINDS, stringsIn(language).status.failure],
    ['region', REGION_CODES, stringsIn(language).travel.region],
  ])('have a distinct text for each %s', (_description, keys, textsByKey) => {
    const texts = keys.map((key) => textsByKey[key]).filter(Boolean);
    expect(new Set(texts).size).toBe(keys.length);
  });
});
