import { computeContainedRect, type Rect, type Size } from '@/helpers/rect';

import { computeCropRect, DEFAULT_CROP } from './crop';

/** Both rectangles are in points, relative to the viewfinder. */
export interface ViewfinderGeometry {
  /** The whole camera image. It can overflow the viewfinder. */
  previewRect: Rect;
  /** The part that the cell keeps. It is always fully visible. */
  cropRect: Rect;
}

/** Returns a size with the aspect ratio of the camera's photos, which rotate with the interface. */
export const getPhotoProportions = (
  aspectRatio: number,
  isSideways: boolean,
): Size =>
  isSideways
    ? { width: aspectRatio, height: 1 }
    : { width: 1, height: aspectRatio };

/** Scales `photo` to cover `viewfinder`, or as far towards that as keeps the crop visible. */
export const computeViewfinderGeometry = (
  viewfinder: Size,
  photo: Size,
  cell: Size,
): ViewfinderGeometry => {
  const photoCropRect = computeCropRect(photo, cell, DEFAULT_CROP);
  const coverScale = Math.max(
    viewfinder.width / photo.width,
    viewfinder.height / photo.height,
  );
  const maxScale =
    computeContainedRect(cell, viewfinder).width / photoCropRect.width;
  const scale = Math.min(coverScale, maxScale);

  const width = photo.width * scale;
  const height = photo.height * scale;
  const x = (viewfinder.width - width) / 2;
  const y = (viewfinder.height - height) / 2;
  return {
    previewRect: { x, y, width, height },
    cropRect: {
      x: x + photoCropRect.x * scale,
      y: y + photoCropRect.y * scale,
      width: photoCropRect.width * scale,
      height: photoCropRect.height * scale,
    },
  };
};
