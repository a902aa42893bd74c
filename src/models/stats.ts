import { z } from 'zod';

import { sumBy } from '@/helpers/sumBy';

import { FRAME_IDS } from './frame';
import { getCutCount, LAYOUT_IDS } from './layout';
import type { Strip } from './strip';

const countSchema = z.int().nonnegative();

export const statsSchema = z.object({
  stripsMade: countSchema,
  cutsTaken: countSchema,
  layoutCounts: z.partialRecord(z.enum(LAYOUT_IDS), countSchema),
  frameCounts: z.partialRecord(z.enum(FRAME_IDS), countSchema),
});

export type Stats = z.infer<typeof statsSchema>;

export const EMPTY_STATS: Stats = {
  stripsMade: 0,
  cutsTaken: 0,
  layoutCounts: {},
  frameCounts: {},
};

type Counts<Id extends string> = Partial<Record<Id, number>>;
type CountedStrip = Pick<Strip, 'layoutId' | 'frameId'>;

const incrementCount = <Id extends string>(
  counts: Counts<Id>,
  id: Id,
): Counts<Id> => ({ ...counts, [id]: (counts[id] ?? 0) + 1 });

/** Counts the first save of `strip`. Its cuts were counted when they were taken. */
export const addStripToStats = (stats: Stats, strip: CountedStrip): Stats => ({
  ...stats,
  stripsMade: stats.stripsMade + 1,
  layoutCounts: incrementCount(stats.layoutCounts, strip.layoutId),
  frameCounts: incrementCount(stats.frameCounts, strip.frameId),
});

const computeLibraryStats = (strips: readonly CountedStrip[]): Stats => ({
  ...strips.reduce(addStripToStats, EMPTY_STATS),
  cutsTaken: sumBy(strips, (strip) => getCutCount(strip.layoutId)),
});

const mergeCounts = <Id extends string>(
  ids: readonly Id[],
  sources: Counts<Id>[],
): Counts<Id> => {
  const mergedCounts: Counts<Id> = {};
  for (const id of ids) {
    const count = Math.max(...sources.map((counts) => counts[id] ?? 0));
    if (count > 0) mergedCounts[id] = count;
  }
  return mergedCounts;
};

/** Takes the largest value of each counter, so that merging the same backup again changes nothing. */
export const mergeStats = (
  localStats: Stats,
  backupStats: Stats,
  mergedStrips: readonly CountedStrip[],
): Stats => {
  const sources = [localStats, backupStats, computeLibraryStats(mergedStrips)];
  return {
    stripsMade: Math.max(...sources.map((stats) => stats.stripsMade)),
    cutsTaken: Math.max(...sources.map((stats) => stats.cutsTaken)),
    layoutCounts: mergeCounts(
      LAYOUT_IDS,
      sources.map((stats) => stats.layoutCounts),
    ),
    frameCounts: mergeCounts(
      FRAME_IDS,
      sources.map((stats) => stats.frameCounts),
    ),
  };
};
