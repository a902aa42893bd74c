import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { clamp } from '@/helpers/clamp';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { CaptureModeButton } from './CaptureModeButton';
import { LibraryButton } from './LibraryButton';
import { ShutterButton } from './ShutterButton';
import { SwitchCameraButton } from './SwitchCameraButton';

/** In portrait: the bar's share of the screen's height, and its limits in points. */
const BAR_HEIGHT = { fraction: 0.125, min: 92, max: 124 };

interface Props {
  hasSession: boolean;
  /** Shows the camera switch. */
  isAdjustable: boolean;
  onImport: () => void;
  onStop: () => void;
}

/** The shutter between its neighbours: a row in portrait, and a column in landscape. */
export const ShutterBar = ({
  hasSession,
  isAdjustable,
  onImport,
  onStop,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const barHeight = clamp(
    useSafeAreaFrame().height * BAR_HEIGHT.fraction,
    BAR_HEIGHT.min,
    BAR_HEIGHT.max,
  );
  const directionClass = isLandscape ? 'flex-col-reverse' : 'flex-row';
  const groupClass = `flex-1 items-center justify-evenly ${directionClass}`;

  return (
    <View
      className={`items-center self-center ${directionClass} ${isLandscape ? 'h-full max-h-[440px] w-[92px]' : 'h-auto max-h-none w-full max-w-[440px]'}`}
      style={!isLandscape && { height: barHeight }}
    >
      <View className={groupClass}>
        {!hasSession && (
          <>
            <LibraryButton />
            <IconButton
              icon="image-plus-outline"
              label={t('common.importPhotos')}
              onPress={onImport}
            />
          </>
        )}
      </View>
      <ShutterButton onStop={onStop} />
      <View className={groupClass}>
        {!hasSession && <CaptureModeButton />}
        {/* The space is reserved, so that nothing moves when the camera reports that it can switch. */}
        <View className="size-11">
          {isAdjustable && <SwitchCameraButton />}
        </View>
      </View>
    </View>
  );
};
