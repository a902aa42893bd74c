import { computeContainedRect, type Rect, type Size } from '@/helpers/rect';

import { computeCropRect, DEFAULT_CROP } from '../crop';

/** Long edge over short edge of the photo that the app requests. Assumed until a camera reports its own. */
export const DEFAULT_ASPECT_RATIO = 4 / 3;

/** Lengths are points, and both rectangles are relative to the viewfinder. */
export interface ViewfinderGeometry {
  /** The viewfinder is as wide as its area, but never taller than the camera image. */
  height: number;
  /** The whole camera image. It can overflow the viewfinder. */
  previewRect: Rect;
  /** The part that the cell keeps. It is always fully visible. */
  cropRect: Rect;
}

/** Returns a size with the aspect ratio of the camera's photos, which rotate with the interface. */
export const getPhotoProportions = (
  aspectRatio: number,
  isLandscape: boolean,
): Size =>
  isLandscape
    ? { width: aspectRatio, height: 1 }
    : { width: 1, height: aspectRatio };

/** Scales `photo` to cover `area`, or as far towards that as keeps the crop visible. */
export const computeViewfinderGeometry = (
  area: Size,
  photo: Size,
  cell: Size,
): ViewfinderGeometry => {
  const photoCropRect = computeCropRect(photo, cell, DEFAULT_CROP);
  const coverScale = Math.max(
    area.width / photo.width,
    area.height / photo.height,
  );
  const maxScale = computeContainedRect(cell, area).width / photoCropRect.width;
  const scale = Math.min(coverScale, maxScale);

  const width = photo.width * scale;
  const height = photo.height * scale;
  const viewfinderHeight = Math.min(area.height, height);
  const x = (area.width - width) / 2;
  const y = (viewfinderHeight - height) / 2;
  return {
    height: viewfinderHeight,
    previewRect: { x, y, width, height },
    cropRect: {
      x: x + photoCropRect.x * scale,
      y: y + photoCropRect.y * scale,
      width: photoCropRect.width * scale,
      height: photoCropRect.height * scale,
    },
  };
};
