import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateSettings } from '@/actions/updateSettings';
import { IconButton } from '@/components/IconButton';
import { useServices } from '@/hooks/useServices';
import { setExposure, setZoom, useCameraStore } from '@/stores/camera.store';
import { useSettingsStore } from '@/stores/settings.store';

export const SwitchCameraButton = (): ReactElement | null => {
  const { t } = useTranslation();
  const services = useServices();
  const facing = useSettingsStore((settings) => settings.cameraFacing);
  const canSwitch = useCameraStore(
    ({ capabilities }) => capabilities?.canSwitchFacing,
  );
  if (!canSwitch) return null;

  const handlePress = (): void => {
    // The other camera has its own ranges.
    setZoom(1);
    setExposure(0);
    void updateSettings(services, {
      cameraFacing: facing === 'front' ? 'back' : 'front',
    });
  };

  return (
    <IconButton
      icon="camera-flip-outline"
      label={t('camera.switchCamera')}
      onPress={handlePress}
    />
  );
};
