import { Mutex } from 'async-mutex';

import type { Services } from '@/services/services';
import { FIRST_LIBRARY_ID, useLibraryStore } from '@/stores/library.store';

import {
  CURRENT_LIBRARY_KEY,
  getLibraryDirectory,
  LIBRARIES_DIRECTORY,
} from './locations';
import { moveToStaging } from './staging';

const openMutex = new Mutex();

/** A restored library is complete before it is moved here, so each of these can be opened. */
export const listLibraryIds = async ({ files }: Services): Promise<number[]> =>
  (await files.listDirectory(LIBRARIES_DIRECTORY))
    .map(Number)
    .filter(Number.isInteger);

const findCurrentLibraryId = async (services: Services): Promise<number> => {
  const libraryIds = await listLibraryIds(services);
  const storedId = Number(await services.keyValue.getItem(CURRENT_LIBRARY_KEY));
  if (!libraryIds.includes(storedId)) {
    return Math.max(FIRST_LIBRARY_ID, ...libraryIds);
  }
  // A newer library is a restore that stopped before it switched the key. If it stayed, a later
  // loss of the key would make it current and hide every strip saved since.
  for (const libraryId of libraryIds.filter((id) => id > storedId)) {
    await moveToStaging(services, getLibraryDirectory(libraryId));
  }
  return storedId;
};

/** Resolves with the id of the current library. Its cost does not depend on the strip count. */
export const openLibrary = async (services: Services): Promise<number> =>
  useLibraryStore.getState().libraryId ??
  openMutex.runExclusive(async () => {
    const libraryId =
      useLibraryStore.getState().libraryId ??
      (await findCurrentLibraryId(services));
    useLibraryStore.setState({ libraryId });
    return libraryId;
  });
