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
const CHANNELS = [0, 1, 2] as const;
const ALPHA_ROW = [0, 0, 0, 1, 0];

/** Changes the saturation, then maps black to `black` and white to `white`, linearly in between. */
const createLevelsFilter = (
  black: Rgb,
  white: Rgb,
  saturation = 1,
): SkColorFilter => {
  const colorRows = CHANNELS.flatMap((output) => {
    const range = white[output] - black[output];
    const weights = CHANNELS.map(
      (input) =>
        LUMA_WEIGHTS[input] * (1 - saturation) +
        (input === output ? saturation : 0),
    );
    return [...weights.map((weight) => weight * range), 0, black[output]];
  });
  return Skia.ColorFilter.MakeMatrix([...colorRows, ...ALPHA_ROW]);
};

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
  // Lightening is darkening the negative. Each step costs time on every pixel, so the two
  // inversions are part of the steps beside them.
  const steps = [
    createLevelsFilter(WHITE, BLACK, saturation),
    createDarkenFilter(lighten),
  ];
  if (darken) {
    steps.push(createLevelsFilter(WHITE, BLACK), createDarkenFilter(darken));
    if (blackPoint !== BLACK || whitePoint !== WHITE) {
      steps.push(createLevelsFilter(blackPoint, whitePoint));
    }
  } else {
    steps.push(createLevelsFilter(whitePoint, blackPoint));
  }
  return steps
    .map(track)
    .reduce((inner, outer) =>
      track(Skia.ColorFilter.MakeCompose(outer, inner)),
    );
};
