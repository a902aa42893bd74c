import { decodeGif } from '@test/output/decodeGif';

import { getButton, pressButton } from './support/buttons';
import { captureDownload } from './support/downloads';
import { installTimerFreeze } from './support/installTimerFreeze';
import { expect, test } from './support/test';
import { t } from './support/translate';

test('acceptance 9: a 4-cut strip at 500 ms saves a looping GIF of four frames', async ({
  page,
  app,
}) => {
  const freezeTimers = await installTimerFreeze(page);
  await app.launch({ path: '/viewer/sample-1', strips: 1 });
  await freezeTimers();
  await pressButton(page, t('viewer.gif'));

  const { data } = await captureDownload(page, () =>
    pressButton(page, t('gif.save')),
  );

  expect(await decodeGif(data)).toMatchObject({
    width: 720,
    height: 507,
    delaysMs: [500, 500, 500, 500],
    hasLoopExtension: true,
    playCount: 0,
  });
  await expect(page.getByText(t('fileExport.saved'))).toBeVisible();
});

test('a shared GIF plays back and forth once when the loop is off', async ({
  page,
  app,
}) => {
  await app.launch({ path: '/gif/sample-1', strips: 1 });
  await page.getByRole('switch', { name: t('gif.loop') }).click();
  await page.getByRole('switch', { name: t('gif.backAndForth') }).click();

  const { data } = await captureDownload(page, () =>
    pressButton(page, t('common.share')),
  );

  const gif = await decodeGif(data);
  expect(gif.frames).toHaveLength(7);
  expect(gif.hasLoopExtension).toBe(false);
});

test('Cancel stops the encoding and saves nothing', async ({ page, app }) => {
  await app.launch({ strips: 1 });
  await app.addFault({ operation: 'read', effect: 'stall', target: 'cut-3' });
  await app.navigate('/gif/sample-1');
  const saveButton = getButton(page, t('gif.save'));
  await saveButton.click();

  await pressButton(page, t('common.cancel'));
  await app.clearFaults();

  await expect(saveButton).not.toHaveAttribute('aria-busy', 'true');
  expect(await app.getEvents('saveToGallery')).toEqual([]);
});
