import {
  FilterMode,
  MipmapMode,
  type SkImage,
} from '@shopify/react-native-skia';

import type { Rect, Size } from '@/helpers/rect';

import { runWithDisposal } from '@/helpers/disposal';
import { getImageRect } from './readPixels';
import { renderImage } from './renderImage';

/** Bilinear sampling reads 2×2 pixels, so a larger reduction skips pixels and aliases. */
const MAX_STEP_RATIO = 2;

/** Returns `sourceRect` of `image` resampled to `size`, as a new image that the caller disposes. */
export const resizeImage = (
  image: SkImage,
  sourceRect: Rect,
  size: Size,
): SkImage => {
  const { width, height } = size;
  if (sourceRect.width <= width * MAX_STEP_RATIO) {
    return renderImage(size, (canvas) => {
      canvas.drawImageRectOptions(
        image,
        sourceRect,
        { x: 0, y: 0, width, height },
        FilterMode.Linear,
        MipmapMode.None,
      );
    });
  }
  return runWithDisposal((track) => {
    const intermediateImage = track(
      resizeImage(image, sourceRect, {
        width: width * MAX_STEP_RATIO,
        height: height * MAX_STEP_RATIO,
      }),
    );
    return resizeImage(
      intermediateImage,
      getImageRect(intermediateImage),
      size,
    );
  });
};
