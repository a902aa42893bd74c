import { Skia, type SkPaint, type SkShader } from '@shopify/react-native-skia';

import type { Track } from '@/helpers/disposal';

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
