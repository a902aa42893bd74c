import { Image } from 'expo-image';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/helpers/rect';
import { useCommitEdit } from '@/hooks/editor/useCommitEdit';
import { useFilteredPhotoUri } from '@/hooks/editor/useFilteredPhotoUri';
import { useTransformGesture } from '@/hooks/editor/useTransformGesture';
import type { CellSource } from '@/models/cellSource';
import { computeCropRect, type Crop, DEFAULT_CROP } from '@/models/crop';
import type { Design } from '@/models/design';
import { transformCrop } from '@/models/editor/cropTransform';
import { setCrop } from '@/models/editor/edit';
import { computeStripViewport } from '@/models/editor/stickerGeometry';
import { LAYOUTS } from '@/models/layout';

import { AppText } from '../AppText';
import { CropGrid } from './CropGrid';

/** The space under the cell for the hint, in points. */
const HINT_HEIGHT = 28;

interface Props {
  design: Design;
  source: CellSource;
  cellIndex: number;
  size: Size;
}

/** One cell, enlarged, with its whole photo behind it to pan and zoom. */
export const CropCanvas = ({
  design,
  source,
  cellIndex,
  size,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const commitEdit = useCommitEdit();
  const uri = useFilteredPhotoUri(source, design.filterId);
  const { cell } = LAYOUTS[design.layoutId];
  const { x, y, width, height } = computeStripViewport(cell, {
    width: size.width,
    height: size.height - HINT_HEIGHT,
  });
  // Points for each pixel of the photo at zoom 1.
  const baseScale = width / computeCropRect(source, cell, DEFAULT_CROP).width;

  const crop = useSharedValue(source.crop);
  useEffect(() => crop.set(source.crop), [crop, source.crop]);

  const commitCrop = (nextCrop: Crop): void =>
    commitEdit(setCrop(cellIndex, nextCrop));

  const gesture = useTransformGesture({
    testId: 'crop-drag',
    onChange: (change) => {
      'worklet';
      crop.set(
        transformCrop(source, cell, crop.get(), {
          x: change.x / width,
          y: change.y / height,
          zoomFactor: change.scaleFactor,
        }),
      );
    },
    onEnd: () => {
      'worklet';
      scheduleOnRN(commitCrop, crop.get());
    },
  });

  const photoStyle = useAnimatedStyle(() => {
    const { zoom } = crop.get();
    const cropRect = computeCropRect(source, cell, crop.get());
    return {
      transform: [
        { translateX: x - cropRect.x * baseScale * zoom },
        { translateY: y - cropRect.y * baseScale * zoom },
        { scale: zoom },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="absolute inset-0 bg-background">
        <Animated.View
          aria-hidden
          style={[
            {
              position: 'absolute',
              transformOrigin: 'top left',
              pointerEvents: 'none',
            },
            photoStyle,
          ]}
        >
          <Image
            source={uri}
            accessibilityLabel=""
            cachePolicy="memory"
            contentFit="fill"
            // The view is scaled up to four times.
            allowDownscaling={false}
            style={{
              width: source.width * baseScale,
              height: source.height * baseScale,
            }}
          />
        </Animated.View>
        <CropGrid size={size} cellRect={{ x, y, width, height }} />
        <AppText
          size="xs"
          className="absolute inset-x-2 text-center"
          style={{ top: y + height + 8 }}
        >
          {t('editor.cut.hint')}
        </AppText>
      </View>
    </GestureDetector>
  );
};
