import type { Services } from '@/services/services';

import {
  getLibraryDirectory,
  getLibraryRecordLocation,
  getStripKey,
  LIBRARIES_KEY_PREFIX,
} from './locations';
import { listLibraryIds } from './openLibrary';
import { moveToStaging } from './staging';
import { removeKeys } from './stripRecords';

/**
 * Removes what an interrupted delete or restore leaves: replaced libraries, and keys without a
 * directory. Call it only after library `libraryId` was read, with the `directoryIds` of that read.
 */
export const cleanUpLibraries = async (
  services: Services,
  libraryId: number,
  directoryIds: readonly string[],
): Promise<void> => {
  for (const otherId of await listLibraryIds(services)) {
    if (otherId < libraryId) {
      await moveToStaging(services, getLibraryDirectory(otherId));
    }
  }

  const usedKeys = new Set([
    getLibraryRecordLocation(libraryId, 'settings').key,
    getLibraryRecordLocation(libraryId, 'stats').key,
    ...directoryIds.map((id) => getStripKey(libraryId, id)),
  ]);
  const keys = await services.keyValue.getAllKeys();
  await removeKeys(
    services,
    keys.filter(
      (key) => key.startsWith(LIBRARIES_KEY_PREFIX) && !usedKeys.has(key),
    ),
  );
};
