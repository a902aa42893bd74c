import { runBestEffort } from '@/helpers/runBestEffort';
import type { Strip } from '@/models/strip';
import type { Services } from '@/services/services';
import { upsertSummaries } from '@/stores/library.store';

import type { ImageWriter } from '../addStrip';
import { readStrip } from '../readStrip';
import { runWithLibraryLock } from './libraryLock';
import { getStripDirectory, getStripLocation } from './locations';
import { writeRecord } from './records';
import { deleteUnreferencedFiles, keepStripVersion } from './stripFiles';

/**
 * Replaces the strip with the same id. The new images join the old ones in its directory, the
 * record switches to them, and only then are the old ones deleted.
 */
export const overwriteStrip = (
  services: Services,
  newVersion: Strip,
  writeImages: ImageWriter,
): Promise<void> =>
  runWithLibraryLock(services, async (libraryId) => {
    const oldVersion = await readStrip(services, newVersion.id);
    const { id, favourite, note } = oldVersion;
    const strip = { ...newVersion, favourite, note };
    const directoryPath = getStripDirectory(libraryId, id);
    try {
      await writeImages(directoryPath);
      await writeRecord(services, getStripLocation(libraryId, id), strip);
    } catch (error) {
      await runBestEffort(() =>
        keepStripVersion(services, libraryId, oldVersion),
      );
      throw error;
    }
    upsertSummaries([strip]);
    await runBestEffort(() =>
      deleteUnreferencedFiles(services, directoryPath, strip),
    );
  });
