import { runBestEffort } from '@/helpers/runBestEffort';
import { runForEach } from '@/helpers/runForEach';
import {
  deduplicateFileNames,
  type ExportFile,
  formatExportFileName,
} from '@/models/exportFileName';
import type { StripSummary } from '@/models/stripSummary';
import type { Services } from '@/services/services';

import { deleteTemporaryFile } from './deleteTemporaryFile';
import { getStripFilePath } from './stripPaths';
import { createTemporaryPath } from './temporaryFiles';

export interface BatchOptions {
  /** Receives the number of items handled so far, failures included. */
  onProgress?: (completedCount: number) => void;
  /** Skips the items that have not started. */
  signal?: AbortSignal;
}

/** Items that were skipped after an abort are in neither count. */
export interface BatchResult {
  succeededCount: number;
  failedCount: number;
}

export const getStripExportFile = (summary: StripSummary): ExportFile => ({
  path: getStripFilePath(summary.id, summary.filePath),
  fileName: formatExportFileName(new Date(summary.createdAt), summary.format),
});

/** Calls `task` with an unused temporary path, which ends in a unique name, for each file in turn. */
const processFiles = async (
  files: readonly ExportFile[],
  { onProgress, signal }: BatchOptions,
  task: (sourcePath: string, temporaryPath: string) => Promise<void>,
): Promise<BatchResult> => {
  const result = { succeededCount: 0, failedCount: 0 };
  await runForEach(deduplicateFileNames(files), async (file, index) => {
    if (signal?.aborted) return;
    const hasSucceeded = await runBestEffort(() =>
      task(file.path, createTemporaryPath(file.fileName)),
    );
    result[hasSucceeded ? 'succeededCount' : 'failedCount'] += 1;
    onProgress?.(index + 1);
  });
  return result;
};

/** Adds each file to the gallery under its `fileName`. The caller obtains the permission first. */
export const saveFilesToGallery = (
  services: Services,
  files: readonly ExportFile[],
  options: BatchOptions = {},
): Promise<BatchResult> =>
  processFiles(files, options, async (sourcePath, temporaryPath) => {
    try {
      await services.files.copy(sourcePath, temporaryPath);
      await services.gallery.saveFile(temporaryPath);
    } finally {
      await deleteTemporaryFile(services, temporaryPath);
    }
  });

/**
 * Opens one share sheet with the files that could be copied, and rejects when it cannot open.
 * The copies stay until the next launch, because the receiving app reads them at its own pace.
 */
export const shareFiles = async (
  services: Services,
  files: readonly ExportFile[],
  options: BatchOptions = {},
): Promise<BatchResult> => {
  const copyPaths: string[] = [];
  const result = await processFiles(
    files,
    options,
    async (sourcePath, temporaryPath) => {
      await services.files.copy(sourcePath, temporaryPath);
      copyPaths.push(temporaryPath);
    },
  );

  if (options.signal?.aborted) {
    await runForEach(copyPaths, (path) => deleteTemporaryFile(services, path));
    return { succeededCount: 0, failedCount: 0 };
  }
  if (copyPaths.length > 0) await services.sharing.shareFiles(copyPaths);
  return result;
};
