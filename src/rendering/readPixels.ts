import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';

import type { Rect } from '@/helpers/rect';

export const getImageRect = (image: SkImage): Rect => ({
  x: 0,
  y: 0,
  width: image.width(),
  height: image.height(),
});

/** Returns the pixels of `rect` as unpremultiplied RGBA, whatever the platform's channel order. */
export const readPixels = (
  image: SkImage,
  { x, y, width, height }: Rect = getImageRect(image),
): Uint8Array => {
  const pixels = image.readPixels(x, y, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (!pixels) {
    throw new Error(`Could not read ${width}×${height} pixels at ${x},${y}`);
  }
  return new Uint8Array(pixels.buffer, pixels.byteOffset, pixels.byteLength);
};
