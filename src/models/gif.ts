import { computeContainedRect, type Size } from '@/helpers/rect';

import { type LayoutId, LAYOUTS } from './layout';

export const MIN_GIF_CUT_COUNT = 2;
export const GIF_DELAY_RANGE_MS = { min: 200, max: 2000, step: 50 } as const;

const GIF_EDGE_PX = 720;

export interface GifPlayback {
  /** How long each frame shows. */
  delayMs: number;
  isLooping: boolean;
  isBackAndForth: boolean;
}

export const DEFAULT_GIF_PLAYBACK: GifPlayback = {
  delayMs: 500,
  isLooping: true,
  isBackAndForth: false,
};

/** Returns the aspect ratio of the layout's cell, with a longest edge of 720 px. */
export const computeGifSize = (layoutId: LayoutId): Size => {
  const { width, height } = computeContainedRect(LAYOUTS[layoutId].cell, {
    width: GIF_EDGE_PX,
    height: GIF_EDGE_PX,
  });
  return { width: Math.round(width), height: Math.round(height) };
};

/** Returns `cuts` in the order of the frames of one play. */
export const orderGifFrames = <Cut>(
  cuts: readonly Cut[],
  { isLooping, isBackAndForth }: GifPlayback,
): Cut[] => {
  if (!isBackAndForth) return [...cuts];
  // A loop returns to the first cut by itself, and would otherwise show it twice in a row.
  const returningCuts = cuts.slice(isLooping ? 1 : 0, -1).reverse();
  return [...cuts, ...returningCuts];
};
