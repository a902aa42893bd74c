import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native';

import { colors } from '@/theme/tokens';

import { AppText } from '../AppText';

/** Blocks the Editor during a save. It has no entry animation, because the export occupies the JS thread. */
export const SavingOverlay = (): ReactElement => {
  const { t } = useTranslation();
  const message = t('editor.save.saving');

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message],
  );

  return (
    <View className="absolute inset-0 items-center justify-center bg-black/60 px-6">
      <View
        accessible
        role="progressbar"
        aria-label={message}
        className="items-center gap-4 rounded-panel bg-control px-8 py-7"
      >
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <AppText weight="bold" className="text-center">
          {message}
        </AppText>
      </View>
    </View>
  );
};
