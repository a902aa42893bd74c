import JSZip from 'jszip';

import type {
  ArchiveService,
  ArchiveTaskOptions,
} from '@/services/archive.service';
import type { FileService } from '@/services/file.service';

import { getFileName } from '../getFileName';

/** JSZip keeps these on each loaded entry, but leaves them out of its types. */
interface LoadedEntry extends JSZip.JSZipObject {
  _data: { uncompressedSize?: number };
}

const getStoredPath = (entry: JSZip.JSZipObject): string =>
  entry.unsafeOriginalName ?? entry.name;

/** Runs `task` for each item in order, reports progress, and rejects once `signal` is aborted. */
const runSteps = async <Item>(
  items: readonly Item[],
  { signal, onProgress }: ArchiveTaskOptions,
  task: (item: Item) => Promise<void>,
): Promise<void> => {
  for (const [index, item] of items.entries()) {
    if (signal?.aborted) break;
    await task(item);
    onProgress?.((index + 1) / items.length);
  }
  if (signal?.aborted) throw new Error('The archive task was aborted');
};

const listFilesRecursively = async (
  files: FileService,
  path: string,
): Promise<string[]> => {
  if ((await files.getByteCount(path)) !== null) return [path];
  const names = await files.listDirectory(path);
  const pathsByChild = await Promise.all(
    names.map((name) => listFilesRecursively(files, `${path}/${name}`)),
  );
  return pathsByChild.flat();
};

/** Reads and writes real zip files in memory. It uses no DOM API, so Jest shares it. */
export const createArchiveService = (files: FileService): ArchiveService => ({
  createZip: async ({ filePath, directoryPath }, zipPath, options) => {
    if (await files.exists(zipPath)) {
      throw new Error(`zipPath already exists: ${zipPath}`);
    }
    const zip = new JSZip();
    zip.file(getFileName(filePath), await files.readBytes(filePath));
    const paths = await listFilesRecursively(files, directoryPath);
    await runSteps(paths, options, async (path) => {
      const entryPath = path.slice(directoryPath.length + 1);
      zip.file(entryPath, await files.readBytes(path));
    });
    await files.writeBytes(
      zipPath,
      await zip.generateAsync({ type: 'uint8array', compression: 'STORE' }),
    );
  },

  listEntries: async (zipPath) => {
    const zip = await JSZip.loadAsync(await files.readBytes(zipPath));
    return (Object.values(zip.files) as LoadedEntry[]).map((entry) => ({
      path: getStoredPath(entry),
      byteCount: entry._data.uncompressedSize ?? 0,
      isDirectory: entry.dir,
    }));
  },

  extractZip: async (zipPath, outputDirectory, { entryPaths, ...options }) => {
    const zip = await JSZip.loadAsync(await files.readBytes(zipPath), {
      checkCRC32: true,
    });
    const requestedPaths = entryPaths && new Set(entryPaths);
    const entries = Object.values(zip.files).filter(
      (entry) => requestedPaths?.has(getStoredPath(entry)) ?? true,
    );
    await files.createDirectory(outputDirectory);
    await runSteps(entries, options, async (entry) => {
      if (entry.dir) return;
      await files.writeBytes(
        `${outputDirectory}/${entry.name}`,
        await entry.async('uint8array'),
      );
    });
  },
});
