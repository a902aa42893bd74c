import {
  BlendMode,
  type SkColorFilter,
  Skia,
} from '@shopify/react-native-skia';

import type { Track } from '@/helpers/disposal';

import type { FilterRecipe, Rgb } from './filterRecipes';

/** Red weighs more than in Rec. 709, which keeps dark skin from turning muddy in greyscale. */
const LUMA_WEIGHTS: Rgb = [0.36, 0.54, 0.1];

const BLACK: Rgb = [0, 0, 0];
const WHITE: Rgb = [1, 1, 1];

const createSaturationFilter = (saturation: number): SkColorFilter => {
  const [red, green, blue] = LUMA_WEIGHTS;
  const rest = 1 - saturation;
  // prettier-ignore
  return Skia.ColorFilter.MakeMatrix([
    red * rest + saturation, green * rest, blue * rest, 0, 0,
    red * rest, green * rest + saturation, blue * rest, 0, 0,
    red * rest, green * rest, blue * rest + saturation, 0, 0,
    0, 0, 0, 1, 0,
  ]);
};

/** Maps black to `black` and white to `white`, linearly in between. */
const createLevelsFilter = (black: Rgb, white: Rgb): SkColorFilter =>
  // prettier-ignore
  Skia.ColorFilter.MakeMatrix([
    white[0] - black[0], 0, 0, 0, black[0],
    0, white[1] - black[1], 0, 0, black[1],
    0, 0, white[2] - black[2], 0, black[2],
    0, 0, 0, 1, 0,
  ]);

const createInvertFilter = (): SkColorFilter =>
  createLevelsFilter(WHITE, BLACK);

/** Soft light with a colour below mid-grey is the curve x − amount·x·(1 − x), which never clips. */
const createDarkenFilter = (amounts: Rgb): SkColorFilter =>
  Skia.ColorFilter.MakeBlend(
    Float32Array.of(...amounts.map((amount) => (1 - amount) / 2), 1),
    BlendMode.SoftLight,
  );

/**
 * Returns the colour steps of `recipe` as one filter for opaque pixels. Skia's built-in filters are used
 * because a runtime shader with the same curves takes twice as long on the CPU.
 */
export const createToneFilter = (
  track: Track,
  {
    saturation = 1,
    lighten,
    darken,
    blackPoint = BLACK,
    whitePoint = WHITE,
  }: FilterRecipe,
): SkColorFilter => {
  const steps = [createSaturationFilter(saturation)];
  if (lighten) {
    steps.push(
      createInvertFilter(),
      createDarkenFilter(lighten),
      createInvertFilter(),
    );
  }
  if (darken) steps.push(createDarkenFilter(darken));
  steps.push(createLevelsFilter(blackPoint, whitePoint));
  return steps
    .map(track)
    .reduce((inner, outer) =>
      track(Skia.ColorFilter.MakeCompose(outer, inner)),
    );
};
