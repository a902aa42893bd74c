import type { Page } from '@playwright/test';
import JSZip from 'jszip';

import { downloadBackup, pickBackup } from './support/backup';
import { getButton, pressButton } from './support/buttons';
import { installTimerFreeze } from './support/installTimerFreeze';
import { expect, test } from './support/test';
import { t } from './support/translate';

/** Returns the bytes of each file of a backup but its manifest, and the manifest without its date. */
const readBackup = async (data: Buffer) => {
  const zip = await JSZip.loadAsync(data, { checkCRC32: true });
  const files: Record<string, string> = {};
  for (const entry of zip.file(/\//))
    files[entry.name] = await entry.async('base64');
  const { settings, stats } = JSON.parse(
    await zip.file('manifest.json')!.async('string'),
  );
  return { files, settings, stats };
};

const createBackup = async (page: Page) => {
  const file = await downloadBackup(page);
  await pressButton(page, t('common.done'));
  return file;
};

const deleteAllStrips = async (page: Page) => {
  await pressButton(page, t('library.select'));
  await pressButton(page, t('library.selectAll'));
  await pressButton(page, t('common.delete'));
  await pressButton(page.getByRole('dialog'), t('common.delete'));
  await page.getByRole('heading', { name: t('library.emptyTitle') }).waitFor();
};

test('acceptance 11: replace returns the deleted strips, their notes and the settings', async ({
  page,
  app,
}) => {
  const freezeTimers = await installTimerFreeze(page);
  await app.launch({
    path: '/backup',
    strips: [{ note: 'Graduation day 🎓' }, { favourite: true }],
    settings: { leadInSec: 7 },
  });
  const original = await createBackup(page);
  await app.navigate('/library');
  await deleteAllStrips(page);
  await app.updateSettings({ leadInSec: 1 });
  await app.navigate('/backup');
  await freezeTimers();

  await pickBackup(page, original);
  await pressButton(page, t('backup.restore.replace'));
  await expect(
    page.getByText(t('backup.restore.replaced', { count: 2 })),
  ).toBeVisible();

  await app.restart('/backup');
  const restored = await readBackup((await createBackup(page)).data);
  expect(restored).toEqual(await readBackup(original.data));
  expect(restored.settings.leadInSec).toBe(7);
  await app.navigate('/viewer/sample-1');
  await expect(page.getByText('Graduation day 🎓')).toBeVisible();
});

test('a truncated backup is refused and the library stays', async ({
  page,
  app,
}) => {
  await app.launch({ path: '/backup', strips: 1 });
  const { fileName, data } = await createBackup(page);

  await pickBackup(page, { fileName, data: data.subarray(0, data.length / 2) });

  await expect(
    page.getByRole('dialog', { name: t('backup.failure.unreadableTitle') }),
  ).toBeVisible();
  // The sheet's backdrop has the same label.
  await getButton(page, t('common.close')).last().click();
  await expect(
    page.getByRole('heading', {
      name: t('common.stripCount', { count: 1 }),
      exact: true,
    }),
  ).toBeVisible();
});
