import { reportProgress } from '@/actions/backup/taskControls';
import { runForEach } from '@/helpers/runForEach';
import type {
  ArchiveEntry,
  ArchiveService,
  ArchiveTaskOptions,
} from '@/services/archive.service';
import type { FileService } from '@/services/file.service';

import { getFileName } from '../getFileName';

const SNAPSHOT_DIRECTORY = 'archiveSnapshot';

/**
 * Lets benchmarks time the app without the zip work, which a phone does natively. The archive is a
 * copy of directories in `files`, and the zip file is only a marker. It holds one archive.
 */
export const createSnapshotArchiveService = (
  files: FileService,
): ArchiveService => {
  let entries: ArchiveEntry[] = [];

  const copyChildren = (
    names: readonly string[],
    sourceDirectory: string,
    targetDirectory: string,
    options: ArchiveTaskOptions,
  ): Promise<void> =>
    runForEach(names, async (name, index) => {
      reportProgress(options, index / names.length);
      await files.copy(
        `${sourceDirectory}/${name}`,
        `${targetDirectory}/${name}`,
      );
    });

  const addEntries = async (path: string): Promise<void> => {
    const snapshotPath = `${SNAPSHOT_DIRECTORY}/${path}`;
    const byteCount = await files.getByteCount(snapshotPath);
    const isDirectory = byteCount === null;
    entries.push({ path, byteCount: byteCount ?? 0, isDirectory });
    if (!isDirectory) return;
    for (const name of await files.listDirectory(snapshotPath)) {
      await addEntries(`${path}/${name}`);
    }
  };

  return {
    createZip: async ({ filePath, directoryPath }, zipPath, options) => {
      entries = [];
      await files.delete(SNAPSHOT_DIRECTORY);
      await files.copy(
        filePath,
        `${SNAPSHOT_DIRECTORY}/${getFileName(filePath)}`,
      );
      const names = await files.listDirectory(directoryPath);
      await copyChildren(names, directoryPath, SNAPSHOT_DIRECTORY, options);
      await runForEach(
        await files.listDirectory(SNAPSHOT_DIRECTORY),
        addEntries,
      );
      await files.writeText(zipPath, 'zip');
    },
    listEntries: async () => entries.map((entry) => ({ ...entry })),
    extractZip: async (_zipPath, outputDirectory, { entryPaths, ...options }) =>
      copyChildren(
        entryPaths ?? (await files.listDirectory(SNAPSHOT_DIRECTORY)),
        SNAPSHOT_DIRECTORY,
        outputDirectory,
        options,
      ),
  };
};
