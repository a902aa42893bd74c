import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';

/** Returns the app's language, with the device's region when the device also uses that language. */
export const useDateLocale = (): string => {
  const { system } = useServices();
  const { language } = useTranslation().i18n;
  return useMemo(
    () =>
      system.getLocales().find((tag) => tag.startsWith(`${language}-`)) ??
      language,
    [system, language],
  );
};
