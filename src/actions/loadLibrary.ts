import { runBestEffort } from '@/helpers/runBestEffort';
import { sortNewestFirst, stripSummarySchema } from '@/models/stripSummary';
import type { Services } from '@/services/services';
import { useLibraryStore } from '@/stores/library.store';

import { cleanUpLibraries } from './storage/cleanUpLibraries';
import { runWithLibraryLock } from './storage/libraryLock';
import { cleanUpOverwrites } from './storage/overwriteStrip';
import { purgeStaging } from './storage/staging';
import { readLibraryContents, writeStripKeys } from './storage/stripRecords';
import { purgeExpiredFiles } from './temporaryFiles';

const readAndRepairLibrary = async (
  services: Services,
  libraryId: number,
): Promise<void> => {
  const { records, recoveredStrips, directoryIds } = await readLibraryContents(
    services,
    libraryId,
    stripSummarySchema,
  );
  useLibraryStore.setState({
    status: 'ready',
    summaries: sortNewestFirst(records),
  });

  // The library works without these repairs, and the next launch repeats any that fail.
  await runBestEffort(() =>
    cleanUpLibraries(services, libraryId, directoryIds),
  );
  await runBestEffort(() => cleanUpOverwrites(services, libraryId));
  await purgeStaging(services);
  await runBestEffort(() => purgeExpiredFiles(services));
  await runBestEffort(() =>
    writeStripKeys(services, libraryId, recoveredStrips),
  );
};

/** Fills the library store. Never rejects: a failed read sets the `error` status and writes nothing. */
export const loadLibrary = async (services: Services): Promise<void> => {
  if (useLibraryStore.getState().status === 'error') {
    useLibraryStore.setState({ status: 'loading' });
  }
  try {
    await runWithLibraryLock(services, (libraryId) =>
      readAndRepairLibrary(services, libraryId),
    );
  } catch {
    useLibraryStore.setState({ status: 'error' });
  }
};

/** Loads the library unless it is ready. The status can still be `error` afterwards. */
export const ensureLibraryLoaded = async (
  services: Services,
): Promise<void> => {
  if (useLibraryStore.getState().status !== 'ready')
    await loadLibrary(services);
};
