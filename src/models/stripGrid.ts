import type { Size } from '@/helpers/rect';

import { groupStripsByDate } from './groupStripsByDate';
import type { StripSummary } from './stripSummary';

const MIN_COLUMN_COUNT = 3;

/** In points. A tablet's shorter edge gives wider columns than this. */
const MIN_COLUMN_WIDTH = 124;
const SHORT_EDGE_COLUMN_COUNT = 4;

export type GridItem =
  | { type: 'header'; key: string; startsAt: string }
  | { type: 'row'; key: string; strips: StripSummary[] };

/** `width` is the grid's and `height` is the screen's, in points. */
export const computeColumnCount = ({ width, height }: Size): number => {
  const columnWidth = Math.max(
    MIN_COLUMN_WIDTH,
    Math.min(width, height) / SHORT_EDGE_COLUMN_COUNT,
  );
  return Math.max(MIN_COLUMN_COUNT, Math.floor(width / columnWidth));
};

/** Returns a header for each local day, followed by that day's rows of up to `columnCount` strips. */
export const buildGridItems = (
  sortedStrips: readonly StripSummary[],
  columnCount: number,
): GridItem[] => {
  const items: GridItem[] = [];
  for (const { startsAt, strips } of groupStripsByDate(sortedStrips)) {
    items.push({ type: 'header', key: startsAt, startsAt });
    for (let index = 0; index < strips.length; index += columnCount) {
      items.push({
        type: 'row',
        key: `${startsAt} ${index}`,
        strips: strips.slice(index, index + columnCount),
      });
    }
  }
  return items;
};
