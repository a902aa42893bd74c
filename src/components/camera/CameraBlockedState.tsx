import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useServices } from '@/hooks/useServices';
import { useSessionStore } from '@/stores/session.store';

import { WelcomeIllustration } from './WelcomeIllustration';

export type BlockedReason = 'requestable' | 'denied' | 'unavailable' | 'failed';

const ILLUSTRATIONS = {
  requestable: <WelcomeIllustration />,
  denied: 'camera-off-outline',
  unavailable: 'camera-off-outline',
  failed: 'alert-circle-outline',
} as const;

interface Props {
  reason: BlockedReason;
  onRequestPermission: () => void;
  onRetry: () => void;
  onImport: () => void;
  onCancel: () => void;
}

/** Explains why there is no viewfinder, and offers what works without one. */
export const CameraBlockedState = ({
  reason,
  onRequestPermission,
  onRetry,
  onImport,
  onCancel,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { system } = useServices();
  const isLandscape = useIsLandscape();
  const hasSession = useSessionStore(({ session }) => session !== null);

  const recoveryActions: Record<BlockedReason, ButtonProps[]> = {
    requestable: [
      { label: t('camera.blocked.continue'), onPress: onRequestPermission },
    ],
    denied: [
      {
        label: t('common.openSettings'),
        onPress: () => void system.openAppSettings(),
      },
    ],
    unavailable: [],
    failed: [{ label: t('common.retry'), onPress: onRetry }],
  };
  const fallbackActions: ButtonProps[] = hasSession
    ? [{ label: t('common.cancel'), variant: 'secondary', onPress: onCancel }]
    : [
        { label: t('common.importPhotos'), onPress: onImport },
        {
          label: t('common.goToLibrary'),
          onPress: () => router.navigate('/library'),
        },
      ];

  return (
    <Screen>
      {/* In landscape it overlaps the explanation's margin, which leaves the buttons their height. */}
      <View
        className={`z-10 h-14 justify-center self-end px-4 ${isLandscape ? '-mb-14' : 'mb-0'}`}
      >
        {!hasSession && (
          <IconButton
            icon="cog-outline"
            label={t('common.settings')}
            onPress={() => router.navigate('/settings')}
          />
        )}
      </View>
      <EmptyState
        illustration={ILLUSTRATIONS[reason]}
        title={t(`camera.blocked.${reason}.title`)}
        message={t(`camera.blocked.${reason}.message`)}
        actions={[...recoveryActions[reason], ...fallbackActions]}
      />
    </Screen>
  );
};
