import {
  CatmullRomCubicSampling,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  type SkPaint,
  TileMode,
} from '@shopify/react-native-skia';

import { runWithDisposal, type Track } from '@/helpers/disposal';
import type { Rect, Size } from '@/helpers/rect';
import { scaleSize } from '@/helpers/scaleSize';

import { createShaderPaint } from './createPaint';
import { getImageRect } from './readPixels';
import { renderImage } from './renderImage';

/** Two steps cost about four times as much as one. Above this size, pixels are too small to show the gain. */
const MAX_TWO_STEP_PIXEL_COUNT = 500_000;

/** Maps `sourceRect` of `image` onto `size`. Unlike `drawImageRectOptions`, it honours mipmaps. */
const createReductionPaint = (
  track: Track,
  image: SkImage,
  sourceRect: Rect,
  size: Size,
): SkPaint => {
  const matrix = track(Skia.Matrix())
    .scale(size.width / sourceRect.width, size.height / sourceRect.height)
    .translate(-sourceRect.x, -sourceRect.y);
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.Nearest,
    matrix,
  );
  return createShaderPaint(track, shader);
};

const resampleOnce = (image: SkImage, sourceRect: Rect, size: Size): SkImage =>
  runWithDisposal((track) =>
    renderImage(size, (canvas) => {
      const targetRect = { x: 0, y: 0, width: size.width, height: size.height };
      if (sourceRect.width < size.width) {
        // Catmull-Rom keeps an enlarged photo sharper in print than bilinear sampling.
        const { B, C } = CatmullRomCubicSampling;
        canvas.drawImageRectCubic(image, sourceRect, targetRect, B, C);
      } else {
        canvas.drawPaint(createReductionPaint(track, image, sourceRect, size));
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
