import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateSettings } from '@/actions/updateSettings';
import { IconButton } from '@/components/IconButton';
import { useLighting } from '@/hooks/camera/useLighting';
import { useServices } from '@/hooks/useServices';
import { getFlashModes, getNextFlashMode } from '@/models/camera/lighting';
import { useCameraStore } from '@/stores/camera.store';
import { showToast } from '@/stores/toast.store';

const ICONS = {
  off: 'flash-off',
  on: 'flash',
  auto: 'flash-auto',
  torch: 'flashlight',
} as const;

/** Cycles through the flash modes that the camera can follow. */
export const FlashButton = (): ReactElement | null => {
  const { t } = useTranslation();
  const services = useServices();
  const capabilities = useCameraStore((state) => state.capabilities);
  const { mode } = useLighting();
  if (!capabilities || getFlashModes(capabilities).length === 1) return null;

  const handlePress = (): void => {
    const flash = getNextFlashMode(mode, capabilities);
    void updateSettings(services, { flash });
    showToast('info', t(`camera.flash.${flash}`));
  };

  return (
    <IconButton
      icon={ICONS[mode]}
      label={t('camera.flash.label')}
      valueText={t(`camera.flash.${mode}`)}
      color={mode === 'off' ? 'foreground' : 'accent'}
      onPress={handlePress}
    />
  );
};
