import {
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';

import { runWithDisposal } from '@/helpers/disposal';
import type { Rect, Size } from '@/helpers/rect';
import { computeCropRect, DEFAULT_CROP } from '@/models/crop';
import type { FilterId } from '@/models/filter';

import { clipRoundedRect } from './clipRoundedRect';
import { createFilterPaints, type FilterPaints } from './createFilterPaints';
import { getImageRect } from './readPixels';
import { renderImage } from './renderImage';

/** Keeps the photo's anti-aliased edge inside the bands, down to a scale of 1/16. */
const BAND_OUTSET = 16;

interface PhotoOptions {
  image: SkImage;
  size: Size;
  paints: FilterPaints;
  radius: number;
}

interface Band {
  rect: Rect;
  /** The radius of the photo's corners within this band. */
  radius: number;
}

/** Covers `size` with the centre of `image`. Unlike `drawImageRectOptions`, it honours mipmaps. */
const drawCoveringImage = (
  canvas: SkCanvas,
  { image, size }: PhotoOptions,
  paint: SkPaint | null,
): void => {
  const { x, y, width, height } = computeCropRect(
    getImageRect(image),
    size,
    DEFAULT_CROP,
  );
  canvas.save();
  canvas.scale(size.width / width, size.height / height);
  canvas.drawImageOptions(
    image,
    -x,
    -y,
    FilterMode.Linear,
    MipmapMode.Linear,
    paint,
  );
  canvas.restore();
};

/**
 * On the CPU, Skia copies an unscaled image instead of sampling it, unless the clip has a curve.
 * So the rows between the corners are drawn apart from the rows that hold them.
 */
const splitIntoBands = ({ width, height }: Size, radius: number): Band[] => {
  const createBand = (top: number, bottom: number): Rect => ({
    x: -BAND_OUTSET,
    y: top,
    width: width + 2 * BAND_OUTSET,
    height: bottom - top,
  });
  return [
    { rect: createBand(-BAND_OUTSET, radius), radius },
    { rect: createBand(radius, height - radius), radius: 0 },
    { rect: createBand(height - radius, height + BAND_OUTSET), radius },
  ];
};

/** Draws `image` through the filter at the origin, and crops an image of another aspect ratio. */
export const drawPhoto = (canvas: SkCanvas, options: PhotoOptions): void => {
  const { size, paints, radius } = options;
  const rect = { ...size, x: 0, y: 0 };

  for (const band of splitIntoBands(size, radius)) {
    canvas.save();
    // Without anti-aliasing, each pixel belongs to exactly one band.
    canvas.clipRect(band.rect, ClipOp.Intersect, false);
    clipRoundedRect(canvas, rect, band.radius);
    drawCoveringImage(canvas, options, paints.photoPaint);
    canvas.restore();
  }

  canvas.save();
  clipRoundedRect(canvas, rect, radius);
  if (paints.glowPaint) {
    canvas.saveLayer(paints.glowPaint);
    drawCoveringImage(canvas, options, null);
    canvas.restore();
  }
  for (const paint of paints.overlayPaints) canvas.drawPaint(paint);
  canvas.restore();
};

/** Returns a filtered copy of `image`, which the caller disposes. */
export const renderFilteredImage = (
  image: SkImage,
  filterId: FilterId,
): SkImage =>
  runWithDisposal((track) => {
    const size = getImageRect(image);
    const paints = createFilterPaints(track, filterId, size);
    return renderImage(size, (canvas) =>
      drawPhoto(canvas, { image, size, paints, radius: 0 }),
    );
  });
