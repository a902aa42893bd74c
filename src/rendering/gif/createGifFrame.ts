import type { Size } from '@/helpers/rect';

import { buildPalette } from './buildPalette';
import { mapToPalette } from './mapToPalette';

/** A quantized picture. It does not depend on the delay or the loop, so GIFs can share it. */
export interface GifFrame extends Size {
  /** Red, green and blue of each entry. */
  palette: number[][];
  indices: Uint8Array;
}

export const createGifFrame = (rgba: Uint8Array, size: Size): GifFrame => {
  const palette = buildPalette(rgba);
  return {
    ...size,
    palette: palette.map(({ red, green, blue }) => [red, green, blue]),
    indices: mapToPalette(rgba, palette),
  };
};
