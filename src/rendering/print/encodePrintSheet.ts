import { type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';

import { runWithDisposal } from '@/helpers/disposal';
import { SHEET_SIZE } from '@/models/printSheet';
import {
  computeCutLines,
  CUT_MARK_STYLE,
  type PrintTile,
} from '@/models/printTile';

import { createColorPaint } from '../createPaint';
import { encodeImage } from '../encodeImage';
import { renderImage } from '../renderImage';

export interface RenderedTile extends PrintTile {
  image: SkImage;
}

const drawCutMarks = (canvas: SkCanvas, tiles: readonly PrintTile[]): void =>
  runWithDisposal((track) => {
    const { width, dashLength, lineColor, dashColor } = CUT_MARK_STYLE;
    const linePaint = createColorPaint(track, lineColor);
    const dashPaint = createColorPaint(track, dashColor);
    dashPaint.setPathEffect(
      track(Skia.PathEffect.MakeDash([dashLength, dashLength])),
    );
    for (const paint of [linePaint, dashPaint]) {
      paint.setStrokeWidth(width);
      for (const [start, end] of computeCutLines(tiles)) {
        canvas.drawLine(start.x, start.y, end.x, end.y, paint);
      }
    }
  });

/** Returns the sheet as a JPEG, which every lab accepts, tagged 300 dpi. */
export const encodePrintSheet = (
  tiles: readonly RenderedTile[],
  hasCutMarks: boolean,
): Uint8Array =>
  runWithDisposal((track) => {
    const sheet = renderImage(SHEET_SIZE, (canvas) => {
      for (const { image, rect } of tiles) {
        canvas.drawImage(image, rect.x, rect.y);
      }
      if (hasCutMarks) drawCutMarks(canvas, tiles);
    });
    return encodeImage(track(sheet), 'jpg').bytes;
  });
