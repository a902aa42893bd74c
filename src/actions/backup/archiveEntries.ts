import { MANIFEST_FILE_NAME } from '@/models/backup';
import { createUnreadableError } from '@/models/backupError';
import type { ArchiveEntry } from '@/services/archive.service';

import { STRIP_RECORD_FILE_NAME } from '../storage/locations';

const MAX_MANIFEST_BYTE_COUNT = 16_000_000;
const MAX_RECORD_BYTE_COUNT = 1_000_000;

/** An absolute path, a drive letter or a `..` segment. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/** Some Windows tools write backslashes, and `tar` starts each path with `./`. */
export const normalizeEntryPath = (path: string): string =>
  path.replace(/\\/g, '/').replace(/^\.\//, '');

const getDepth = (entry: ArchiveEntry): number =>
  normalizeEntryPath(entry.path).split('/').length;

/**
 * Returns the manifest nearest the root, since zipping a backup again can put it inside a directory.
 * Throws when there is none, it is too large, or any entry names a path outside the archive.
 */
export const findManifestEntry = (
  entries: readonly ArchiveEntry[],
): ArchiveEntry => {
  if (
    entries.some(({ path }) =>
      UNSAFE_PATH_PATTERN.test(normalizeEntryPath(path)),
    )
  ) {
    throw createUnreadableError('unsafePath');
  }
  const [manifestEntry] = entries
    .filter(({ path }) =>
      `/${normalizeEntryPath(path)}`.endsWith(`/${MANIFEST_FILE_NAME}`),
    )
    .sort((a, b) => getDepth(a) - getDepth(b));
  if (!manifestEntry) throw createUnreadableError('noManifest');
  if (manifestEntry.byteCount > MAX_MANIFEST_BYTE_COUNT) {
    throw createUnreadableError('oversizedRecord');
  }
  return manifestEntry;
};

/** Returns the normalised path before `manifest.json`: empty, or ending in a slash. */
export const getRootPrefix = (manifestEntry: ArchiveEntry): string =>
  normalizeEntryPath(manifestEntry.path).slice(0, -MANIFEST_FILE_NAME.length);

/** Throws unless each of `stripIds` has a record of an acceptable size. */
export const assertRecordEntries = (
  entries: readonly ArchiveEntry[],
  rootPrefix: string,
  stripIds: readonly string[],
): void => {
  const byteCountsByPath = new Map(
    entries.map(({ path, byteCount }) => [normalizeEntryPath(path), byteCount]),
  );
  for (const stripId of stripIds) {
    const byteCount = byteCountsByPath.get(
      `${rootPrefix}${stripId}/${STRIP_RECORD_FILE_NAME}`,
    );
    if (byteCount === undefined) throw createUnreadableError('missingFile');
    if (byteCount > MAX_RECORD_BYTE_COUNT)
      throw createUnreadableError('oversizedRecord');
  }
};
