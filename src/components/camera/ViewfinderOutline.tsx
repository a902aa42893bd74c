import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Rect, Size } from '@/helpers/rect';

import { CropMask } from '../CropMask';
import { getRectStyle } from '../getRectStyle';

interface Props {
  /** The size of the viewfinder. */
  size: Size;
  cropRect: Rect;
  cropRef: Ref<View>;
  /** Makes the surroundings white, to light the face. */
  isScreenTorchOn: boolean;
}

/** Outlines what the cell keeps and dims the rest. */
export const ViewfinderOutline = ({
  size,
  cropRect,
  cropRef,
  isScreenTorchOn,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View className="absolute inset-0 pointer-events-none">
      <CropMask
        size={size}
        cropRect={cropRect}
        color={isScreenTorchOn ? 'white' : 'black'}
        opacity={isScreenTorchOn ? 1 : 0.55}
      />
      <View
        ref={cropRef}
        accessible
        role="img"
        aria-label={t('camera.viewfinder')}
        className="rounded-md border-[1.5px] border-white/90"
        style={getRectStyle(cropRect)}
      />
    </View>
  );
};
