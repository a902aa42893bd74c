import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useCameraStore } from '@/stores/camera.store';
import { colors } from '@/theme/tokens';

/** Covers the viewfinder while the camera has no image. */
export const CameraStatusOverlay = (): ReactElement | null => {
  const { t } = useTranslation();
  const statusType = useCameraStore(({ status }) => status.type);
  if (statusType === 'running') return null;

  const isInterrupted = statusType === 'interrupted';
  return (
    <View
      role="status"
      className="absolute inset-0 items-center justify-center gap-3 bg-background px-12"
    >
      {isInterrupted ? (
        <Icon name="camera-off-outline" size={36} color="muted" />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      )}
      <AppText size="sm" color="muted" className="max-w-72 text-center">
        {isInterrupted ? t('camera.interrupted') : t('camera.starting')}
      </AppText>
    </View>
  );
};
