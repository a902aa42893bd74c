import {
  BlendMode,
  Skia,
  type SkPaint,
  TileMode,
} from '@shopify/react-native-skia';

import type { Track } from '@/helpers/disposal';
import type { Size } from '@/helpers/rect';
import type { FilterId } from '@/models/filter';

import { createShaderPaint } from './createPaint';
import { createToneFilter } from './createToneFilter';
import { FILTER_RECIPES } from './filterRecipes';

// Lengths are fractions of the photo's diagonal, so a filter looks the same at every resolution.
const GLOW_SIGMA = 0.011;
const GRAIN_SIZE = 0.0031;
const VIGNETTE_RADII = { inner: 0.22, outer: 0.54 };

/** The paints of one filter, in the order of their application. */
export interface FilterPaints {
  photoPaint: SkPaint;
  /** For a layer that holds a second copy of the photo. */
  glowPaint?: SkPaint;
  overlayPaints: SkPaint[];
}

const getDiagonal = ({ width, height }: Size): number =>
  Math.hypot(width, height);

const createGlowPaint = (
  track: Track,
  size: Size,
  opacity: number,
): SkPaint => {
  const sigma = GLOW_SIGMA * getDiagonal(size);
  const paint = track(Skia.Paint());
  paint.setImageFilter(
    track(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal)),
  );
  // Lighten fills pores and lines and keeps highlights, as a soft-focus lens does.
  paint.setBlendMode(BlendMode.Lighten);
  paint.setAlphaf(opacity);
  return paint;
};

const createVignettePaint = (
  track: Track,
  size: Size,
  opacity: number,
): SkPaint => {
  const { inner, outer } = VIGNETTE_RADII;
  const gradient = Skia.Shader.MakeRadialGradient(
    { x: size.width / 2, y: size.height / 2 },
    outer * getDiagonal(size),
    [Skia.Color('transparent'), Skia.Color('black')],
    [inner / outer, 1],
    TileMode.Clamp,
  );
  const paint = createShaderPaint(track, gradient);
  paint.setAlphaf(opacity);
  return paint;
};

const createGrainPaint = (
  track: Track,
  size: Size,
  opacity: number,
): SkPaint => {
  const frequency = 1 / (GRAIN_SIZE * getDiagonal(size));
  const noise = Skia.Shader.MakeFractalNoise(frequency, frequency, 1, 0, 0, 0);
  // The noise is random in all four channels. This keeps its red channel, as grey.
  // prettier-ignore
  const greyFilter = Skia.ColorFilter.MakeMatrix([
    1, 0, 0, 0, 0,
    1, 0, 0, 0, 0,
    1, 0, 0, 0, 0,
    0, 0, 0, 0, opacity,
  ]);
  const paint = createShaderPaint(track, noise);
  paint.setColorFilter(track(greyFilter));
  paint.setBlendMode(BlendMode.Overlay);
  return paint;
};

/** Returns the paints for photos of `size` at the origin, so that the cells of a strip share them. */
export const createFilterPaints = (
  track: Track,
  filterId: FilterId,
  size: Size,
): FilterPaints => {
  const photoPaint = track(Skia.Paint());
  const overlayPaints: SkPaint[] = [];
  if (filterId === 'none') return { photoPaint, overlayPaints };

  const { glow, vignette, grain, ...tone } = FILTER_RECIPES[filterId];
  photoPaint.setColorFilter(createToneFilter(track, tone));
  const glowPaint = glow ? createGlowPaint(track, size, glow) : undefined;
  if (vignette) overlayPaints.push(createVignettePaint(track, size, vignette));
  if (grain) overlayPaints.push(createGrainPaint(track, size, grain));
  return { photoPaint, glowPaint, overlayPaints };
};
