import { i18n } from '@/i18n/i18n';

/** Translates a key to English, the language that the app launches in. `t(key, { lng })` selects another. */
export const t = i18n.getFixedT('en');
