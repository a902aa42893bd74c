import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { CaptureModeButton } from './CaptureModeButton';
import { LibraryButton } from './LibraryButton';
import { ShutterButton } from './ShutterButton';
import { SwitchCameraButton } from './SwitchCameraButton';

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
  const directionClass = isLandscape ? 'flex-col-reverse' : 'flex-row';
  const groupClass = `flex-1 items-center justify-evenly ${directionClass}`;

  return (
    <View
      className={`items-center self-center ${directionClass} ${isLandscape ? 'h-full max-h-[440px] w-[92px]' : 'h-[92px] max-h-none w-full max-w-[440px]'}`}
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
