import { createUnreadableError } from '@/models/backupError';
import type {
  ArchiveEntry,
  ArchiveTaskOptions,
} from '@/services/archive.service';
import type { Services } from '@/services/services';

import { normalizeEntryPath } from './archiveEntries';

interface ExtractionOptions extends ArchiveTaskOptions {
  /** The entries to extract: one, or all of the archive's. */
  entries: readonly ArchiveEntry[];
}

/** Extracts `entries` to their normalised paths under `outputDirectory`. */
export const extractEntries = async (
  { archive, files }: Services,
  zipPath: string,
  outputDirectory: string,
  { entries, ...options }: ExtractionOptions,
): Promise<void> => {
  // The native libraries match a selection in quadratic time, so a long one is left out.
  const entryPaths =
    entries.length === 1 ? entries.map(({ path }) => path) : undefined;
  try {
    await archive.extractZip(zipPath, outputDirectory, {
      ...options,
      entryPaths,
    });
  } catch (error) {
    throw createUnreadableError('extractionFailed', error);
  }
  // Android extracts a backslash as a separator, and iOS as part of the file name.
  for (const { path, isDirectory } of entries) {
    if (isDirectory || !path.includes('\\')) continue;
    const normalizedPath = `${outputDirectory}/${normalizeEntryPath(path)}`;
    const literalPath = `${outputDirectory}/${path}`;
    // iOS skips some entries, such as `__MACOSX`, so neither path may exist.
    if (
      !(await files.exists(normalizedPath)) &&
      (await files.exists(literalPath))
    ) {
      await files.move(literalPath, normalizedPath);
    }
  }
};
