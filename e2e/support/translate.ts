import { i18n } from '@/i18n/i18n';
import type { LanguageCode } from '@/models/language';

export const getTranslator = (language: LanguageCode) =>
  i18n.getFixedT(language);

/** Translates a key to English, the language that the app launches in. */
export const t = getTranslator('en');
