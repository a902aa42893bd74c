import { runBestEffort } from '@/helpers/runBestEffort';
import { runForEach } from '@/helpers/runForEach';
import type { Services } from '@/services/services';
import { removeSummaries } from '@/stores/library.store';

import { runWithLibraryLock } from './storage/libraryLock';
import { getStripDirectory, getStripKey } from './storage/locations';
import { createStagingPath } from './storage/staging';
import { removeKeys } from './storage/stripRecords';

export interface DeleteResult {
  deletedCount: number;
  failedCount: number;
}

/** The move deletes the strip. Should freeing its space fail, the next launch purges staging. */
const deleteStripDirectory = async (
  { files }: Services,
  directoryPath: string,
): Promise<void> => {
  if (!(await files.exists(directoryPath))) return;
  const stagingPath = createStagingPath();
  await files.move(directoryPath, stagingPath);
  await runBestEffort(() => files.delete(stagingPath));
};

/**
 * Deletes strips with their cuts, and leaves the stats unchanged. Never rejects: a strip that
 * cannot be deleted stays whole. `onProgress` receives the number of strips handled so far.
 */
export const deleteStrips = async (
  services: Services,
  stripIds: readonly string[],
  onProgress?: (completedCount: number) => void,
): Promise<DeleteResult> => {
  const deletedIds: string[] = [];
  // The lock rejects only before any delete, and the launch drops keys that are left behind.
  await runBestEffort(() =>
    runWithLibraryLock(services, async (libraryId) => {
      await runForEach(stripIds, async (stripId, index) => {
        const directoryPath = getStripDirectory(libraryId, stripId);
        if (
          await runBestEffort(() =>
            deleteStripDirectory(services, directoryPath),
          )
        ) {
          deletedIds.push(stripId);
        }
        onProgress?.(index + 1);
      });
      removeSummaries(deletedIds);
      await removeKeys(
        services,
        deletedIds.map((stripId) => getStripKey(libraryId, stripId)),
      );
    }),
  );
  return {
    deletedCount: deletedIds.length,
    failedCount: stripIds.length - deletedIds.length,
  };
};
