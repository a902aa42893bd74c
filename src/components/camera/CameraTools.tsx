import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { updateSettings } from '@/actions/updateSettings';
import { IconButton } from '@/components/IconButton';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useServices } from '@/hooks/useServices';
import { useCameraStore } from '@/stores/camera.store';
import { useSettingsStore } from '@/stores/settings.store';

import { FlashButton } from './FlashButton';
import { TimerButton } from './TimerButton';
import { TimerSheet } from './TimerSheet';

/** The tools between sessions: a bar in portrait, and a rail in landscape. */
export const CameraTools = (): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const isLandscape = useIsLandscape();
  const mirrorFront = useSettingsStore((settings) => settings.mirrorFront);
  const isFrontCamera = useCameraStore(
    ({ capabilities }) => capabilities?.facing === 'front',
  );
  const [isTimerOpen, setIsTimerOpen] = useState(false);

  const groupClass = isLandscape ? 'flex-col gap-3' : 'flex-row gap-1.5';

  return (
    <View
      className={`flex-1 items-center ${isLandscape ? 'flex-col justify-center gap-3' : 'flex-row justify-between gap-0'}`}
    >
      <View
        className={`${groupClass} ${isLandscape ? 'min-w-0' : 'min-w-[94px]'}`}
      >
        <FlashButton />
        {isFrontCamera && (
          <IconButton
            icon="flip-horizontal"
            label={t('camera.mirror')}
            isChecked={mirrorFront}
            onPress={() =>
              void updateSettings(services, { mirrorFront: !mirrorFront })
            }
          />
        )}
      </View>
      <TimerButton onPress={() => setIsTimerOpen(true)} />
      <View className={groupClass}>
        <IconButton
          icon="lightbulb-outline"
          label={t('common.tips')}
          onPress={() => router.navigate('/tips')}
        />
        <IconButton
          icon="cog-outline"
          label={t('common.settings')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      <TimerSheet isOpen={isTimerOpen} onClose={() => setIsTimerOpen(false)} />
    </View>
  );
};
