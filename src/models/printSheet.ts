import type { Size } from '@/helpers/rect';
import { splitIntoBatches } from '@/helpers/splitIntoBatches';

import { type LayoutId, LAYOUTS } from './layout';

/** 4 × 6 inches at 300 dpi. */
export const SHEET_SIZE: Size = { width: 1200, height: 1800 };

/** The choices of "Per sheet". */
export const TILE_COUNTS = [1, 2, 4, 8] as const;

export type TileCount = (typeof TILE_COUNTS)[number];

const isTwoBySixStrip = (layoutId: LayoutId): boolean =>
  LAYOUTS[layoutId].columnCount === 1 && LAYOUTS[layoutId].rowCount > 1;

/** Returns the smallest tile count that holds every strip. A 2×6 strip takes half a sheet at most. */
export const getDefaultTileCount = (
  layoutIds: readonly LayoutId[],
): TileCount => {
  const minimum = layoutIds.some(isTwoBySixStrip) ? 2 : 1;
  const requiredCount = Math.max(layoutIds.length, minimum);
  return TILE_COUNTS.find((count) => count >= requiredCount) ?? 8;
};

/** Returns `tileCount` strips for each sheet. Spare tiles repeat `strips` from the start. */
export const splitIntoSheets = <Strip>(
  strips: readonly Strip[],
  tileCount: TileCount,
): Strip[][] => {
  const sheetCount = Math.ceil(strips.length / tileCount);
  const repeatedStrips = [...strips];
  while (repeatedStrips.length < sheetCount * tileCount) {
    repeatedStrips.push(...strips.slice(0, tileCount));
  }
  return splitIntoBatches(repeatedStrips, tileCount).slice(0, sheetCount);
};
