import { runBestEffort } from '@/helpers/runBestEffort';
import { sumBy } from '@/helpers/sumBy';
import {
  type Manifest,
  MANIFEST_FILE_NAME,
  parseManifest,
} from '@/models/backup';
import { createUnreadableError } from '@/models/backupError';
import type { ArchiveEntry } from '@/services/archive.service';
import type { PickedDocument } from '@/services/documentPicker.service';
import type { Services } from '@/services/services';

import { TEMPORARY_DIRECTORY } from '../temporaryFiles';
import {
  assertRecordEntries,
  findManifestEntry,
  getRootPrefix,
} from './archiveEntries';
import { extractEntries } from './extractEntries';
import {
  assertFreeSpace,
  createStepControls,
  reportProgress,
  type TaskControls,
} from './taskControls';

const INPUT_DIRECTORY = `${TEMPORARY_DIRECTORY}/restore`;
const ZIP_PATH = `${INPUT_DIRECTORY}/backup.zip`;
const MANIFEST_DIRECTORY = `${INPUT_DIRECTORY}/manifest`;
const COPY_POLL_INTERVAL_MS = 250;

export interface OpenedBackup {
  zipPath: string;
  /** The size of the zip. */
  byteCount: number;
  entries: ArchiveEntry[];
  /** The entry path before `manifest.json`: empty, or ending in a slash. */
  rootPrefix: string;
  manifest: Manifest;
}

/** Deletes the app's copy of the picked zip. Never rejects. */
export const closeBackup = async ({ files }: Services): Promise<void> => {
  await runBestEffort(() => files.delete(INPUT_DIRECTORY));
};

/** The native copy reports no progress, so the size of its output is polled. */
const copyDocument = async (
  { files }: Services,
  { byteCount, copyTo }: PickedDocument,
  { onProgress }: TaskControls,
): Promise<void> => {
  const reportCopiedBytes = async (): Promise<void> => {
    const copiedByteCount = (await files.getByteCount(ZIP_PATH)) ?? 0;
    if (byteCount) onProgress?.(Math.min(1, copiedByteCount / byteCount));
  };
  const timer = setInterval(
    () => void runBestEffort(reportCopiedBytes),
    COPY_POLL_INTERVAL_MS,
  );
  try {
    await copyTo(ZIP_PATH);
  } catch (error) {
    throw createUnreadableError('copyFailed', error);
  } finally {
    clearInterval(timer);
  }
};

const inspectZip = async (services: Services): Promise<OpenedBackup> => {
  const { archive, files } = services;
  const entries = await archive
    .listEntries(ZIP_PATH)
    .catch((error: unknown) => {
      throw createUnreadableError('notZip', error);
    });
  const manifestEntry = findManifestEntry(entries);
  const rootPrefix = getRootPrefix(manifestEntry);
  await assertFreeSpace(
    services,
    sumBy(entries, (entry) => entry.byteCount),
  );

  await extractEntries(services, ZIP_PATH, MANIFEST_DIRECTORY, {
    entries: [manifestEntry],
  });
  const text = await files
    .readText(`${MANIFEST_DIRECTORY}/${rootPrefix}${MANIFEST_FILE_NAME}`)
    .catch((error: unknown) => {
      throw createUnreadableError('invalidManifest', error);
    });
  const manifest = parseManifest(text);
  assertRecordEntries(entries, rootPrefix, manifest.stripIds);

  const byteCount = (await files.getByteCount(ZIP_PATH)) ?? 0;
  return { zipPath: ZIP_PATH, byteCount, entries, rootPrefix, manifest };
};

/**
 * Copies a picked file and reads its manifest, without extracting a photo or touching the library.
 * Rejects with a `BackupError` when the file cannot be restored. `closeBackup` deletes the copy.
 */
export const openBackup = async (
  services: Services,
  pickedDocument: PickedDocument,
  controls: TaskControls = {},
): Promise<OpenedBackup> => {
  await closeBackup(services);
  try {
    // The copy and its extracted contents are on the device together.
    await assertFreeSpace(services, 2 * (pickedDocument.byteCount ?? 0));
    await copyDocument(
      services,
      pickedDocument,
      createStepControls(controls, 0, 0.9),
    );
    reportProgress(controls, 0.9);
    const backup = await inspectZip(services);
    reportProgress(controls, 1);
    return backup;
  } catch (error) {
    await closeBackup(services);
    throw error;
  }
};
