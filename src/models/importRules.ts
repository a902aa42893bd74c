import type { Size } from '@/helpers/rect';

import { computeCropRect, DEFAULT_CROP } from './crop';
import { getCutCount, LAYOUT_IDS, type LayoutId, LAYOUTS } from './layout';

/** Beyond this enlargement, a photo prints at less than 150 dpi. */
const MAX_SHARP_UPSCALE = 2;

/** Returns the layouts that `photoCount` photos can fill, those with the most cuts first. */
export const getFittingLayoutIds = (photoCount: number): LayoutId[] =>
  LAYOUT_IDS.filter((layoutId) => getCutCount(layoutId) <= photoCount).sort(
    (first, second) => getCutCount(second) - getCutCount(first),
  );

export const isLowResolution = (photo: Size, layoutId: LayoutId): boolean => {
  const { cell } = LAYOUTS[layoutId];
  const cropRect = computeCropRect(photo, cell, DEFAULT_CROP);
  return cell.width / cropRect.width > MAX_SHARP_UPSCALE;
};
