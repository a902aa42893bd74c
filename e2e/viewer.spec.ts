import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import type { AppDriver } from './support/AppDriver';
import { pressButton } from './support/buttons';
import { captureDownload } from './support/downloads';
import { getSettledBox } from './support/getSettledBox';
import { readMeanColor } from './support/measureImages';
import { expect, test } from './support/test';
import { dragTouches } from './support/touches';

const getStrip = (page: Page, position: number): Locator =>
  page.getByRole('img', { name: `Strip ${position} of` });

/** The pager ignores or resets input that precedes its measurement. Returns the strip's width. */
const waitForPager = async (page: Page): Promise<number> =>
  (await getSettledBox(getStrip(page, 1))).width;

const pollStripWidth = (page: Page) =>
  expect.poll(async () => (await getStrip(page, 1).boundingBox())?.width);

test.describe('gestures', () => {
  test.use({ hasTouch: true });

  test('a swipe shows the next strip', async ({ page, app }) => {
    await app.launch({
      path: '/viewer/sample-1',
      strips: [{}, { layoutId: 'polaroid' }],
    });
    await waitForPager(page);

    await dragTouches(page, [
      [
        { x: 360, y: 400 },
        { x: 30, y: 400 },
      ],
    ]);

    await expect(page.getByText(/· Polaroid$/)).toBeVisible();
    await expect(getStrip(page, 2)).toBeInViewport({ ratio: 0.99 });
  });

  test('a pinch enlarges the strip', async ({ page, app }) => {
    await app.launch({ path: '/viewer/sample-1', strips: 1 });
    const width = await waitForPager(page);

    await dragTouches(page, [
      [
        { x: 170, y: 400 },
        { x: 40, y: 400 },
      ],
      [
        { x: 220, y: 400 },
        { x: 350, y: 400 },
      ],
    ]);

    await pollStripWidth(page).toBeGreaterThan(1.5 * width);
  });

  test('a double tap enlarges the strip', async ({ page, app }) => {
    await app.launch({ path: '/viewer/sample-1', strips: 1 });
    const width = await waitForPager(page);

    await page.mouse.dblclick(195, 400);

    await pollStripWidth(page).toBeGreaterThan(3 * width);
  });
});

test('Next strip pages without a gesture', async ({ page, app }) => {
  await app.launch({ path: '/viewer/sample-1', strips: 2 });
  await waitForPager(page);

  await pressButton(page, 'Next strip');

  await expect(getStrip(page, 2)).toBeInViewport({ ratio: 0.99 });
});

test.describe('a just-saved strip', () => {
  /** Opens the Viewer, and returns the strip's top edge in each frame until that edge is on screen. */
  const recordStripYs = async (
    page: Page,
    app: AppDriver,
  ): Promise<number[]> => {
    const [stripYs] = await Promise.all([
      page.evaluate(async () => {
        const ys: number[] = [];
        while ((ys.at(-1) ?? 0) <= 0) {
          await new Promise(requestAnimationFrame);
          const image = document.querySelector('img[alt^="Strip 1"]');
          if (image) ys.push(image.getBoundingClientRect().y);
        }
        return ys;
      }),
      app.navigate('/viewer/sample-1?saved=1'),
    ]);
    return stripYs;
  };

  test('slides down out of the printer', async ({ page, app }) => {
    await app.launch({ strips: 1 });

    const stripYs = await recordStripYs(page, app);

    expect(new Set(stripYs).size).toBeGreaterThan(2);
    expect(stripYs).toEqual([...stripYs].sort((a, b) => a - b));
  });

  test('appears at once with Reduce Motion', async ({ page, app }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.launch({ strips: 1 });

    const stripYs = await recordStripYs(page, app);

    expect(stripYs).toHaveLength(1);
  });
});

test('a note is still there after a restart', async ({ page, app }) => {
  await app.launch({ path: '/viewer/sample-1', strips: 1 });
  await pressButton(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill('First snow');
  await pressButton(page, 'Done');

  await app.restart('/viewer/sample-1');

  await expect(page.getByText('First snow')).toBeVisible();
});

test('the story image centres the strip on a 1080×1920 background in its frame colour', async ({
  page,
  app,
}) => {
  await app.launch({
    path: '/viewer/sample-1',
    strips: [{ layoutId: 'strip4', frameId: 'cherry' }],
  });
  await pressButton(page, 'More');
  await page.getByRole('button', { name: 'Story image' }).click();
  const sheet = page.getByRole('dialog', { name: 'Story image' });
  await expect(
    sheet.getByRole('img', { name: 'Story image preview' }),
  ).toBeVisible();

  const { fileName, data } = await captureDownload(page, () =>
    pressButton(sheet, 'Share'),
  );

  expect(fileName).toMatch(/^FourCut-Story-\d{4}-\d\d-\d\d-\d{6}\.jpg$/);
  expect(await sharp(data).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1080,
    height: 1920,
  });
  const readGreenRatio = async (left: number): Promise<number> => {
    const [red, green] = await readMeanColor(data, {
      left,
      top: 600,
      width: 200,
      height: 600,
    });
    return green! / red!;
  };
  // Cherry is red with almost no green, and the photos have plenty of both.
  expect(await readGreenRatio(20)).toBeLessThan(0.5);
  expect(await readGreenRatio(440)).toBeGreaterThan(0.6);
  expect(await readGreenRatio(860)).toBeLessThan(0.5);
});
