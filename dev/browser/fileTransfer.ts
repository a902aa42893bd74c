import { getFileName } from '../getFileName';

const MIME_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  gif: 'image/gif',
  zip: 'application/zip',
};

/** Chromium drops a page's downloads beyond 10 a second. */
const DOWNLOAD_INTERVAL_MS = 120;

export const createObjectUrl = (path: string, bytes: Uint8Array): string => {
  const type = MIME_TYPES[path.slice(path.lastIndexOf('.') + 1)];
  return URL.createObjectURL(new Blob([bytes.slice()], { type }));
};

/** Starts a browser download that is named after the last segment of `path`. */
export const downloadFile = async (
  path: string,
  bytes: Uint8Array,
): Promise<void> => {
  const link = document.createElement('a');
  link.href = createObjectUrl(path, bytes);
  link.download = getFileName(path);
  link.click();
  await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
  URL.revokeObjectURL(link.href);
};

/** Opens the browser's file chooser. Resolves with [] when the user cancels. */
export const chooseFiles = (
  options: Pick<HTMLInputElement, 'accept' | 'multiple'>,
): Promise<File[]> =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, options, { type: 'file', hidden: true });
    const finishChoice = (): void => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.addEventListener('change', finishChoice);
    input.addEventListener('cancel', finishChoice);
    document.body.append(input);
    input.click();
  });

export const readBlob = async (blob: Blob): Promise<Uint8Array> =>
  new Uint8Array(await blob.arrayBuffer());
