import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import { captureDownload, readMeanColor } from './support/downloads';
import { expect, test } from './support/test';

const getStrip = (page: Page, position: number): Locator =>
  page.getByRole('img', { name: `Strip ${position} of` });

const getBox = async (locator: Locator) => (await locator.boundingBox())!;

/** Moves each touch point from its first position to its second, all at the same time. */
const dragTouches = async (
  page: Page,
  paths: [fromX: number, toX: number][],
): Promise<void> => {
  const session = await page.context().newCDPSession(page);
  const stepCount = 8;
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([fromX, toX], id) => ({
        id,
        x: fromX + ((toX - fromX) * step) / stepCount,
        y: 400,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
};

test.describe('gestures', () => {
  test.use({ hasTouch: true });

  test('a swipe shows the next strip', async ({ page, app }) => {
    await app.launch({
      path: '/viewer/sample-1',
      strips: [{}, { layoutId: 'polaroid' }],
    });
    await getStrip(page, 1).waitFor();

    await dragTouches(page, [[360, 30]]);

    await expect(page.getByText(/· Polaroid$/)).toBeVisible();
    await expect(getStrip(page, 2)).toBeInViewport({ ratio: 0.99 });
  });

  test('a pinch enlarges the strip', async ({ page, app }) => {
    await app.launch({ path: '/viewer/sample-1', strips: 1 });
    const { width } = await getBox(getStrip(page, 1));

    await dragTouches(page, [
      [170, 40],
      [220, 350],
    ]);

    await expect
      .poll(async () => (await getBox(getStrip(page, 1))).width)
      .toBeGreaterThan(1.5 * width);
  });

  test('a double tap enlarges the strip', async ({ page, app }) => {
    await app.launch({ path: '/viewer/sample-1', strips: 1 });
    const { width } = await getBox(getStrip(page, 1));

    await page.mouse.dblclick(195, 400);

    await expect
      .poll(async () => (await getBox(getStrip(page, 1))).width)
      .toBeGreaterThan(3 * width);
  });
});

test('Next strip pages without a gesture', async ({ page, app }) => {
  await app.launch({ path: '/viewer/sample-1', strips: 2 });

  await page.getByRole('button', { name: 'Next strip' }).click();

  await expect(getStrip(page, 2)).toBeInViewport({ ratio: 0.99 });
});

test.describe('a just-saved strip', () => {
  /** Opens the Viewer, and returns the strip's top edge in the first frame that contains it. */
  const getFirstStripY = async (
    page: Page,
    openViewer: () => Promise<void>,
  ): Promise<number> => {
    const [handle] = await Promise.all([
      page.waitForFunction(() =>
        document
          .querySelector('img[alt^="Strip 1"]')
          ?.getBoundingClientRect()
          .toJSON(),
      ),
      openViewer(),
    ]);
    return (await handle.jsonValue()).y;
  };

  test('slides down out of the printer', async ({ page, app }) => {
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await app.launch({ strips: 1 });

    const firstY = await getFirstStripY(page, () =>
      app.navigate('/viewer/sample-1?saved=1'),
    );

    expect(firstY).toBeLessThan(0);
    await expect(getStrip(page, 1)).toBeInViewport({ ratio: 0.99 });
  });

  test('appears at once with Reduce Motion', async ({ page, app }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.launch({ strips: 1 });

    const firstY = await getFirstStripY(page, () =>
      app.navigate('/viewer/sample-1?saved=1'),
    );

    expect(firstY).toBeGreaterThan(0);
  });
});

test('a note is still there after a restart', async ({ page, app }) => {
  await app.launch({ path: '/viewer/sample-1', strips: 1 });
  await page.getByRole('button', { name: 'Add a note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('First snow');
  await page.getByRole('button', { name: 'Done' }).click();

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
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Story image' }).click();
  const sheet = page.getByRole('dialog', { name: 'Story image' });
  await expect(
    sheet.getByRole('img', { name: 'Story image preview' }),
  ).toBeVisible();

  const { fileName, data } = await captureDownload(page, () =>
    sheet.getByRole('button', { name: 'Share' }).click(),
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
