import {
  PaintStyle,
  type SkCanvas,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

import { runWithDisposal } from '@/helpers/disposal';
import type { Size } from '@/helpers/rect';
import { type Sticker, STICKER_SIZE_PX } from '@/models/sticker';
import { getGlyph } from '@/models/stickers/catalog';
import { GLYPH_VIEWBOX_SIZE, type GlyphLayer } from '@/models/stickers/glyph';

import { createColorPaint } from './createPaint';

const drawLayer = (
  canvas: SkCanvas,
  { path, color, strokeWidth }: GlyphLayer,
): void =>
  runWithDisposal((track) => {
    const skiaPath = Skia.Path.MakeFromSVGString(path);
    if (!skiaPath) throw new Error(`Invalid SVG path data: ${path}`);
    const paint = createColorPaint(track, color);
    if (strokeWidth !== undefined) {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(strokeWidth);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
    }
    canvas.drawPath(track(skiaPath), paint);
  });

export const drawSticker = (
  canvas: SkCanvas,
  sticker: Sticker,
  stripSize: Size,
): void => {
  const scale = (sticker.scale * STICKER_SIZE_PX) / GLYPH_VIEWBOX_SIZE;
  canvas.save();
  canvas.translate(sticker.x * stripSize.width, sticker.y * stripSize.height);
  canvas.rotate(sticker.rotation, 0, 0);
  canvas.scale(scale, scale);
  canvas.translate(-GLYPH_VIEWBOX_SIZE / 2, -GLYPH_VIEWBOX_SIZE / 2);
  for (const layer of getGlyph(sticker)) drawLayer(canvas, layer);
  canvas.restore();
};
