import {
  FilterMode,
  type MipmapMode,
  Skia,
  type SkImage,
  type SkPaint,
  type SkShader,
  TileMode,
} from '@shopify/react-native-skia';

import type { Track } from '@/helpers/disposal';
import type { Rect } from '@/helpers/rect';

/** Returns an anti-aliased fill paint. `color` is a CSS colour. */
export const createColorPaint = (track: Track, color: string): SkPaint => {
  const paint = track(Skia.Paint());
  paint.setColor(Skia.Color(color));
  return paint;
};

/** Returns an anti-aliased fill paint, and tracks `shader` with it. */
export const createShaderPaint = (track: Track, shader: SkShader): SkPaint => {
  const paint = track(Skia.Paint());
  paint.setShader(track(shader));
  return paint;
};

interface ImagePaintOptions {
  image: SkImage;
  sourceRect: Rect;
  targetRect: Rect;
  mipmapMode: MipmapMode;
}

/** Maps `sourceRect` of `image` onto `targetRect`. Unlike `drawImageRectOptions`, it honours mipmaps. */
export const createImagePaint = (
  track: Track,
  { image, sourceRect, targetRect, mipmapMode }: ImagePaintOptions,
): SkPaint => {
  const matrix = track(Skia.Matrix())
    .translate(targetRect.x, targetRect.y)
    .scale(
      targetRect.width / sourceRect.width,
      targetRect.height / sourceRect.height,
    )
    .translate(-sourceRect.x, -sourceRect.y);
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    mipmapMode,
    matrix,
  );
  return createShaderPaint(track, shader);
};
