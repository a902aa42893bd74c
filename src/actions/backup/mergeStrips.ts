import { runBestEffort } from '@/helpers/runBestEffort';
import { runForEach } from '@/helpers/runForEach';
import { mergeStats, type Stats } from '@/models/stats';
import { getStripImageFiles, type Strip } from '@/models/strip';
import { stripSummarySchema } from '@/models/stripSummary';
import type { Services } from '@/services/services';
import { upsertSummaries } from '@/stores/library.store';

import { updateStats } from '../recordStats';
import { writeJsonFile } from '../storage/jsonFile';
import {
  getStripDirectory,
  getStripKey,
  getStripLocation,
} from '../storage/locations';
import {
  readLibraryContents,
  removeKeys,
  writeStripKeys,
} from '../storage/stripRecords';
import type { StagedStrip } from './stageBackup';
import type { TaskControls } from './taskControls';

/** Restores a strip whose directory is present but has no readable record. Its other files stay. */
const repairStrip = async (
  services: Services,
  libraryId: number,
  { strip, directoryPath }: StagedStrip,
): Promise<void> => {
  for (const { filePath } of getStripImageFiles(strip)) {
    const targetPath = `${getStripDirectory(libraryId, strip.id)}/${filePath}`;
    await services.files.delete(targetPath);
    await services.files.move(`${directoryPath}/${filePath}`, targetPath);
  }
  await writeJsonFile(
    services,
    getStripLocation(libraryId, strip.id).path,
    strip,
  );
};

/**
 * Adds each strip whose id the library lacks, and resolves with their count. Each is added in one
 * step, so an interruption leaves whole strips only and merging again adds the rest.
 */
export const mergeStrips = async (
  services: Services,
  libraryId: number,
  stagedStrips: readonly StagedStrip[],
  backupStats: Stats,
  onProgress: TaskControls['onProgress'],
): Promise<number> => {
  const { records, directoryIds } = await readLibraryContents(
    services,
    libraryId,
    stripSummarySchema,
  );
  const readableIds = new Set(records.map(({ id }) => id));
  const presentIds = new Set(directoryIds);
  const newStrips = stagedStrips.filter(
    ({ strip }) => !readableIds.has(strip.id),
  );

  // A key left by an interrupted delete could describe another version of the strip.
  await removeKeys(
    services,
    newStrips.map(({ strip }) => getStripKey(libraryId, strip.id)),
  );

  const addedStrips: Strip[] = [];
  try {
    await runForEach(newStrips, async (stagedStrip, index) => {
      onProgress?.(index / newStrips.length);
      const { strip, directoryPath } = stagedStrip;
      if (presentIds.has(strip.id)) {
        await repairStrip(services, libraryId, stagedStrip);
      } else {
        await services.files.move(
          directoryPath,
          getStripDirectory(libraryId, strip.id),
        );
      }
      addedStrips.push(strip);
    });
  } finally {
    // A strip without a key is read from its `strip.json`, and the next launch writes the key.
    await runBestEffort(() => writeStripKeys(services, libraryId, addedStrips));
    upsertSummaries(addedStrips);
  }

  await updateStats(services, (stats) =>
    mergeStats(stats, backupStats, [...records, ...addedStrips]),
  );
  return addedStrips.length;
};
