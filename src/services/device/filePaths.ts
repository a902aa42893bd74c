import { Paths } from 'expo-file-system';

const ROOT_URIS = new Map([
  ['documents', Paths.document.uri],
  ['cache', Paths.cache.uri],
]);

/** Converts a `FileService` path to a `file://` URI. Throws when it could leave its root. */
export const getFileUri = (path: string): string => {
  const [rootName = '', ...segments] = path.split('/');
  const rootUri = ROOT_URIS.get(rootName);
  if (rootUri === undefined || segments.includes('..')) {
    throw new Error(`Path "${path}" is not under "documents" or "cache"`);
  }
  return rootUri + segments.map(encodeURIComponent).join('/');
};

/** Converts a `FileService` path to an absolute one, for libraries that do not decode URIs. */
export const getAbsolutePath = (path: string): string =>
  decodeURIComponent(getFileUri(path).replace('file://', ''));
