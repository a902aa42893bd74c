import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/helpers/rect';
import type { ExportOptions } from '@/models/design';

import { addJpegDensity, addPngDensity } from './density';

/** The density of a 1× export and of the print sheet. */
export const BASE_DPI = 300;

/** Skia's scale is 0–100. PNG ignores it. */
export const JPEG_QUALITY = 92;

export interface EncodedImage extends Size {
  bytes: Uint8Array;
}

const ENCODERS = {
  jpg: { skiaFormat: ImageFormat.JPEG, addDensity: addJpegDensity },
  png: { skiaFormat: ImageFormat.PNG, addDensity: addPngDensity },
};

/**
 * Encodes `image` with a density tag, which Skia omits and printers use for the physical size.
 * Blocks the thread. JPEG turns transparent pixels black.
 */
export const encodeImage = (
  image: SkImage,
  format: ExportOptions['format'],
  dpi = BASE_DPI,
): EncodedImage => {
  const { skiaFormat, addDensity } = ENCODERS[format];
  const width = image.width();
  const height = image.height();
  // The native encoder returns null when it runs out of memory.
  const bytes: Uint8Array | null = image.encodeToBytes(
    skiaFormat,
    JPEG_QUALITY,
  );
  if (!bytes) {
    throw new Error(`Could not encode a ${width}×${height} image as ${format}`);
  }
  return { bytes: addDensity(bytes, dpi), width, height };
};
