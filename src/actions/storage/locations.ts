export const LIBRARIES_DIRECTORY = 'documents/libraries';
export const STRIPS_DIRECTORY_NAME = 'strips';
export const STRIP_RECORD_FILE_NAME = 'strip.json';

export const CURRENT_LIBRARY_KEY = 'currentLibrary';
export const LIBRARIES_KEY_PREFIX = 'library/';

export const getLibraryDirectory = (libraryId: number): string =>
  `${LIBRARIES_DIRECTORY}/${libraryId}`;

export const getStripsDirectory = (libraryId: number): string =>
  `${getLibraryDirectory(libraryId)}/${STRIPS_DIRECTORY_NAME}`;

export const getStripDirectory = (libraryId: number, stripId: string): string =>
  `${getStripsDirectory(libraryId)}/${stripId}`;

const getLibraryKeyPrefix = (libraryId: number): string =>
  `${LIBRARIES_KEY_PREFIX}${libraryId}/`;

export const getStripKey = (libraryId: number, stripId: string): string =>
  `${getLibraryKeyPrefix(libraryId)}strip/${stripId}`;

/** The two copies of a record. The key is read first, and the file outlives a reset of the store. */
export interface RecordLocation {
  key: string;
  path: string;
}

export const getStripLocation = (
  libraryId: number,
  stripId: string,
): RecordLocation => ({
  key: getStripKey(libraryId, stripId),
  path: `${getStripDirectory(libraryId, stripId)}/${STRIP_RECORD_FILE_NAME}`,
});

export const getLibraryRecordLocation = (
  libraryId: number,
  name: 'settings' | 'stats',
  libraryDirectory = getLibraryDirectory(libraryId),
): RecordLocation => ({
  key: `${getLibraryKeyPrefix(libraryId)}${name}`,
  path: `${libraryDirectory}/${name}.json`,
});
