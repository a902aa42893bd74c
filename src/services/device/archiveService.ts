import {
  cancel,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';

import { getParentPath } from '@/helpers/getParentPath';

import type { ArchiveService, ArchiveTaskOptions } from '../archive.service';
import { getAbsolutePath } from './filePaths';
import { fileService } from './fileService';

const throwIfAborted = (signal?: AbortSignal): void => {
  if (signal?.aborted) throw new Error('The archive task was aborted');
};

/** The library has one progress event and one cancel flag, so tasks must not overlap. */
const runArchiveTask = async (
  startTask: () => Promise<unknown>,
  { signal, onProgress }: ArchiveTaskOptions,
): Promise<void> => {
  throwIfAborted(signal);

  // An event comes for every entry, and a failing task reports 0. Android divides by the entries
  // seen so far, so it also reports 1 after the first file of a new zip.
  let reportedPercent = 0;
  const subscription = subscribe(({ progress }) => {
    const percent = Math.floor(progress * 100);
    if (percent > reportedPercent && percent < 100) {
      reportedPercent = percent;
      onProgress?.(percent / 100);
    }
  });
  // The library's own `signal` option rejects at once, while the native task is still writing.
  const cancelTask = (): void => void cancel();
  signal?.addEventListener('abort', cancelTask);

  try {
    await startTask();
    throwIfAborted(signal);
  } finally {
    signal?.removeEventListener('abort', cancelTask);
    subscription.remove();
  }
};

export const archiveService: ArchiveService = {
  createZip: async ({ filePath, directoryPath }, zipPath, options) => {
    // Android would append to an existing zip.
    if (await fileService.exists(zipPath)) {
      throw new Error(`Cannot create "${zipPath}": it exists`);
    }
    await fileService.createDirectory(getParentPath(zipPath));
    // The file must go first. After a directory, zip4j (Android) stores a file under the name of its parent.
    const sources = [filePath, directoryPath].map(getAbsolutePath);
    await runArchiveTask(
      () => zip(sources, getAbsolutePath(zipPath), NO_COMPRESSION),
      options,
    );
  },

  listEntries: async (zipPath) => {
    const entries = await listContents(getAbsolutePath(zipPath));
    return entries.map(({ path, size, isDirectory }) => ({
      path,
      byteCount: size,
      isDirectory,
    }));
  },

  // zip4j (Android) and minizip (iOS) each compare an entry's CRC after reading it.
  extractZip: (zipPath, outputDirectory, { entryPaths, ...options }) =>
    runArchiveTask(
      () =>
        unzip(getAbsolutePath(zipPath), getAbsolutePath(outputDirectory), {
          entries: entryPaths,
        }),
      options,
    ),
};
