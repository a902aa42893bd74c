import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { getButton } from './support/buttons';
import { captureDownloads } from './support/downloads';
import { waitUntilSettled } from './support/settle';
import { expect, test } from './support/test';

const getTiles = (page: Page): Locator => page.getByLabel(/, \d+ \w+ \d{4}/);

test('acceptance 6: an empty library shows "No strips yet"', async ({
  page,
  app,
}) => {
  await app.launch();

  await getButton(page, 'Library').click();

  await expect(
    page.getByRole('heading', { name: 'No strips yet' }),
  ).toBeVisible();
});

test('acceptance 7: deleting all three strips empties the library and its storage', async ({
  page,
  app,
}) => {
  await app.launch({ path: '/library', strips: 3 });

  await getTiles(page).first().click({ delay: 700 });
  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete').click();
  await getButton(
    page.getByRole('dialog', { name: 'Delete 3 strips?' }),
    'Delete',
  ).click();

  await expect(
    page.getByRole('heading', { name: 'No strips yet' }),
  ).toBeVisible();
  expect(
    await app.callControl('listDirectory', 'documents/libraries/1/strips'),
  ).toEqual([]);
  await app.navigate('/storage');
  await expect(page.getByText(/^0 KB/)).toBeVisible();
});

test('acceptance 8: the favourites filter shows only the favourite strip', async ({
  page,
  app,
}) => {
  await app.launch({
    path: '/library',
    strips: [
      { layoutId: 'strip4', favourite: false },
      { layoutId: 'polaroid', favourite: false },
    ],
  });

  await page.getByRole('button', { name: /^Polaroid/ }).click();
  await page.getByRole('switch', { name: 'Favourite' }).click();
  await getButton(page, 'Back').click();
  await page.getByRole('checkbox', { name: 'Favourites' }).click();

  await expect(getTiles(page)).toHaveCount(1);
  await expect(getTiles(page)).toHaveAccessibleName(/^Polaroid.*favourite$/);
});

test('a long press selects the strip without opening it', async ({
  page,
  app,
}) => {
  await app.launch({ path: '/library', strips: 1 });

  await getTiles(page).click({ delay: 700 });

  await expect(getTiles(page)).toBeChecked();
});

test('the grid mounts only the tiles near the screen among 5,000 strips', async ({
  page,
  app,
}) => {
  await app.launch({ path: '/library', strips: 5000 });
  const firstLabel = await getTiles(page).first().getAttribute('aria-label');

  await getTiles(page).first().hover();
  await page.mouse.wheel(0, 100_000);

  await expect(page.getByLabel(firstLabel!)).toHaveCount(0);
  await expect(getTiles(page).first()).toBeAttached();
  expect(await getTiles(page).count()).toBeLessThan(60);
});

test('the grid mounts no more tiles while the print sheet covers it', async ({
  page,
  app,
}) => {
  await app.launch({ path: '/library', strips: 300 });
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();

  await getButton(page, 'Print').click();

  await expect(page.getByText('Sheet 1 of 38')).toBeVisible();
  expect(
    await page.getByRole('checkbox', { includeHidden: true }).count(),
  ).toBeLessThan(60);
});

test('a full-height sheet moves to the top of the screen after a rotation', async ({
  page,
  app,
}) => {
  await app.launch({ path: '/library', strips: 1 });
  await getButton(page, 'Frame').click();
  const title = page.getByRole('heading', { name: 'Frame' });
  await expect(title).toBeInViewport();
  await waitUntilSettled(page);

  await page.setViewportSize({ width: 844, height: 390 });

  await expect
    .poll(async () => (await title.boundingBox())?.y)
    .toBeLessThan(60);
});

for (const [timezoneId, utcOffset] of [
  ['Asia/Seoul', '+09:00'],
  ['America/Los_Angeles', '-08:00'],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    const toUtc = (localTime: string): string =>
      new Date(`${localTime}${utcOffset}`).toISOString();

    test('23:59 and 00:01 fall under different headers although their UTC date is the same', async ({
      page,
      app,
    }) => {
      const strips = ['2025-01-11T00:01', '2025-01-10T23:59'].map(
        (localTime) => ({ createdAt: toUtc(localTime) }),
      );

      await app.launch({ path: '/library', strips });

      await expect(page.getByRole('heading', { name: /2025/ })).toHaveText([
        '11 January 2025',
        '10 January 2025',
      ]);
    });

    test('shared strips are named by local time, and a repeated second is numbered', async ({
      page,
      app,
    }) => {
      const strip = {
        layoutId: 'strip4',
        createdAt: toUtc('2025-01-10T16:12:04'),
      } as const;
      await app.launch({ path: '/library', strips: [strip, strip] });
      await getButton(page, 'Select').click();
      await getButton(page, 'Select all').click();

      const files = await captureDownloads(page, 2, () =>
        getButton(page, 'Share').click(),
      );

      expect(files.map((file) => file.fileName)).toEqual([
        'FourCut-2025-01-10-161204.jpg',
        'FourCut-2025-01-10-161204-2.jpg',
      ]);
      expect(await sharp(files[1]!.data).metadata()).toMatchObject({
        width: 600,
        height: 1800,
      });
    });
  });
}
