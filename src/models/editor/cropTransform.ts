import { clamp } from '@/helpers/clamp';
import type { Size } from '@/helpers/rect';

import { computeCropRect, type Crop, MAX_CROP_ZOOM } from '../crop';

/** A movement of the photo behind its cell. */
export interface CropDelta {
  /** Fractions of the cell's width and height. Positive values move the photo right and down. */
  x?: number;
  y?: number;
  zoomFactor?: number;
}

/** Returns `crop` after `delta`. Its centre stops where the cell reaches an edge of `photo`. */
export const transformCrop = (
  photo: Size,
  cell: Size,
  crop: Crop,
  { x = 0, y = 0, zoomFactor = 1 }: CropDelta,
): Crop => {
  'worklet';
  const zoom = clamp(crop.zoom * zoomFactor, 1, MAX_CROP_ZOOM);
  // The stored centre can differ from the visible one after a change of layout.
  const start = computeCropRect(photo, cell, crop);
  const end = computeCropRect(photo, cell, {
    zoom,
    centerX: (start.x + start.width * (0.5 - x)) / photo.width,
    centerY: (start.y + start.height * (0.5 - y)) / photo.height,
  });
  return {
    zoom,
    centerX: (end.x + end.width / 2) / photo.width,
    centerY: (end.y + end.height / 2) / photo.height,
  };
};
