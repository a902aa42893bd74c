import { Directory, File, Paths } from 'expo-file-system';
// The object API lists and deletes synchronously, which blocks the JS thread on a large library.
// On Android it also reports an unreadable directory as empty.
import { deleteAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import { getParentPath } from '@/helpers/getParentPath';

import type { FileService } from '../file.service';
import { getFileUri } from './filePaths';

const getFile = (path: string): File => new File(getFileUri(path));

const getDirectory = (path: string): Directory =>
  new Directory(getFileUri(path));

const exists = async (path: string): Promise<boolean> =>
  getFile(path).exists || getDirectory(path).exists;

const createDirectory = async (path: string): Promise<void> =>
  getDirectory(path).create({ intermediates: true, idempotent: true });

const writeFile = async (path: string, bytes: Uint8Array): Promise<void> => {
  await createDirectory(getParentPath(path));
  const file = getFile(path);
  file.write(bytes);
  // Android makes one write call and ignores a short count, which a full disk can cause.
  if (file.size !== bytes.byteLength) {
    throw new Error(
      `Wrote ${file.size} of ${bytes.byteLength} bytes to "${path}"`,
    );
  }
};

const transferEntry = async (
  operation: 'copy' | 'move',
  sourcePath: string,
  targetPath: string,
): Promise<void> => {
  // The library would put the source inside an existing target directory.
  if (await exists(targetPath)) {
    throw new Error(`Cannot ${operation} to "${targetPath}": it exists`);
  }
  await createDirectory(getParentPath(targetPath));
  const getEntry = getDirectory(sourcePath).exists ? getDirectory : getFile;
  await getEntry(sourcePath)[operation](getEntry(targetPath));
};

export const fileService: FileService = {
  getUri: getFileUri,
  exists,
  getByteCount: async (path) => {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  listDirectory: async (path) =>
    (await exists(path)) ? readDirectoryAsync(getFileUri(path)) : [],
  createDirectory,
  readBytes: async (path) => getFile(path).bytes(),
  readText: async (path) => getFile(path).text(),
  writeBytes: writeFile,
  writeText: (path, text) => writeFile(path, new TextEncoder().encode(text)),
  copy: (sourcePath, targetPath) =>
    transferEntry('copy', sourcePath, targetPath),
  move: (sourcePath, targetPath) =>
    transferEntry('move', sourcePath, targetPath),
  delete: async (path) => deleteAsync(getFileUri(path), { idempotent: true }),
  // iOS gives no value when it cannot read the volume's attributes.
  getFreeByteCount: async () => Paths.availableDiskSpace ?? null,
};
