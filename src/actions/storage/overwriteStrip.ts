import { runBestEffort } from '@/helpers/runBestEffort';
import type { Strip } from '@/models/strip';
import type { Services } from '@/services/services';
import { upsertSummaries } from '@/stores/library.store';

import type { ImageWriter } from '../addStrip';
import { readStrip } from '../readStrip';
import { writeJsonFile } from './jsonFile';
import { runWithLibraryLock } from './libraryLock';
import {
  getLibraryDirectory,
  getStripDirectory,
  getStripLocation,
} from './locations';
import { writeRecord } from './records';
import { deleteUnreferencedFiles, hasAllImages } from './stripFiles';
import { findStrip } from './stripRecords';

/** Holds an empty directory, named by strip id, for each strip that may have two sets of images. */
const getMarkersDirectory = (libraryId: number): string =>
  `${getLibraryDirectory(libraryId)}/overwrites`;

/**
 * Ends an overwrite in favour of `strip`, the version that now reads back. Both copies of the record
 * name its images before the others are deleted, and none is deleted if `strip` is incomplete.
 */
const finalizeStripVersion = async (
  services: Services,
  libraryId: number,
  strip: Strip,
): Promise<void> => {
  const directoryPath = getStripDirectory(libraryId, strip.id);
  if (!(await hasAllImages(services, directoryPath, strip))) return;
  // Without a key, a failed overwrite can have committed through `strip.json` alone.
  upsertSummaries([strip]);
  await writeJsonFile(
    services,
    getStripLocation(libraryId, strip.id).path,
    strip,
  );
  await deleteUnreferencedFiles(services, directoryPath, strip);
};

/** Ends each overwrite that a kill or a failed clean-up left. Call it with the library lock. */
export const cleanUpOverwrites = async (
  services: Services,
  libraryId: number,
): Promise<void> => {
  const markersDirectory = getMarkersDirectory(libraryId);
  for (const stripId of await services.files.listDirectory(markersDirectory)) {
    const strip = await findStrip(services, libraryId, stripId);
    if (strip) await finalizeStripVersion(services, libraryId, strip);
    await services.files.delete(`${markersDirectory}/${stripId}`);
  }
};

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
    const { id, favourite, note } = await readStrip(services, newVersion.id);
    const strip = { ...newVersion, favourite, note };
    await services.files.createDirectory(
      `${getMarkersDirectory(libraryId)}/${id}`,
    );
    try {
      await writeImages(getStripDirectory(libraryId, id));
      await writeRecord(services, getStripLocation(libraryId, id), strip);
      upsertSummaries([strip]);
    } finally {
      await runBestEffort(() => cleanUpOverwrites(services, libraryId));
    }
  });
