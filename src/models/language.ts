export const LANGUAGE_CODES = [
  'en',
  'ko',
  'ja',
  'zh',
  'es',
  'pt',
  'fr',
  'de',
  'id',
  'vi',
] as const;

export type LanguageCode = (typeof LANGUAGE_CODES)[number];

/** Each language in its own name. These are never translated. */
export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: 'English',
  ko: '한국어',
  ja: '日本語',
  zh: '简体中文',
  es: 'Español',
  pt: 'Português (Brasil)',
  fr: 'Français',
  de: 'Deutsch',
  id: 'Bahasa Indonesia',
  vi: 'Tiếng Việt',
};

const findLanguageCode = (languageTag: string): LanguageCode | undefined => {
  const [subtag] = languageTag.toLowerCase().split('-');
  // Android before 15 reports Indonesian by its former ISO 639 code.
  const currentSubtag = subtag === 'in' ? 'id' : subtag;
  return LANGUAGE_CODES.find((code) => code === currentSubtag);
};

/** Returns the first supported language among the device's BCP 47 tags, or English. */
export const matchLanguage = (languageTags: readonly string[]): LanguageCode =>
  languageTags.map(findLanguageCode).find(Boolean) ?? 'en';
