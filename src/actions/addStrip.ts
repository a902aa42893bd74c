import { runBestEffort } from '@/helpers/runBestEffort';
import { type Strip, stripSchema } from '@/models/strip';
import type { Services } from '@/services/services';
import { upsertSummaries } from '@/stores/library.store';

import { runWithLibraryLock } from './storage/libraryLock';
import {
  getStripDirectory,
  getStripKey,
  STRIP_RECORD_FILE_NAME,
} from './storage/locations';
import {
  createStagingPath,
  moveToStaging,
  purgeStaging,
} from './storage/staging';

/** Writes every image of a strip into `directoryPath`, under the names in its record. */
export type ImageWriter = (directoryPath: string) => Promise<void>;

/** Adds a strip with an unused id. When it rejects, the library is unchanged. It counts no stats. */
export const addStrip = (
  services: Services,
  strip: Strip,
  writeImages: ImageWriter,
): Promise<void> =>
  runWithLibraryLock(services, async (libraryId) => {
    const { files, keyValue } = services;
    const recordText = JSON.stringify(stripSchema.parse(strip));
    const stagingPath = createStagingPath();
    const directoryPath = getStripDirectory(libraryId, strip.id);
    try {
      await writeImages(stagingPath);
      await files.writeText(
        `${stagingPath}/${STRIP_RECORD_FILE_NAME}`,
        recordText,
      );
      await files.move(stagingPath, directoryPath);
      try {
        await keyValue.setItem(getStripKey(libraryId, strip.id), recordText);
      } catch (error) {
        await runBestEffort(() => moveToStaging(services, directoryPath));
        throw error;
      }
    } catch (error) {
      await purgeStaging(services);
      throw error;
    }
    upsertSummaries([strip]);
  });
