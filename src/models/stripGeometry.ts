import type { Rect, Size } from '@/helpers/rect';

import type { Design } from './design';
import { resolveFrame } from './frame';
import { getCutCount, LAYOUTS } from './layout';

/** Leaves room for the perforations of a sprocket frame. */
export const MIN_SPROCKET_MARGIN = 70;

/** Lengths are pixels at 1×. */
export interface StripGeometry extends Size {
  /** The margin as drawn, which can exceed the design's. */
  margin: number;
  /** One rectangle for each cut, in row-major order. */
  cellRects: Rect[];
  /** The area of the caption and watermark, or null when the strip has none. */
  captionRect: Rect | null;
}

export const computeStripGeometry = (design: Design): StripGeometry => {
  const { layoutId, gap, caption } = design;
  const layout = LAYOUTS[layoutId];
  const { columnCount, rowCount, cell } = layout;
  const margin =
    resolveFrame(design).style === 'sprocket'
      ? Math.max(design.margin, MIN_SPROCKET_MARGIN)
      : design.margin;

  const hasCaptionArea =
    caption.mode !== 'none' || design.watermark || layoutId === 'polaroid';
  const captionHeight = hasCaptionArea ? layout.captionHeight : 0;
  const isCaptionOnTop = caption.position === 'top';

  const gridWidth = columnCount * cell.width + (columnCount - 1) * gap;
  const gridHeight = rowCount * cell.height + (rowCount - 1) * gap;
  const gridTop = isCaptionOnTop ? margin + captionHeight : margin;
  const captionTop = isCaptionOnTop ? margin : margin + gridHeight;

  return {
    width: gridWidth + 2 * margin,
    height: gridHeight + captionHeight + 2 * margin,
    margin,
    cellRects: Array.from({ length: getCutCount(layoutId) }, (_, index) => ({
      x: margin + (index % columnCount) * (cell.width + gap),
      y: gridTop + Math.floor(index / columnCount) * (cell.height + gap),
      ...cell,
    })),
    captionRect: hasCaptionArea
      ? { x: margin, y: captionTop, width: gridWidth, height: captionHeight }
      : null,
  };
};
