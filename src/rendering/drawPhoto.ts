import {
  BlendMode,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPaint,
  TileMode,
} from '@shopify/react-native-skia';

import type { Rect, Size } from '@/helpers/rect';
import { computeCropRect, DEFAULT_CROP } from '@/models/crop';
import type { FilterId } from '@/models/filter';

import { createShaderPaint } from './createPaint';
import { runWithDisposal, type Track } from './disposal';
import { FILTER_RECIPES } from './filterRecipes';
import { getImageRect } from './readPixels';
import { renderImage } from './renderImage';
import { createToneShader } from './toneShader';

// Lengths are fractions of the photo's diagonal, so a filter looks the same at every resolution.
const BLUR_SIGMA = 0.009;
const GRAIN_SIZE = 0.004;
const VIGNETTE_RADII = { inner: 0.22, outer: 0.54 };

/** Turns the red channel of the noise into opaque grey. */
// prettier-ignore
const GRAIN_COLOR_MATRIX = [
  1, 0, 0, 0, 0,
  1, 0, 0, 0, 0,
  1, 0, 0, 0, 0,
  0, 0, 0, 0, 1,
];

const getDiagonal = ({ width, height }: Size): number =>
  Math.hypot(width, height);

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
  const paint = createShaderPaint(track, noise);
  const matrix = [...GRAIN_COLOR_MATRIX.slice(0, 19), opacity];
  paint.setColorFilter(track(Skia.ColorFilter.MakeMatrix(matrix)));
  paint.setBlendMode(BlendMode.Overlay);
  return paint;
};

/** Fills `rect` with `image` through the filter. An image of another aspect ratio is cropped. */
export const drawPhoto = (
  canvas: SkCanvas,
  image: SkImage,
  rect: Rect,
  filterId: FilterId,
): void =>
  runWithDisposal((track) => {
    const sourceRect = computeCropRect(getImageRect(image), rect, DEFAULT_CROP);
    if (filterId === 'none') {
      canvas.drawImageRectOptions(
        image,
        sourceRect,
        rect,
        FilterMode.Linear,
        MipmapMode.Linear,
      );
      return;
    }
    const recipe = FILTER_RECIPES[filterId];
    const scale = rect.width / sourceRect.width;
    canvas.save();
    canvas.translate(rect.x, rect.y);
    canvas.scale(scale, scale);
    canvas.translate(-sourceRect.x, -sourceRect.y);
    const photoShader = track(
      image.makeShaderOptions(
        TileMode.Clamp,
        TileMode.Clamp,
        FilterMode.Linear,
        MipmapMode.Linear,
      ),
    );
    const paint = createShaderPaint(
      track,
      createToneShader(photoShader, recipe),
    );
    canvas.drawRect(sourceRect, paint);
    if (recipe.blur) {
      const sigma = BLUR_SIGMA * getDiagonal(sourceRect);
      paint.setImageFilter(
        track(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal)),
      );
      paint.setAlphaf(recipe.blur);
      canvas.drawRect(sourceRect, paint);
    }
    if (recipe.vignette) {
      canvas.drawRect(
        sourceRect,
        createVignettePaint(track, sourceRect, recipe.vignette),
      );
    }
    if (recipe.grain) {
      canvas.drawRect(
        sourceRect,
        createGrainPaint(track, sourceRect, recipe.grain),
      );
    }
    canvas.restore();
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
