import type { Page } from '@playwright/test';

import { pressButton } from './buttons';
import { captureDownload, type DownloadedFile } from './downloads';
import { pickFiles } from './pickFiles';
import { t } from './translate';

/** Creates a backup on the Backup screen and returns the shared zip. Its result sheet stays open. */
export const downloadBackup = (page: Page): Promise<DownloadedFile> =>
  captureDownload(page, () => pressButton(page, t('backup.create.action')));

export const pickBackup = (page: Page, file: DownloadedFile): Promise<void> =>
  pickFiles(page, [file], () => pressButton(page, t('backup.restore.action')));
