import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Rect } from '@/helpers/rect';

import { getAbsoluteStyle } from './getAbsoluteStyle';

interface Props {
  /** Centred in the viewfinder. */
  cropRect: Rect;
  cropRef: Ref<View>;
  /** Makes the surroundings white, to light the face. */
  isScreenTorchOn: boolean;
}

/** Outlines what the cell keeps and dims the rest. */
export const CropMask = ({
  cropRect,
  cropRef,
  isScreenTorchOn,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { x, y, height } = cropRect;
  const shadeClass = `absolute ${isScreenTorchOn ? 'bg-white' : 'bg-black/55'}`;
  return (
    <View className="absolute inset-0 pointer-events-none">
      <View
        className={shadeClass}
        style={{ left: 0, right: 0, top: 0, height: y }}
      />
      <View
        className={shadeClass}
        style={{ left: 0, right: 0, top: y + height, bottom: 0 }}
      />
      <View
        className={shadeClass}
        style={{ left: 0, width: x, top: y, height }}
      />
      <View
        className={shadeClass}
        style={{ right: 0, width: x, top: y, height }}
      />
      <View
        ref={cropRef}
        accessible
        role="img"
        aria-label={t('camera.viewfinder')}
        className="rounded-md border-[1.5px] border-white/90"
        style={getAbsoluteStyle(cropRect)}
      />
    </View>
  );
};
