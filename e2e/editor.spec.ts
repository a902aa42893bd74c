import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import type { Sticker } from '@/models/sticker';

import { getButton } from './support/buttons';
import {
  captureRect,
  extractCell,
  getCut,
  openEditAgain,
  readStrip,
  saveStrip,
} from './support/editor';
import { compareImages, findRedCentroid } from './support/measureImages';
import { expect, test } from './support/test';
import { dragTouches, getCenter, offsetPoint } from './support/touches';
import { t } from './support/translate';

const HEART: Sticker = {
  setId: 'hearts',
  glyphId: 'redHeart',
  x: 0.5,
  y: 0.5,
  scale: 2,
  rotation: 0,
};

const getHeart = (page: Page): Locator =>
  page.getByRole('radio', { name: t('stickers.glyphs.redHeart') });

test.use({ hasTouch: true });

test.describe('stickers', () => {
  test.beforeEach(({ app }) =>
    // The mono filter leaves the heart as the only red on the strip.
    app.launch({
      path: '/editor',
      draft: { stage: 'editing', filterId: 'mono', stickers: [HEART] },
    }),
  );

  test('a dragged sticker lands in the export where the preview showed it', async ({
    page,
    app,
  }) => {
    const start = await getCenter(getHeart(page));
    await dragTouches(page, [[start, offsetPoint(start, -40, 120)]]);
    await expect(getButton(page, t('editor.undo'))).toBeEnabled();
    const firstCell = (await getCut(page, 1).boundingBox())!;
    const shown = await findRedCentroid(
      await page.screenshot({ scale: 'css' }),
    );

    const { image } = await saveStrip(page, app);

    const exported = await findRedCentroid(image);
    const pointsPerPixel = firstCell.width / 540;
    const exportedOnScreen = offsetPoint(
      firstCell,
      (exported.x - 30) * pointsPerPixel,
      (exported.y - 30) * pointsPerPixel,
    );
    expect(shown.y - start.y).toBeGreaterThan(90);
    expect(
      Math.hypot(exportedOnScreen.x - shown.x, exportedOnScreen.y - shown.y),
    ).toBeLessThan(1.5);
  });

  test('two fingers scale and rotate a sticker in one undo step', async ({
    page,
    app,
  }) => {
    const center = await getCenter(getHeart(page));

    await dragTouches(page, [
      [offsetPoint(center, -25, 0), offsetPoint(center, -45, -45)],
      [offsetPoint(center, 25, 0), offsetPoint(center, 45, 45)],
    ]);
    await getButton(page, t('editor.undo')).click();
    await expect(getButton(page, t('editor.undo'))).toBeDisabled();
    await getButton(page, t('editor.redo')).click();

    const [sticker] = (await saveStrip(page, app)).strip.stickers;
    expect(sticker!.scale).toBeGreaterThan(2.5);
    expect(sticker!.rotation).toBeGreaterThan(15);
  });

  test('the corner handle scales a sticker with one finger', async ({
    page,
    app,
  }) => {
    await getHeart(page).tap();
    const handle = await getCenter(page.getByTestId('sticker-resize-handle'));

    await dragTouches(page, [[handle, offsetPoint(handle, 35, 35)]]);

    const [sticker] = (await saveStrip(page, app)).strip.stickers;
    expect(sticker!.scale).toBeGreaterThan(3.5);
    expect(sticker).toMatchObject({ x: 0.5, y: 0.5 });
  });
});

test('the colour picker sets the colour of the exported frame', async ({
  page,
  app,
}) => {
  await app.launch({ path: '/editor', draft: { stage: 'editing' } });
  await page.getByRole('radio', { name: t('frames.custom') }).click();
  await page
    .getByRole('radio', { name: t('editor.customFrame.styles.solid') })
    .click();

  // The middle of the hue slider is cyan.
  await page.getByRole('slider', { name: t('editor.customFrame.hue') }).click();

  const { image } = await saveStrip(page, app);
  const [red, green, blue] = await sharp(image)
    .extract({ left: 10, top: 900, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(Math.abs(green! - blue!)).toBeLessThan(10);
  expect(green! - red!).toBeGreaterThan(80);
});

test('Back returns to Review, and Finish reopens the same design', async ({
  page,
  app,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.launch({ path: '/review', draft: { stage: 'review' } });
  const mintFrame = page.getByRole('radio', { name: t('frames.mint') });
  await getButton(page, t('review.finish')).click();
  await mintFrame.click();

  await getButton(page, t('common.back')).click();
  await getButton(page, t('review.finish')).click();

  await expect(mintFrame).toBeChecked();
});

test.describe('Adjust cuts', () => {
  test.beforeEach(({ app }) =>
    app.launch({ path: '/editor', draft: { stage: 'editing' } }),
  );

  test('the export has the part of a cut that was pinched and dragged into its cell', async ({
    page,
    app,
  }) => {
    await getCut(page, 2).tap();
    const cellRect = (await page.getByTestId('crop-cell').boundingBox())!;
    const center = await getCenter(page.getByTestId('crop-cell'));

    await dragTouches(page, [
      [offsetPoint(center, -40, 0), offsetPoint(center, -100, 0)],
      [offsetPoint(center, 40, 0), offsetPoint(center, 100, 0)],
    ]);
    await dragTouches(page, [[center, offsetPoint(center, 90, 40)]]);
    const shownCell = await captureRect(page, cellRect);

    const { strip, image } = await saveStrip(page, app);
    expect(strip.cuts[1]!.crop.zoom).toBeGreaterThan(1.5);
    expect(strip.cuts[1]!.crop.centerX).toBeLessThan(0.45);
    expect(
      await compareImages(shownCell, await extractCell(image, 1)),
    ).toBeLessThan(8);
  });

  test('a swap moves the first cut to the last cell of the export', async ({
    page,
    app,
  }) => {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    const firstCut = await captureRect(
      page,
      (await getCut(page, 1).boundingBox())!,
    );
    await getCut(page, 1).click();

    await getButton(page, t('editor.cut.swapWith', { number: 4 })).click();

    const { image } = await saveStrip(page, app);
    const lastCellDifference = await compareImages(
      firstCut,
      await extractCell(image, 3),
    );
    const firstCellDifference = await compareImages(
      firstCut,
      await extractCell(image, 0),
    );
    expect(lastCellDifference).toBeLessThan(firstCellDifference / 2);
  });

  test('another layout with the same cut count sets the size of the export', async ({
    page,
    app,
  }) => {
    await page.getByRole('tab', { name: t('editor.tabs.layout') }).click();
    await page
      .getByRole('radio', { name: t('editor.layout.sections.cuts') })
      .click();

    await page.getByRole('radio', { name: t('layouts.grid4') }).click();

    const { image } = await saveStrip(page, app);
    expect(await sharp(image).metadata()).toMatchObject({
      width: 1200,
      height: 1800,
    });
  });
});

test.describe('Edit again', () => {
  test.beforeEach(async ({ page, app }) => {
    await app.launch({
      path: '/viewer/sample-1',
      strips: [
        {
          layoutId: 'strip4',
          frameId: 'white',
          stickers: [HEART],
          favourite: true,
          note: 'Seoul',
        },
      ],
    });
    await openEditAgain(page);
    await page.getByRole('radio', { name: t('frames.cherry') }).click();
  });

  test('saving over a strip keeps its id, date, note, favourite and the rest of its design', async ({
    page,
    app,
  }) => {
    const { createdAt } = (await readStrip(app, 'sample-1')).strip;

    const { strip } = await saveStrip(page, app, t('editor.save.overwrite'));

    expect(strip).toMatchObject({
      id: 'sample-1',
      createdAt,
      note: 'Seoul',
      favourite: true,
      stickers: [HEART],
      frameId: 'cherry',
    });
  });

  test('saving a copy leaves the original, and Back then leaves the Viewer', async ({
    page,
    app,
  }) => {
    const original = await readStrip(app, 'sample-1');

    const { strip } = await saveStrip(page, app, t('editor.save.copy'));
    await getButton(page, t('common.back')).click();

    expect(strip.frameId).toBe('cherry');
    expect(await readStrip(app, 'sample-1')).toEqual(original);
    await expect(page).toHaveURL('/');
  });
});
