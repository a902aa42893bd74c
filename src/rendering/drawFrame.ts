import { type SkCanvas, Skia, TileMode } from '@shopify/react-native-skia';

import { runWithDisposal } from '@/helpers/disposal';
import type { Rect } from '@/helpers/rect';
import type { Frame } from '@/models/frame';
import {
  computePerforationRects,
  type StripGeometry,
} from '@/models/stripGeometry';

import { createColorPaint, createShaderPaint } from './createPaint';

/** The duotone split crosses the strip's centre and rises to the right by this slope. */
const DUOTONE_SLOPE = 0.24;
const PERFORATION_RADIUS = 7;

/** Fills the clip with a vertical gradient from y = 0 to y = `height`. */
export const drawGradient = (
  canvas: SkCanvas,
  colors: readonly string[],
  height: number,
): void =>
  runWithDisposal((track) => {
    const gradient = Skia.Shader.MakeLinearGradient(
      { x: 0, y: 0 },
      { x: 0, y: height },
      colors.map((color) => Skia.Color(color)),
      null,
      TileMode.Clamp,
    );
    const paint = createShaderPaint(track, gradient);
    // Prevents banding in print.
    paint.setDither(true);
    canvas.drawPaint(paint);
  });

/** Fills the part of `rect` that is below a slanted line through its centre. */
export const drawSlantedHalf = (
  canvas: SkCanvas,
  color: string,
  { x, y, width, height }: Rect,
): void =>
  runWithDisposal((track) => {
    canvas.save();
    canvas.translate(x + width / 2, y + height / 2);
    canvas.skew(0, -DUOTONE_SLOPE);
    canvas.drawRect(
      { x: -width, y: 0, width: 2 * width, height: width + height },
      createColorPaint(track, color),
    );
    canvas.restore();
  });

const drawPerforations = (
  canvas: SkCanvas,
  color: string,
  rects: readonly Rect[],
): void =>
  runWithDisposal((track) => {
    const paint = createColorPaint(track, color);
    for (const rect of rects) {
      canvas.drawRRect(
        { rect, rx: PERFORATION_RADIUS, ry: PERFORATION_RADIUS },
        paint,
      );
    }
  });

/** Fills the clip with `frame`. `bounds` contains the clip, and can extend past the strip. */
export const drawFrame = (
  canvas: SkCanvas,
  { style, colors }: Frame,
  geometry: StripGeometry,
  bounds: Rect,
): void => {
  if (style === 'gradient') {
    drawGradient(canvas, colors, geometry.height);
    return;
  }
  const [firstColor, secondColor] = colors;
  canvas.drawColor(Skia.Color(firstColor));
  if (style === 'duotone') drawSlantedHalf(canvas, secondColor, bounds);
  if (style === 'sprocket') {
    const rects = computePerforationRects(geometry, bounds);
    drawPerforations(canvas, secondColor, rects);
  }
};
