import {
  CatmullRomCubicSampling,
  MipmapMode,
  type SkImage,
} from '@shopify/react-native-skia';

import { runWithDisposal } from '@/helpers/disposal';
import type { Rect, Size } from '@/helpers/rect';
import { scaleSize } from '@/helpers/scaleSize';

import { createImagePaint } from './createPaint';
import { getImageRect } from './readPixels';
import { renderImage } from './renderImage';

/** Two steps cost about four times as much as one. Above this size, pixels are too small to show the gain. */
const MAX_TWO_STEP_PIXEL_COUNT = 500_000;

const resampleOnce = (image: SkImage, sourceRect: Rect, size: Size): SkImage =>
  runWithDisposal((track) =>
    renderImage(size, (canvas) => {
      const targetRect = { x: 0, y: 0, width: size.width, height: size.height };
      if (sourceRect.width < size.width) {
        // Catmull-Rom keeps an enlarged photo sharper in print than bilinear sampling.
        const { B, C } = CatmullRomCubicSampling;
        canvas.drawImageRectCubic(image, sourceRect, targetRect, B, C);
      } else {
        const mipmapMode = MipmapMode.Nearest;
        canvas.drawPaint(
          createImagePaint(track, {
            image,
            sourceRect,
            targetRect,
            mipmapMode,
          }),
        );
      }
    }),
  );

/**
 * Returns `sourceRect` of `image` resampled to `size`, as a new image that the caller disposes.
 * A reduction that ends with an exact halving is closer to Lanczos than one mipmapped step.
 */
export const resizeImage = (
  image: SkImage,
  sourceRect: Rect,
  size: Size,
): SkImage => {
  const doubleSize = scaleSize(size, 2);
  if (
    sourceRect.width <= doubleSize.width ||
    size.width * size.height > MAX_TWO_STEP_PIXEL_COUNT
  ) {
    return resampleOnce(image, sourceRect, size);
  }
  return runWithDisposal((track) => {
    const doubleImage = track(resampleOnce(image, sourceRect, doubleSize));
    return resampleOnce(doubleImage, getImageRect(doubleImage), size);
  });
};
