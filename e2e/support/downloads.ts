import { buffer } from 'node:stream/consumers';

import type { Download, Page } from '@playwright/test';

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
