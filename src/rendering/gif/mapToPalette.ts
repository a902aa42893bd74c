import type { Color } from './buildPalette';
import { createPaletteSearch } from './createPaletteSearch';

const LOOKUP_KEY_BIT_COUNT = 19;
const UNKNOWN_INDEX = -1;

/**
 * Returns the `palette` index of each pixel of `rgba`, whose `byteOffset` must be a multiple of 4.
 *
 * Searching for every pixel takes seconds without a JIT. So colours that share their top 6 bits of
 * red, 7 of green and 6 of blue share one search, whose result a lookup table keeps.
 */
export const mapToPalette = (
  rgba: Uint8Array,
  palette: readonly Color[],
): Uint8Array => {
  const pixelCount = rgba.length / 4;
  // One read a pixel in place of three. Phones are little-endian, so each value is 0xAABBGGRR.
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, pixelCount);
  const findNearestIndex = createPaletteSearch(palette);
  const indexByKey = new Int16Array(2 ** LOOKUP_KEY_BIT_COUNT).fill(
    UNKNOWN_INDEX,
  );
  const indices = new Uint8Array(pixelCount);

  for (let position = 0; position < pixelCount; position++) {
    const pixel = pixels[position] ?? 0;
    const red = pixel & 0xff;
    const green = (pixel >> 8) & 0xff;
    const blue = (pixel >> 16) & 0xff;
    const key = ((red >> 2) << 13) | ((green >> 1) << 6) | (blue >> 2);
    let index = indexByKey[key] ?? UNKNOWN_INDEX;
    if (index === UNKNOWN_INDEX) {
      index = findNearestIndex(red, green, blue);
      indexByKey[key] = index;
    }
    indices[position] = index;
  }
  return indices;
};
