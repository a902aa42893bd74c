import sharp from 'sharp';

import { pressButton } from './support/buttons';
import { captureDownload, captureDownloads } from './support/downloads';
import {
  getPrintPath,
  getPrintSheet,
  waitForPrintSheet,
} from './support/print';
import { expect, test } from './support/test';
import { t } from './support/translate';
import { waitUntilDomIdle } from './support/waitUntilDomIdle';

test('acceptance 10: two strips selected in the Library make a 1200×1800 sheet at 300 dpi', async ({
  page,
  app,
}) => {
  await app.launch({ path: '/library', strips: 2 });
  await pressButton(page, t('library.select'));
  await pressButton(page, t('library.selectAll'));
  await pressButton(page, t('library.print'));

  const { data } = await captureDownload(page, () =>
    pressButton(page, t('print.saveOne')),
  );

  expect(await sharp(data).metadata()).toMatchObject({
    width: 1200,
    height: 1800,
    density: 300,
    hasAlpha: false,
  });
});

test('several sheets are saved together, each under its own name', async ({
  page,
  app,
}) => {
  await app.launch({ path: getPrintPath(3), strips: 3 });
  await page.getByRole('radio', { name: '2' }).click();

  const files = await captureDownloads(page, 2, () =>
    pressButton(page, t('print.saveAll')),
  );

  expect(new Set(files.map(({ fileName }) => fileName)).size).toBe(2);
});

test('a swipe shows the next sheet', async ({ page, app }) => {
  await app.launch({ path: getPrintPath(3), strips: 3 });
  await page.getByRole('radio', { name: '2' }).click();
  // The pager returns to the current sheet when it measures its content.
  await waitForPrintSheet(page);
  await waitUntilDomIdle(page, 3);
  await getPrintSheet(page, 1).hover();

  await page.mouse.wheel(page.viewportSize()!.width, 0);

  await expect(
    page.getByText(t('print.position', { position: 2, totalCount: 2 })),
  ).toBeVisible();
});

test('a rotation keeps the current sheet', async ({ page, app }) => {
  await app.launch({ path: getPrintPath(3), strips: 3 });
  await page.getByRole('radio', { name: '1' }).click();
  await pressButton(page, t('print.next'));
  await expect(getPrintSheet(page, 2)).toBeInViewport();

  await page.setViewportSize({ width: 844, height: 390 });
  await waitUntilDomIdle(page);

  await expect(getPrintSheet(page, 2)).toBeInViewport();
});

test('the picker mounts only the visible strips of a large library', async ({
  page,
  app,
}) => {
  await app.launch({ path: '/print', strips: 300 });

  await pressButton(page, t('print.chooseStrips'));

  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await waitUntilDomIdle(page);
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});
