import { type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';

import { runWithDisposal } from '@/helpers/disposal';
import type { Size } from '@/helpers/rect';

/**
 * Draws on a transparent surface of `size`, in whole pixels, and returns an image that the caller
 * disposes. The surface is on the CPU, which has no texture size limit and reports a failed
 * allocation. Throws in that case.
 */
export const renderImage = (
  { width, height }: Size,
  draw: (canvas: SkCanvas) => void,
): SkImage =>
  runWithDisposal((track) => {
    const surface = Skia.Surface.Make(width, height);
    if (!surface) {
      throw new Error(`Could not allocate a ${width}×${height} surface`);
    }
    const canvas = track(surface).getCanvas();
    canvas.clear(Skia.Color('transparent'));
    draw(canvas);
    return surface.makeImageSnapshot();
  });
