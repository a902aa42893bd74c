import { DEFAULT_CROP } from './crop';
import type { Draft } from './draft';
import { getCutCount } from './layout';

export const hasExtraShots = (draft: Draft): boolean =>
  draft.shots.length > getCutCount(draft.design.layoutId);

export const areAllCellsFilled = (draft: Draft): boolean =>
  draft.cells.length === getCutCount(draft.design.layoutId);

/** Returns the index of the cell that shows the shot, or -1 when it is not picked. */
export const findCellIndex = (draft: Draft, shotIndex: number): number =>
  draft.cells.findIndex((cell) => cell.shotIndex === shotIndex);

/**
 * Puts the shot in the next empty cell, or takes it out and moves the later picks up.
 * Returns `draft` itself when no cell is empty.
 */
export const toggleShotPick = (draft: Draft, shotIndex: number): Draft => {
  if (findCellIndex(draft, shotIndex) >= 0) {
    const cells = draft.cells.filter((cell) => cell.shotIndex !== shotIndex);
    return { ...draft, cells };
  }
  if (areAllCellsFilled(draft)) return draft;
  return {
    ...draft,
    cells: [...draft.cells, { shotIndex, crop: DEFAULT_CROP }],
  };
};
