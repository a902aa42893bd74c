import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { downloadBackup, pickBackup } from '../support/backup';
import { pressButton } from '../support/buttons';
import type { Scenario } from '../support/scenario';
import { STRIPS_DIRECTORY } from '../support/strips';
import { t } from '../support/translate';

const FIXTURE_PATH = path.join(__dirname, '../../test/fixtures/backup-v1.zip');

const waitForSheet = (page: Page, name: string): Promise<void> =>
  page.getByRole('dialog', { name }).waitFor();

const openFixture = async (page: Page): Promise<void> => {
  await pickBackup(page, {
    fileName: 'backup.zip',
    data: readFileSync(FIXTURE_PATH),
  });
  await waitForSheet(page, t('backup.restore.choiceTitle'));
};

export const scenarios: Scenario[] = [
  { name: 'backup-overview', path: '/backup', strips: 3 },
  { name: 'backup-empty', path: '/backup' },
  {
    name: 'backup-progress',
    path: '/backup',
    strips: 1,
    prepare: async ({ page, app }) => {
      await app.addFault({
        operation: 'write',
        effect: 'stall',
        target: '.zip',
      });
      await pressButton(page, t('backup.create.action'));
      await waitForSheet(page, t('backup.create.progress'));
    },
  },
  {
    name: 'backup-ready-with-omission',
    path: '/backup',
    strips: 2,
    prepare: async ({ page, app }) => {
      const directory = `${STRIPS_DIRECTORY}/sample-2`;
      const names = await app.callControl('listDirectory', directory);
      const cutName = names.find((name) => name.startsWith('cut'));
      await app.callControl('deleteFile', `${directory}/${cutName}`);
      await downloadBackup(page);
      await waitForSheet(page, t('backup.create.ready'));
    },
  },
  {
    name: 'backup-not-enough-space',
    path: '/backup',
    strips: 1,
    prepare: async ({ page, app }) => {
      await app.setDevice({ freeByteCount: 20_000 });
      await pressButton(page, t('backup.create.action'));
      await waitForSheet(page, t('backup.failure.spaceTitle'));
    },
  },
  {
    name: 'backup-restore-choice',
    path: '/backup',
    strips: 2,
    prepare: ({ page }) => openFixture(page),
  },
  {
    name: 'backup-replace-confirmation',
    path: '/backup',
    strips: 2,
    prepare: async ({ page }) => {
      await openFixture(page);
      await pressButton(page, t('backup.restore.replace'));
      await waitForSheet(page, t('backup.restore.confirmTitle', { count: 2 }));
    },
  },
  {
    name: 'backup-unreadable',
    path: '/backup',
    prepare: async ({ page }) => {
      await pickBackup(page, {
        fileName: 'notes.zip',
        data: Buffer.from('not a zip'),
      });
      await waitForSheet(page, t('backup.failure.unreadableTitle'));
    },
  },
];
