import { Skia, type SkImage } from '@shopify/react-native-skia';

import { runWithDisposal } from '@/helpers/disposal';
import type { Size } from '@/helpers/rect';
import { waitForNextFrame } from '@/helpers/waitForNextFrame';
import type { CellSource } from '@/models/cellSource';
import { computeCropRect } from '@/models/crop';
import type { Services } from '@/services/services';

import { createSkiaData } from './createSkiaData';
import { getImageRect, readPixels } from './readPixels';
import { resizeImage } from './resizeImage';

export class UnreadableCutError extends Error {
  constructor(path: string, cause?: unknown) {
    super(`The cut at ${path} is missing or corrupt`, { cause });
    this.name = 'UnreadableCutError';
  }
}

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_IMAGE = 0xd8;
const JPEG_END_OF_IMAGE = 0xd9;
const JPEG_START_OF_SCAN = 0xda;

/** Skia decodes a truncated JPEG without an error, and fills the missing rows with a flat colour. */
const isTruncatedJpeg = (bytes: Uint8Array): boolean => {
  if (bytes[0] !== JPEG_MARKER_PREFIX || bytes[1] !== JPEG_START_OF_IMAGE) {
    return false;
  }
  for (let index = bytes.length - 1; index > 0; index -= 1) {
    if (bytes[index - 1] !== JPEG_MARKER_PREFIX) continue;
    if (bytes[index] === JPEG_END_OF_IMAGE) return false;
    if (bytes[index] === JPEG_START_OF_SCAN) return true;
  }
  return true;
};

/** Phones decode during the first draw, and draw nothing when that fails. Cuts are opaque. */
const isBlank = (image: SkImage): boolean => {
  const [, , , alpha] = readPixels(image, { x: 0, y: 0, width: 1, height: 1 });
  return alpha === 0;
};

const decodeCell = (
  bytes: Uint8Array,
  { path, crop }: CellSource,
  size: Size,
): SkImage =>
  runWithDisposal((track) => {
    if (isTruncatedJpeg(bytes)) throw new UnreadableCutError(path);
    const photo = Skia.Image.MakeImageFromEncoded(track(createSkiaData(bytes)));
    if (!photo) throw new UnreadableCutError(path);
    track(photo);

    const cropRect = computeCropRect(getImageRect(photo), size, crop);
    const cellImage = resizeImage(photo, cropRect, size);
    if (isBlank(cellImage)) {
      cellImage.dispose();
      throw new UnreadableCutError(path);
    }
    return cellImage;
  });

/**
 * Returns the crop of `source` at `size`, as an image that the caller disposes. The full-size photo
 * exists only during one synchronous step, and a frame is painted before that step.
 * Rejects with `UnreadableCutError` when the file is missing or corrupt.
 */
export const loadCellImage = async (
  { files }: Pick<Services, 'files'>,
  source: CellSource,
  size: Size,
): Promise<SkImage> => {
  await waitForNextFrame();
  const bytes = await files.readBytes(source.path).catch((error: unknown) => {
    throw new UnreadableCutError(source.path, error);
  });
  return decodeCell(bytes, source, size);
};
