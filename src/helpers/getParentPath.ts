/** `path` is slash-separated and has at least two segments. */
export const getParentPath = (path: string): string =>
  path.slice(0, path.lastIndexOf('/'));
