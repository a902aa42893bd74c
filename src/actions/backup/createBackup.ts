import { runBestEffort } from '@/helpers/runBestEffort';
import { runForEach } from '@/helpers/runForEach';
import { sumBy } from '@/helpers/sumBy';
import {
  BACKUP_VERSION,
  formatBackupFileName,
  type Manifest,
  MANIFEST_FILE_NAME,
} from '@/models/backup';
import { getStripImageFiles, type Strip, stripSchema } from '@/models/strip';
import type { Services } from '@/services/services';
import { useSettingsStore } from '@/stores/settings.store';
import { useStatsStore } from '@/stores/stats.store';

import { writeJsonFile } from '../storage/jsonFile';
import { runWithLibraryLock } from '../storage/libraryLock';
import { readStats } from '../storage/libraryRecords';
import {
  getStripDirectory,
  getStripLocation,
  getStripsDirectory,
  STRIP_RECORD_FILE_NAME,
} from '../storage/locations';
import { hasAllImages } from '../storage/stripFiles';
import { readLibraryContents } from '../storage/stripRecords';
import { TEMPORARY_DIRECTORY } from '../temporaryFiles';
import {
  assertFreeSpace,
  createStepControls,
  reportProgress,
  type TaskControls,
} from './taskControls';

/** Emptied before each backup: zips are large, and Android appends to one that exists. */
const OUTPUT_DIRECTORY = `${TEMPORARY_DIRECTORY}/backup`;

/** Covers a strip's record and the zip headers of its files. */
const STRIP_OVERHEAD_BYTE_COUNT = 10_000;

export interface CreatedBackup {
  /** Under `cache`, ready for the sharing service. */
  zipPath: string;
  fileName: string;
  byteCount: number;
  stripCount: number;
  /** Strips left out because a file is missing or the record is unreadable. */
  omittedCount: number;
}

/** The zip takes `strip.json` as it is, so a copy that differs from the key is rewritten first. */
const syncRecordFile = async (
  services: Services,
  libraryId: number,
  strip: Strip,
): Promise<void> => {
  const { path } = getStripLocation(libraryId, strip.id);
  const text = await services.files.readText(path).catch(() => null);
  if (text !== JSON.stringify(strip))
    await writeJsonFile(services, path, strip);
};

const collectCompleteStrips = async (
  services: Services,
  libraryId: number,
  strips: readonly Strip[],
  controls: TaskControls,
): Promise<Strip[]> => {
  const completeStrips: Strip[] = [];
  await runForEach(strips, async (strip, index) => {
    reportProgress(controls, index / strips.length);
    if (
      await hasAllImages(
        services,
        getStripDirectory(libraryId, strip.id),
        strip,
      )
    ) {
      await syncRecordFile(services, libraryId, strip);
      completeStrips.push(strip);
    }
  });
  return completeStrips;
};

const estimateZipByteCount = (strips: readonly Strip[]): number =>
  strips.length * STRIP_OVERHEAD_BYTE_COUNT +
  sumBy(strips.flatMap(getStripImageFiles), (image) => image.bytes);

/** A backup is often read only after the old phone is gone, so its entries are checked now. */
const assertZipComplete = async (
  { archive }: Services,
  zipPath: string,
  strips: readonly Strip[],
): Promise<void> => {
  const entries = await archive.listEntries(zipPath);
  const entryPaths = new Set(entries.map(({ path }) => path));
  const stripPaths = strips.flatMap((strip) =>
    [
      STRIP_RECORD_FILE_NAME,
      ...getStripImageFiles(strip).map(({ filePath }) => filePath),
    ].map((name) => `${strip.id}/${name}`),
  );
  const missingPath = [MANIFEST_FILE_NAME, ...stripPaths].find(
    (path) => !entryPaths.has(path),
  );
  if (missingPath) throw new Error(`${zipPath} has no entry ${missingPath}`);
};

const writeBackup = async (
  services: Services,
  libraryId: number,
  controls: TaskControls,
): Promise<CreatedBackup> => {
  const { files, archive } = services;
  const { records, directoryIds } = await readLibraryContents(
    services,
    libraryId,
    stripSchema,
  );
  await files.delete(OUTPUT_DIRECTORY);
  await assertFreeSpace(services, estimateZipByteCount(records));
  const strips = await collectCompleteStrips(
    services,
    libraryId,
    records,
    createStepControls(controls, 0, 0.2),
  );

  const now = new Date();
  const manifest: Manifest = {
    version: BACKUP_VERSION,
    createdAt: now.toISOString(),
    stripIds: strips.map((strip) => strip.id),
    settings: useSettingsStore.getState(),
    stats: (await readStats(services, libraryId)) ?? useStatsStore.getState(),
  };
  const filePath = `${OUTPUT_DIRECTORY}/${MANIFEST_FILE_NAME}`;
  const fileName = formatBackupFileName(now);
  const zipPath = `${OUTPUT_DIRECTORY}/${fileName}`;
  const directoryPath = getStripsDirectory(libraryId);
  await files.writeText(filePath, JSON.stringify(manifest, null, 2));
  await files.createDirectory(directoryPath);
  await archive.createZip(
    { filePath, directoryPath },
    zipPath,
    createStepControls(controls, 0.2, 1),
  );
  await assertZipComplete(services, zipPath, strips);
  reportProgress(controls, 1);

  const byteCount = await files.getByteCount(zipPath);
  if (byteCount === null) throw new Error(`No zip was written to ${zipPath}`);
  return {
    zipPath,
    fileName,
    byteCount,
    stripCount: strips.length,
    omittedCount: directoryIds.length - strips.length,
  };
};

/** Writes the library, settings and stats to one zip. Rejects when it fails or is cancelled. */
export const createBackup = (
  services: Services,
  controls: TaskControls = {},
): Promise<CreatedBackup> =>
  runWithLibraryLock(services, async (libraryId) => {
    try {
      return await writeBackup(services, libraryId, controls);
    } catch (error) {
      await runBestEffort(() => services.files.delete(OUTPUT_DIRECTORY));
      throw error;
    }
  });
