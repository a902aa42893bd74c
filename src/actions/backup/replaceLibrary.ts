import { runBestEffort } from '@/helpers/runBestEffort';
import { runForEach } from '@/helpers/runForEach';
import type { Manifest } from '@/models/backup';
import {
  sortNewestFirst,
  type StripSummary,
  stripSummarySchema,
} from '@/models/stripSummary';
import type { Services } from '@/services/services';
import { useLibraryStore } from '@/stores/library.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useStatsStore } from '@/stores/stats.store';

import { cleanUpLibraries } from '../storage/cleanUpLibraries';
import { writeLibraryRecord } from '../storage/libraryRecords';
import {
  CURRENT_LIBRARY_KEY,
  getLibraryDirectory,
  getLibraryRecordLocation,
  STRIPS_DIRECTORY_NAME,
} from '../storage/locations';
import { listLibraryIds } from '../storage/openLibrary';
import { createStagingPath, moveToStaging } from '../storage/staging';
import { readLibraryContents, writeStripKeys } from '../storage/stripRecords';
import type { StagedStrip } from './stageBackup';
import type { TaskControls } from './taskControls';

const setCurrentLibrary = (
  { keyValue }: Services,
  libraryId: number,
): Promise<void> => keyValue.setItem(CURRENT_LIBRARY_KEY, String(libraryId));

/** Writes the keys of library `libraryId`, and its directory in staging, whose path it returns. */
const buildLibrary = async (
  services: Services,
  libraryId: number,
  stagedStrips: readonly StagedStrip[],
  manifest: Manifest,
  onProgress: TaskControls['onProgress'],
): Promise<string> => {
  const stagingPath = createStagingPath();
  await runForEach(stagedStrips, async ({ strip, directoryPath }, index) => {
    onProgress?.(index / stagedStrips.length);
    await services.files.move(
      directoryPath,
      `${stagingPath}/${STRIPS_DIRECTORY_NAME}/${strip.id}`,
    );
  });
  await writeStripKeys(
    services,
    libraryId,
    stagedStrips.map(({ strip }) => strip),
  );
  for (const name of ['settings', 'stats'] as const) {
    const location = getLibraryRecordLocation(libraryId, name, stagingPath);
    await writeLibraryRecord(services, location, manifest[name]);
  }
  return stagingPath;
};

const readBackLibrary = async (
  services: Services,
  libraryId: number,
  expectedCount: number,
): Promise<StripSummary[]> => {
  const { records } = await readLibraryContents(
    services,
    libraryId,
    stripSummarySchema,
  );
  if (records.length !== expectedCount) {
    throw new Error(
      `Library ${libraryId} has ${records.length} readable strips, expected ${expectedCount}`,
    );
  }
  return sortNewestFirst(records);
};

/** Either step alone makes the old library current again. */
const undoSwitch = async (
  services: Services,
  oldLibraryId: number,
  newLibraryId: number,
): Promise<void> => {
  const isKeyRestored = await runBestEffort(() =>
    setCurrentLibrary(services, oldLibraryId),
  );
  const isDirectoryRemoved = await runBestEffort(() =>
    moveToStaging(services, getLibraryDirectory(newLibraryId)),
  );
  if (!isKeyRestored && !isDirectoryRemoved) {
    // The next launch could open either library, so nothing may be saved until it is opened again.
    useLibraryStore.setState({ libraryId: null, status: 'error' });
  }
};

/** Builds a second library and switches to it. The old one is deleted after the new one reads back. */
export const replaceLibrary = async (
  services: Services,
  oldLibraryId: number,
  stagedStrips: readonly StagedStrip[],
  manifest: Manifest,
  onProgress: TaskControls['onProgress'],
): Promise<void> => {
  const { files } = services;
  // Without a key that names a directory, the new library would be current as soon as it is moved.
  await files.createDirectory(getLibraryDirectory(oldLibraryId));
  await setCurrentLibrary(services, oldLibraryId);

  const libraryId = Math.max(...(await listLibraryIds(services))) + 1;
  const stagingPath = await buildLibrary(
    services,
    libraryId,
    stagedStrips,
    manifest,
    onProgress,
  );
  try {
    await files.move(stagingPath, getLibraryDirectory(libraryId));
    await setCurrentLibrary(services, libraryId);
    const summaries = await readBackLibrary(
      services,
      libraryId,
      stagedStrips.length,
    );
    useLibraryStore.setState({ libraryId, status: 'ready', summaries });
  } catch (error) {
    await undoSwitch(services, oldLibraryId, libraryId);
    throw error;
  }

  useSettingsStore.setState(manifest.settings);
  useStatsStore.setState(manifest.stats);
  await runBestEffort(() =>
    cleanUpLibraries(services, libraryId, manifest.stripIds),
  );
};
