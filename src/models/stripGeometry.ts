import type { Rect, Size } from '@/helpers/rect';

import type { Design } from './design';
import { resolveFrame } from './frame';
import { getCutCount, LAYOUTS } from './layout';

/** Leaves room for the perforations of a sprocket frame. */
const MIN_SPROCKET_MARGIN = 70;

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

const isLandscape = ({ width, height }: Size): boolean => width > height;

/** The horizontal padding also leaves room for the swashes of the script font. */
const CAPTION_PADDING = { x: 20, y: 12 } as const;

/**
 * Returns the box that the caption and watermark can fill. It is centred between the photos and the
 * strip's edge, unless perforations line that edge.
 */
export const computeCaptionTextRect = (
  design: Design,
  geometry: StripGeometry,
): Rect | null => {
  const { captionRect, margin } = geometry;
  if (!captionRect) return null;
  const isEdgePerforated =
    resolveFrame(design).style === 'sprocket' && isLandscape(geometry);
  const direction = design.caption.position === 'top' ? -1 : 1;
  const offsetY = isEdgePerforated ? 0 : (direction * margin) / 2;
  return {
    x: captionRect.x + CAPTION_PADDING.x,
    y: captionRect.y + CAPTION_PADDING.y + offsetY,
    width: captionRect.width - 2 * CAPTION_PADDING.x,
    height: captionRect.height - 2 * CAPTION_PADDING.y,
  };
};

/** `length` and `pitch` run along the strip's long edge. */
const PERFORATION = { breadth: 28, length: 38, pitch: 72 } as const;

const transposeRect = ({ x, y, width, height }: Rect): Rect => ({
  x: y,
  y: x,
  width: height,
  height: width,
});

const computeVerticalPerforationRects = (
  stripWidth: number,
  margin: number,
  bounds: Rect,
): Rect[] => {
  const { breadth, length } = PERFORATION;
  const count = Math.round(bounds.height / PERFORATION.pitch);
  const pitch = bounds.height / count;
  return [margin / 2, stripWidth - margin / 2].flatMap((centerX) =>
    Array.from({ length: count }, (_, index) => ({
      x: centerX - breadth / 2,
      y: bounds.y + (index + 0.5) * pitch - length / 2,
      width: breadth,
      height: length,
    })),
  );
};

/** Returns the holes of a sprocket frame: in the margin of both long edges, spread over `bounds`. */
export const computePerforationRects = (
  geometry: StripGeometry,
  bounds: Rect,
): Rect[] => {
  const { width, height, margin } = geometry;
  return isLandscape(geometry)
    ? computeVerticalPerforationRects(
        height,
        margin,
        transposeRect(bounds),
      ).map(transposeRect)
    : computeVerticalPerforationRects(width, margin, bounds);
};
