import {
  CatmullRomCubicSampling,
  FilterMode,
  MipmapMode,
  type SkImage,
} from '@shopify/react-native-skia';

import { runWithDisposal } from '@/helpers/disposal';
import type { Rect, Size } from '@/helpers/rect';
import { scaleSize } from '@/helpers/scaleSize';

import { getImageRect } from './readPixels';
import { renderImage } from './renderImage';

/** Bilinear sampling reads 2×2 pixels, so a larger reduction skips pixels and aliases. */
const MAX_STEP_RATIO = 2;

const resampleOnce = (image: SkImage, sourceRect: Rect, size: Size): SkImage =>
  renderImage(size, (canvas) => {
    const targetRect = { x: 0, y: 0, width: size.width, height: size.height };
    if (sourceRect.width < size.width) {
      // Catmull-Rom keeps an enlarged photo sharper in print than bilinear sampling.
      const { B, C } = CatmullRomCubicSampling;
      canvas.drawImageRectCubic(image, sourceRect, targetRect, B, C);
    } else {
      canvas.drawImageRectOptions(
        image,
        sourceRect,
        targetRect,
        FilterMode.Linear,
        MipmapMode.None,
      );
    }
  });

/** Returns `sourceRect` of `image` resampled to `size`, as a new image that the caller disposes. */
export const resizeImage = (
  image: SkImage,
  sourceRect: Rect,
  size: Size,
): SkImage => {
  const intermediateSize = scaleSize(size, MAX_STEP_RATIO);
  if (sourceRect.width <= intermediateSize.width) {
    return resampleOnce(image, sourceRect, size);
  }
  return runWithDisposal((track) => {
    const intermediateImage = track(
      resizeImage(image, sourceRect, intermediateSize),
    );
    return resampleOnce(
      intermediateImage,
      getImageRect(intermediateImage),
      size,
    );
  });
};
