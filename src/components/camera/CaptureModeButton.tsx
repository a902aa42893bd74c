import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updateSettings } from '@/actions/updateSettings';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { useServices } from '@/hooks/useServices';
import { useSettingsStore } from '@/stores/settings.store';
import { showToast } from '@/stores/toast.store';

/** Shows the current mode, and switches to the other. */
export const CaptureModeButton = (): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const mode = useSettingsStore((settings) => settings.captureMode);
  const isAuto = mode === 'auto';
  const color = isAuto ? 'accent' : 'foreground';

  const handlePress = (): void => {
    const captureMode = isAuto ? 'manual' : 'auto';
    void updateSettings(services, { captureMode });
    showToast('info', t(`camera.mode.${captureMode}Hint`));
  };

  return (
    <PressableScale
      accessibilityHint={t(`camera.mode.${mode}Hint`)}
      pressedScale={0.9}
      onPress={handlePress}
      className="size-14 items-center justify-center rounded-full bg-control"
    >
      <Icon
        name={isAuto ? 'timer-play-outline' : 'gesture-tap'}
        size={18}
        color={color}
      />
      <AppText size="xs" color={color} allowFontScaling={false}>
        {t(`camera.mode.${mode}`)}
      </AppText>
    </PressableScale>
  );
};
