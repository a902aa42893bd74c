import { groupStripsByDate } from './groupStripsByDate';
import type { StripSummary } from './stripSummary';

const MIN_COLUMN_COUNT = 3;
const MIN_COLUMN_WIDTH = 124;

export type GridItem =
  | { type: 'header'; key: string; startsAt: string }
  | { type: 'row'; key: string; strips: StripSummary[] };

/** `width` is in points. */
export const computeColumnCount = (width: number): number =>
  Math.max(MIN_COLUMN_COUNT, Math.floor(width / MIN_COLUMN_WIDTH));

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
