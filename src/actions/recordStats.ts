import { Mutex } from 'async-mutex';

import { runBestEffort } from '@/helpers/runBestEffort';
import { addStripToStats, type Stats } from '@/models/stats';
import type { Strip } from '@/models/strip';
import type { Services } from '@/services/services';
import { useStatsStore } from '@/stores/stats.store';

import { readStats, writeLibraryRecord } from './storage/libraryRecords';
import { getLibraryRecordLocation } from './storage/locations';
import { openLibrary } from './storage/openLibrary';

const statsMutex = new Mutex();

/**
 * Applies `update` to the stored stats, not to the store's, so that a failed read at launch cannot
 * reset the counters. Never rejects: a counter is not worth failing a capture, save or restore.
 */
export const updateStats = async (
  services: Services,
  update: (stats: Stats) => Stats,
): Promise<void> => {
  await runBestEffort(() =>
    statsMutex.runExclusive(async () => {
      const libraryId = await openLibrary(services);
      const storedStats = await readStats(services, libraryId);
      const stats = update(storedStats ?? useStatsStore.getState());
      const location = getLibraryRecordLocation(libraryId, 'stats');
      await writeLibraryRecord(services, location, stats);
      useStatsStore.setState(stats);
    }),
  );
};

export const recordCutTaken = (services: Services): Promise<void> =>
  updateStats(services, (stats) => ({
    ...stats,
    cutsTaken: stats.cutsTaken + 1,
  }));

export const recordStripMade = (
  services: Services,
  strip: Strip,
): Promise<void> =>
  updateStats(services, (stats) => addStripToStats(stats, strip));
