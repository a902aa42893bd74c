import { basename } from 'node:path';

import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { pressButton } from './support/buttons';
import { captureDownloads } from './support/downloads';
import { STRIPS_DIRECTORY } from './support/strips';
import { expect, test } from './support/test';
import { waitUntilDomIdle } from './support/waitUntilDomIdle';

const getTiles = (page: Page): Locator => page.getByLabel(/, \d+ \w+ \d{4}/);

/** Holds the tile until it is selected, because a busy page runs the long-press timer late. */
const longPressTile = async (tile: Locator): Promise<void> => {
  const { mouse } = tile.page();
  await tile.hover();
  await mouse.down();
  await expect(tile).toHaveAttribute('aria-checked', 'true');
  await mouse.up();
};

test('acceptance 6: an empty library shows "No strips yet"', async ({
  page,
  app,
}) => {
  await app.launch();

  await pressButton(page, 'Library');

  await expect(
    page.getByRole('heading', { name: 'No strips yet' }),
  ).toBeVisible();
});

test('acceptance 7: deleting all three strips empties the library and its storage', async ({
  page,
  app,
}) => {
  await app.launch({ path: '/library', strips: 3 });

  await longPressTile(getTiles(page).first());
  await pressButton(page, 'Select all');
  await pressButton(page, 'Delete');
  await pressButton(
    page.getByRole('dialog', { name: 'Delete 3 strips?' }),
    'Delete',
  );

  await expect(
    page.getByRole('heading', { name: 'No strips yet' }),
  ).toBeVisible();
  expect(await app.callControl('listDirectory', STRIPS_DIRECTORY)).toEqual([]);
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
  await pressButton(page, 'Back');
  await page.getByRole('checkbox', { name: 'Favourites' }).click();

  await expect(getTiles(page)).toHaveCount(1);
  await expect(getTiles(page)).toHaveAccessibleName(/^Polaroid.*favourite$/);
});

test('a long press selects the strip without opening it', async ({
  page,
  app,
}) => {
  await app.launch({ path: '/library', strips: 1 });

  await longPressTile(getTiles(page));

  await expect(getTiles(page)).toBeChecked();
  await expect(page).toHaveURL('/library');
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
  await waitUntilDomIdle(page);
  expect(await getTiles(page).count()).toBeLessThan(60);
});

test('the grid mounts no more tiles while the print sheet covers it', async ({
  page,
  app,
}) => {
  await app.launch({ path: '/library', strips: 300 });
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');

  await pressButton(page, 'Print');

  await expect(page.getByText('Sheet 1 of 38')).toBeVisible();
  await waitUntilDomIdle(page, 3);
  expect(
    await page.getByRole('checkbox', { includeHidden: true }).count(),
  ).toBeLessThan(60);
});

test('a full-height sheet moves to the top of the screen after a rotation', async ({
  page,
  app,
}) => {
  await app.launch({ path: '/library', strips: 1 });
  await pressButton(page, 'Frame');
  const title = page.getByRole('heading', { name: 'Frame' });
  await expect(title).toBeInViewport();
  await waitUntilDomIdle(page);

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

    const convertToUtc = (localTime: string): string =>
      new Date(`${localTime}${utcOffset}`).toISOString();

    test('23:59 and 00:01 fall under different headers although their UTC date is the same', async ({
      page,
      app,
    }) => {
      const strips = ['2025-01-11T00:01', '2025-01-10T23:59'].map(
        (localTime) => ({ createdAt: convertToUtc(localTime) }),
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
        createdAt: convertToUtc('2025-01-10T16:12:04'),
      } as const;
      await app.launch({ path: '/library', strips: [strip, strip] });
      await pressButton(page, 'Select');
      await pressButton(page, 'Select all');

      const files = await captureDownloads(page, 2, () =>
        pressButton(page, 'Share'),
      );

      // The browser can announce downloads in either order, but the events keep the app's.
      const shareEvents = await app.getEvents('share');
      expect(shareEvents.map(({ detail }) => basename(detail))).toEqual([
        'FourCut-2025-01-10-161204.jpg',
        'FourCut-2025-01-10-161204-2.jpg',
      ]);
      expect(new Set(files.map(({ fileName }) => fileName))).toEqual(
        new Set(shareEvents.map(({ detail }) => basename(detail))),
      );
      for (const { data } of files) {
        expect(await sharp(data).metadata()).toMatchObject({
          width: 600,
          height: 1800,
        });
      }
    });
  });
}
