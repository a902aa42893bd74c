import {
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkPicture,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

import { runWithDisposal } from '@/helpers/disposal';
import type { Size } from '@/helpers/rect';
import { type Sticker, STICKER_SIZE_PX } from '@/models/sticker';
import { getGlyph } from '@/models/stickers/catalog';
import { type Glyph, GLYPH_VIEWBOX_SIZE } from '@/models/stickers/glyph';

import { recordPicture } from './recordPicture';

const GLYPH_SIZE = { width: GLYPH_VIEWBOX_SIZE, height: GLYPH_VIEWBOX_SIZE };

const drawGlyph = (canvas: SkCanvas, glyph: Glyph): void =>
  runWithDisposal((track) => {
    const paint = track(Skia.Paint());
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    for (const { path, color, strokeWidth } of glyph) {
      const skiaPath = Skia.Path.MakeFromSVGString(path);
      if (!skiaPath) throw new Error(`Invalid SVG path data: ${path}`);
      paint.setColor(Skia.Color(color));
      paint.setStyle(strokeWidth ? PaintStyle.Stroke : PaintStyle.Fill);
      paint.setStrokeWidth(strokeWidth ?? 0);
      canvas.drawPath(track(skiaPath), paint);
    }
  });

/** Holds at most one small picture for each glyph of the catalog, for the life of the process. */
const glyphPictures = new Map<string, SkPicture>();

/** The preview redraws every sticker on each slider step, so a glyph's paths are parsed only once. */
const getGlyphPicture = (sticker: Sticker): SkPicture => {
  const key = `${sticker.setId}/${sticker.glyphId}`;
  const picture =
    glyphPictures.get(key) ??
    recordPicture(GLYPH_SIZE, (canvas) => drawGlyph(canvas, getGlyph(sticker)));
  glyphPictures.set(key, picture);
  return picture;
};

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
  canvas.drawPicture(getGlyphPicture(sticker));
  canvas.restore();
};
