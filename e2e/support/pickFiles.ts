import type { Page } from '@playwright/test';

import type { DownloadedFile } from './downloads';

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
