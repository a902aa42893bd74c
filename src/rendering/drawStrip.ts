import { type SkCanvas, Skia } from '@shopify/react-native-skia';

import { runWithDisposal } from '@/helpers/disposal';
import type { Rect } from '@/helpers/rect';
import type { Design } from '@/models/design';
import { resolveFrame } from '@/models/frame';
import { LAYOUTS } from '@/models/layout';
import { computeStripGeometry } from '@/models/stripGeometry';

import { clipRoundedRect } from './clipRoundedRect';
import { createFilterPaints } from './createFilterPaints';
import { drawCaption } from './drawCaption';
import { drawFrame } from './drawFrame';
import { drawPhoto } from './drawPhoto';
import { drawSticker } from './drawSticker';
import type { StripAssets } from './loadStripAssets';

/** Translucent grey shows on both light and dark frames. */
const EMPTY_CELL_COLOR = '#80808047';

export interface StripScene {
  design: Design;
  assets: StripAssets;
  /**
   * The frame fills this rectangle with square corners instead of the strip's rounded outline.
   * It is in the strip's coordinates, centred on the strip, and can be larger.
   */
  bleedRect?: Rect;
  /** A sticker to leave out, because the Editor shows it as an overlay. */
  hiddenStickerIndex?: number | null;
}

const drawCells = (
  canvas: SkCanvas,
  { layoutId, filterId, radius }: Design,
  cellRects: readonly Rect[],
  { cellImages }: StripAssets,
): void =>
  runWithDisposal((track) => {
    const size = LAYOUTS[layoutId].cell;
    const paints = createFilterPaints(track, filterId, size);
    cellRects.forEach((cellRect, index) => {
      const image = cellImages[index];
      canvas.save();
      if (image) {
        canvas.translate(cellRect.x, cellRect.y);
        drawPhoto(canvas, { image, size, paints, radius });
      } else {
        clipRoundedRect(canvas, cellRect, radius);
        canvas.drawColor(Skia.Color(EMPTY_CELL_COLOR));
      }
      canvas.restore();
    });
  });

/**
 * Draws a strip with its top-left corner at the origin, in pixels at 1×. The preview, the export,
 * the story image and the print sheet all draw with this function.
 */
export const drawStrip = (
  canvas: SkCanvas,
  { design, assets, bleedRect, hiddenStickerIndex }: StripScene,
): void => {
  const geometry = computeStripGeometry(design);
  const { width, height, cellRects } = geometry;
  const bounds = bleedRect ?? { x: 0, y: 0, width, height };
  const outlineRadius = bleedRect ? 0 : design.radius;

  canvas.save();
  clipRoundedRect(canvas, bounds, outlineRadius);
  drawFrame(canvas, resolveFrame(design), geometry, bounds);
  canvas.restore();

  // The cells have the outline's radius, so they need no clip to stay inside it. Under a rounded
  // clip, Skia samples each cell image instead of copying it.
  drawCells(canvas, design, cellRects, assets);

  canvas.save();
  clipRoundedRect(canvas, bounds, outlineRadius);
  drawCaption(canvas, { design, geometry, fonts: assets.fonts });
  design.stickers.forEach((sticker, index) => {
    if (index !== hiddenStickerIndex) drawSticker(canvas, sticker, geometry);
  });
  canvas.restore();
};
