import type { CellSource } from '@/models/cellSource';
import type { Strip } from '@/models/strip';
import { FIRST_LIBRARY_ID, useLibraryStore } from '@/stores/library.store';

import { getStripDirectory } from './storage/locations';

/** Resolves a `filePath` of a strip's record to a `FileService` path in the current library. */
export const getStripFilePath = (stripId: string, filePath: string): string => {
  const libraryId = useLibraryStore.getState().libraryId ?? FIRST_LIBRARY_ID;
  return `${getStripDirectory(libraryId, stripId)}/${filePath}`;
};

/** Returns the photo of each cell, in cell order. */
export const getStripCellSources = (strip: Strip): CellSource[] =>
  strip.cuts.map(({ filePath, width, height, crop }) => ({
    path: getStripFilePath(strip.id, filePath),
    width,
    height,
    crop,
  }));
