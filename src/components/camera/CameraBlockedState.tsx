import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useServices } from '@/hooks/useServices';
import { useSessionStore } from '@/stores/session.store';

export type BlockedReason = 'requestable' | 'denied' | 'unavailable' | 'failed';

const ICONS = {
  requestable: 'camera-outline',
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
  const hasSession = useSessionStore(({ session }) => session !== null);

  const remedies: Record<BlockedReason, ButtonProps[]> = {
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
  const alternatives: ButtonProps[] = hasSession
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
      <View className="h-14 flex-row items-center justify-end px-4">
        {!hasSession && (
          <IconButton
            icon="cog-outline"
            label={t('common.settings')}
            onPress={() => router.navigate('/settings')}
          />
        )}
      </View>
      <EmptyState
        illustration={ICONS[reason]}
        title={t(`camera.blocked.${reason}.title`)}
        message={t(`camera.blocked.${reason}.message`)}
        actions={[...remedies[reason], ...alternatives]}
      />
    </Screen>
  );
};
