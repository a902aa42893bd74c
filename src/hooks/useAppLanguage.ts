import { useLayoutEffect } from 'react';

import { i18n } from '@/i18n/i18n';
import { type LanguageCode, matchLanguage } from '@/models/language';
import { useSettingsStore } from '@/stores/settings.store';

import { useServices } from './useServices';

/** Returns the language chosen in Settings, or else the device's. */
export const useAppLanguage = (): LanguageCode => {
  const { system } = useServices();
  const chosenLanguage = useSettingsStore((settings) => settings.language);
  return chosenLanguage ?? matchLanguage(system.getLocales());
};

/** Keeps i18next in the app's language. */
export const useLanguageSync = (): void => {
  const language = useAppLanguage();
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
};
