import {
  BlendMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPaint,
  TileMode,
} from '@shopify/react-native-skia';

import { runWithDisposal, type Track } from '@/helpers/disposal';
import type { Rect, Size } from '@/helpers/rect';
import { computeCropRect, DEFAULT_CROP } from '@/models/crop';
import type { FilterId } from '@/models/filter';

import { createImagePaint, createShaderPaint } from './createPaint';
import { createToneFilter } from './createToneFilter';
import { FILTER_RECIPES } from './filterRecipes';
import { getImageRect } from './readPixels';
import { renderImage } from './renderImage';

// Lengths are fractions of the photo's diagonal, so a filter looks the same at every resolution.
const GLOW_SIGMA = 0.011;
const GRAIN_SIZE = 0.0031;
const VIGNETTE_RADII = { inner: 0.22, outer: 0.54 };

const getDiagonal = ({ width, height }: Size): number =>
  Math.hypot(width, height);

const createPhotoPaint = (track: Track, image: SkImage, rect: Rect): SkPaint =>
  createImagePaint(track, {
    image,
    sourceRect: computeCropRect(getImageRect(image), rect, DEFAULT_CROP),
    targetRect: rect,
    mipmapMode: MipmapMode.Linear,
  });

const createGlowPaint = (
  track: Track,
  image: SkImage,
  rect: Rect,
  opacity: number,
): SkPaint => {
  const sigma = GLOW_SIGMA * getDiagonal(rect);
  const paint = createPhotoPaint(track, image, rect);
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
  rect: Rect,
  opacity: number,
): SkPaint => {
  const { inner, outer } = VIGNETTE_RADII;
  const gradient = Skia.Shader.MakeRadialGradient(
    { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 },
    outer * getDiagonal(rect),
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
  rect: Rect,
  opacity: number,
): SkPaint => {
  const frequency = 1 / (GRAIN_SIZE * getDiagonal(rect));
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

/**
 * Fills `rect` with `image` through the filter, and crops an image of another aspect ratio.
 * The caller clips to `rect`, because the glow spreads past it.
 */
export const drawPhoto = (
  canvas: SkCanvas,
  image: SkImage,
  rect: Rect,
  filterId: FilterId,
): void =>
  runWithDisposal((track) => {
    const photoPaint = createPhotoPaint(track, image, rect);
    const paints = [photoPaint];
    if (filterId !== 'none') {
      const { glow, vignette, grain, ...tone } = FILTER_RECIPES[filterId];
      photoPaint.setColorFilter(createToneFilter(track, tone));
      if (glow) paints.push(createGlowPaint(track, image, rect, glow));
      if (vignette) paints.push(createVignettePaint(track, rect, vignette));
      if (grain) paints.push(createGrainPaint(track, rect, grain));
    }
    for (const paint of paints) canvas.drawRect(rect, paint);
  });

/** Returns a filtered copy of `image`, which the caller disposes. */
export const renderFilteredImage = (
  image: SkImage,
  filterId: FilterId,
): SkImage => {
  const rect = getImageRect(image);
  return renderImage(rect, (canvas) =>
    drawPhoto(canvas, image, rect, filterId),
  );
};
