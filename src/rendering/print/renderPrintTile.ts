import type { SkImage } from '@shopify/react-native-skia';

import { scaleSize } from '@/helpers/scaleSize';
import { getUprightSize, type PrintTile } from '@/models/printTile';
import { computeStripGeometry } from '@/models/stripGeometry';

import { drawStrip } from '../drawStrip';
import type { StripAssets } from '../loadStripAssets';
import { renderImage } from '../renderImage';

/** In the strip's pixels. Keeps the frame's anti-aliased edge outside the image, which must be opaque. */
const OVERDRAW_PX = 8;

/**
 * Draws one tile, and returns an image that the caller disposes.
 * `resolution` is 1 for print, and less for a preview.
 */
export const renderPrintTile = (
  tile: PrintTile,
  assets: StripAssets,
  resolution: number,
): SkImage => {
  const design = tile.strip;
  const geometry = computeStripGeometry(design);
  const uprightSize = getUprightSize(tile);
  const bleedWidth = uprightSize.width / tile.scale + 2 * OVERDRAW_PX;
  const bleedHeight = uprightSize.height / tile.scale + 2 * OVERDRAW_PX;
  const bleedRect = {
    x: (geometry.width - bleedWidth) / 2,
    y: (geometry.height - bleedHeight) / 2,
    width: bleedWidth,
    height: bleedHeight,
  };

  const scale = tile.scale * resolution;
  const imageSize = scaleSize(tile.rect, resolution);
  return renderImage(imageSize, (canvas) => {
    canvas.translate(imageSize.width / 2, imageSize.height / 2);
    if (tile.isRotated) canvas.rotate(-90, 0, 0);
    canvas.scale(scale, scale);
    canvas.translate(-geometry.width / 2, -geometry.height / 2);
    drawStrip(canvas, { design, assets, bleedRect });
  });
};
