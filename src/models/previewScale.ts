import { scaleSize } from '@/helpers/scaleSize';

import type { ExportOptions } from './design';
import { type LayoutId, LAYOUTS } from './layout';

/** A larger cell takes much longer at 2× than at 1×, which would delay the preview and each crop. */
const MAX_CELL_PIXEL_COUNT = 2_000_000;

/**
 * Returns the scale of a preview's cell images. At the export's scale, the export reuses them and
 * decodes no cut. It does not depend on the size on screen, so no resize decodes again.
 */
export const choosePreviewScale = (
  layoutId: LayoutId,
  exportScale: ExportOptions['scale'],
): number => {
  const { width, height } = scaleSize(LAYOUTS[layoutId].cell, exportScale);
  return width * height <= MAX_CELL_PIXEL_COUNT ? exportScale : 1;
};
