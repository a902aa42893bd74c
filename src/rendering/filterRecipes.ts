import type { FilterId } from '@/models/filter';

type Rgb = readonly [red: number, green: number, blue: number];

/** A filter's steps, in the order of their application. An absent step changes nothing. */
export interface FilterRecipe {
  /** 0 is greyscale and 1 is unchanged. */
  saturation?: number;
  /** From -1 to 1 for each channel. Bends the tone curve and leaves black and white, so nothing clips. */
  midtones?: Rgb;
  /** From -1 to 1. The strength of an S-curve. */
  contrast?: number;
  /** The colours, from 0 to 1, that black and white become. */
  blackPoint?: Rgb;
  whitePoint?: Rgb;
  /** Opacities from 0 to 1: of a blurred copy, of black in the corners, and of the grain. */
  blur?: number;
  vignette?: number;
  grain?: number;
}

export const FILTER_RECIPES: Record<FilterId, FilterRecipe> = {
  none: {},
  mono: { saturation: 0, midtones: [0.24, 0.24, 0.24], contrast: 0.32 },
  sepia: {
    saturation: 0,
    midtones: [0.5, 0.18, -0.18],
    contrast: 0.15,
    blackPoint: [0.08, 0.05, 0.03],
    whitePoint: [1, 0.97, 0.9],
  },
  film: {
    saturation: 0.9,
    midtones: [0.2, 0.2, 0.08],
    contrast: 0.4,
    blackPoint: [0.03, 0.1, 0.11],
    whitePoint: [0.98, 0.97, 0.93],
    grain: 0.4,
  },
  vintage: {
    saturation: 0.7,
    midtones: [0.34, 0.14, -0.04],
    contrast: 0.1,
    blackPoint: [0.17, 0.1, 0.13],
    whitePoint: [0.99, 0.94, 0.81],
    vignette: 0.36,
  },
  cool: {
    saturation: 1.04,
    midtones: [-0.04, 0.1, 0.32],
    contrast: 0.08,
    blackPoint: [0, 0.02, 0.07],
    whitePoint: [0.96, 0.99, 1],
  },
  warm: {
    saturation: 1.02,
    midtones: [0.3, 0.1, -0.16],
    blackPoint: [0.03, 0.01, 0],
    whitePoint: [1, 0.98, 0.92],
  },
  bright: { saturation: 1.1, midtones: [0.52, 0.5, 0.5], contrast: 0.05 },
  softFocus: {
    midtones: [0.28, 0.2, 0.22],
    blackPoint: [0.05, 0.04, 0.05],
    blur: 0.42,
  },
  vivid: { saturation: 1.32, midtones: [0.1, 0.13, 0.13], contrast: 0.28 },
};
