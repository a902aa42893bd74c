import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useSessionStore } from '@/stores/session.store';

/** Says why no timer runs in a retake or a resumed session. Manual mode needs it only before its first cut. */
export const WaitingHint = (): ReactElement | null => {
  const { t } = useTranslation();
  const isVisible = useSessionStore(
    ({ session }) =>
      session?.phase.type === 'waiting' &&
      (session.captureMode === 'auto' || session.shutterCount === 0),
  );
  if (!isVisible) return null;
  return (
    <View className="mt-1 self-center rounded-panel bg-black/65 px-4 py-2">
      <AppText size="sm" color="white" className="text-center">
        {t('session.waitingHint')}
      </AppText>
    </View>
  );
};
