import permissionPrompts from '@assets/permissionPrompts.json';

import { LANGUAGE_CODES, matchLanguage } from '@/models/language';

import { i18n } from './i18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns the strings of a nested dictionary as `[dottedKey, text]` entries. */
const flattenDictionary = (dictionary, keyPrefix = '') =>
  Object.entries(dictionary).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${keyPrefix}${key}`, value]]
      : flattenDictionary(value, `${keyPrefix}${key}.`),
  );

const getEntries = (language) =>
  flattenDictionary(i18n.getResourceBundle(language, 'translation'));

const getKeys = (language) => getEntries(language).map(([key]) => key);

const getSingleFormKeys = (language) =>
  getKeys(language).filter((key) => !PLURAL_SUFFIX.test(key));

const getPluralKeys = (language) =>
  getKeys(language).filter((key) => PLURAL_SUFFIX.test(key));

const getPlaceholders = (text = '') => text.match(/{{.*?}}/g)?.sort() ?? [];

const englishTexts = Object.fromEntries(getEntries('en'));

describe.each(LANGUAGE_CODES)('the %s dictionary', (language) => {
  it('has the same keys as English', () => {
    expect(getSingleFormKeys(language).sort()).toEqual(
      getSingleFormKeys('en').sort(),
    );
  });

  it('has exactly the plural forms that the language needs', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = getPluralKeys('en')
      .filter((key) => key.endsWith('_other'))
      .flatMap((key) =>
        pluralCategories.map((category) =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        ),
      );

    expect(getPluralKeys(language).sort()).toEqual(expectedKeys.sort());
  });

  it('has the same placeholders and formats as English', () => {
    const entries = getEntries(language);
    const expectedPlaceholders = entries.map(([key]) => [
      key,
      getPlaceholders(englishTexts[key.replace(PLURAL_SUFFIX, '_other')]),
    ]);

    expect(entries.map(([key, text]) => [key, getPlaceholders(text)])).toEqual(
      expectedPlaceholders,
    );
  });

  it('has no empty string', () => {
    const emptyEntries = getEntries(language).filter(
      ([, text]) => text.trim() === '',
    );

    expect(emptyEntries).toEqual([]);
  });
});

describe('the iOS permission prompts', () => {
  it('cover every language', () => {
    const promptLanguages = Object.keys(permissionPrompts).map((locale) =>
      matchLanguage([locale]),
    );

    expect(promptLanguages).toEqual(LANGUAGE_CODES);
  });

  it.each(Object.keys(permissionPrompts))(
    'explain both permissions in %s',
    (locale) => {
      expect(permissionPrompts[locale]).toEqual({
        camera: expect.stringContaining('Four Cut'),
        gallery: expect.stringContaining('Four Cut'),
      });
    },
  );
});
