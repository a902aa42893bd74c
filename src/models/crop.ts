import { z } from 'zod';

import { clamp } from '@/helpers/clamp';
import { computeContainedRect, type Rect, type Size } from '@/helpers/rect';

export const MAX_CROP_ZOOM = 4;

export const cropSchema = z.object({
  /** 1 keeps as much of the photo as the cell's aspect ratio allows. */
  zoom: z.number().min(1).max(MAX_CROP_ZOOM),
  /** The centre of the crop, as fractions of the photo's width and height. */
  centerX: z.number().min(0).max(1),
  centerY: z.number().min(0).max(1),
});

export type Crop = z.infer<typeof cropSchema>;

export const DEFAULT_CROP: Crop = { zoom: 1, centerX: 0.5, centerY: 0.5 };

/**
 * Returns the region of `photo` that fills `cell`, in the units of `photo`.
 * The viewfinder, thumbnails, Editor, export, GIF and print sheet all crop with this function.
 */
export const computeCropRect = (photo: Size, cell: Size, crop: Crop): Rect => {
  'worklet';
  const largestRect = computeContainedRect(cell, photo);
  const width = largestRect.width / crop.zoom;
  const height = largestRect.height / crop.zoom;
  const x = crop.centerX * photo.width - width / 2;
  const y = crop.centerY * photo.height - height / 2;
  return {
    x: clamp(x, 0, photo.width - width),
    y: clamp(y, 0, photo.height - height),
    width,
    height,
  };
};
