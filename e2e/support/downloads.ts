import { buffer } from 'node:stream/consumers';

import type { Download, Page } from '@playwright/test';
import sharp, { type Region } from 'sharp';

export interface DownloadedFile {
  fileName: string;
  data: Buffer;
}

/** Runs `action` and returns the next `fileCount` files that the app shares or saves to the gallery. */
export const captureDownloads = async (
  page: Page,
  fileCount: number,
  action: () => Promise<unknown>,
): Promise<DownloadedFile[]> => {
  const downloads: Download[] = [];
  await Promise.all([
    page.waitForEvent('download', {
      predicate: (download) => downloads.push(download) === fileCount,
      timeout: 90_000,
    }),
    action(),
  ]);
  return Promise.all(
    downloads.map(async (download) => ({
      fileName: download.suggestedFilename(),
      data: await buffer(await download.createReadStream()),
    })),
  );
};

export const captureDownload = async (
  page: Page,
  action: () => Promise<unknown>,
): Promise<DownloadedFile> => (await captureDownloads(page, 1, action))[0]!;

/** Runs `action`, which opens a picker, and picks `files`. */
export const pickFiles = async (
  page: Page,
  files: DownloadedFile[],
  action: () => Promise<unknown>,
): Promise<void> => {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    action(),
  ]);
  await chooser.setFiles(
    files.map(({ fileName, data }) => ({
      name: fileName,
      mimeType: 'application/octet-stream',
      buffer: data,
    })),
  );
};

/** Returns the mean red, green and blue of `region`, each from 0 to 255. */
export const readMeanColor = async (
  image: Buffer,
  region: Region,
): Promise<number[]> => {
  const regionImage = await sharp(image).extract(region).png().toBuffer();
  const { channels } = await sharp(regionImage).stats();
  return channels.slice(0, 3).map(({ mean }) => mean);
};
