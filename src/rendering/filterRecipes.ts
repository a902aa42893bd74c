import type { FilterId } from '@/models/filter';

export type Rgb = readonly [red: number, green: number, blue: number];

/** A filter's steps, in the order of their application. An absent step changes nothing. */
export interface FilterRecipe {
  /** 0 is greyscale and 1 is unchanged. */
  saturation?: number;
  /**
   * From 0 to 1 for each channel. Both bend the tone curve and keep its ends, so no skin tone clips.
   * Together they form an S-curve, which adds contrast.
   */
  lighten: Rgb;
  darken?: Rgb;
  /** The colours, from 0 to 1, that black and white become. */
  blackPoint?: Rgb;
  whitePoint?: Rgb;
  /** Opacities from 0 to 1: of a blurred copy, of black in the corners, and of the grain. */
  glow?: number;
  vignette?: number;
  grain?: number;
}

export const FILTER_RECIPES: Record<Exclude<FilterId, 'none'>, FilterRecipe> = {
  mono: {
    saturation: 0,
    lighten: [0.62, 0.62, 0.62],
    darken: [0.46, 0.46, 0.46],
  },
  sepia: {
    saturation: 0,
    lighten: [0.62, 0.42, 0.22],
    darken: [0.18, 0.26, 0.4],
    blackPoint: [0.07, 0.04, 0.03],
    whitePoint: [1, 0.97, 0.91],
  },
  film: {
    saturation: 0.86,
    lighten: [0.68, 0.62, 0.52],
    darken: [0.48, 0.48, 0.48],
    blackPoint: [0.04, 0.1, 0.11],
    whitePoint: [0.99, 0.97, 0.93],
    grain: 0.25,
  },
  vintage: {
    saturation: 0.78,
    lighten: [0.52, 0.4, 0.26],
    darken: [0.22, 0.26, 0.26],
    blackPoint: [0.15, 0.09, 0.12],
    whitePoint: [1, 0.95, 0.84],
    vignette: 0.3,
  },
  cool: {
    saturation: 1.1,
    lighten: [0.04, 0.1, 0.32],
    blackPoint: [0, 0.01, 0.035],
    whitePoint: [0.96, 0.99, 1],
  },
  warm: {
    lighten: [0.32, 0.12, 0],
    darken: [0, 0, 0.12],
    blackPoint: [0.03, 0.01, 0],
    whitePoint: [1, 0.98, 0.93],
  },
  bright: { saturation: 1.08, lighten: [0.54, 0.54, 0.54] },
  softFocus: {
    lighten: [0.2, 0.1, 0.14],
    blackPoint: [0.04, 0.03, 0.04],
    glow: 0.48,
  },
  vivid: {
    saturation: 1.22,
    lighten: [0.46, 0.54, 0.56],
    darken: [0.44, 0.42, 0.42],
  },
};
