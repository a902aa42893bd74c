import type { Locator, Page } from '@playwright/test';
import { buildSticker } from '@test/buildSticker';
import sharp from 'sharp';

import { getButton, pressButton } from './support/buttons';
import { captureRect, getCut, saveStrip } from './support/editor';
import { getSettledBox } from './support/getSettledBox';
import { findRedCentroid } from './support/measureImages';
import { getCellRect } from './support/strips';
import { expect, test } from './support/test';
import { dragTouches, getCenter, offsetPoint } from './support/touches';
import { t } from './support/translate';
import { waitUntilDomIdle } from './support/waitUntilDomIdle';

const HEART = buildSticker({ scale: 2 });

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
    const shownCell = await getSettledBox(getCut(page, 1));
    const shownHeart = await findRedCentroid(await captureRect(page));

    const { image } = await saveStrip(page, app);

    const exportedHeart = await findRedCentroid(image);
    const exportedCell = getCellRect(0);
    const pointsPerPixel = shownCell.width / exportedCell.width;
    const exportedOnScreen = offsetPoint(
      shownCell,
      (exportedHeart.x - exportedCell.x) * pointsPerPixel,
      (exportedHeart.y - exportedCell.y) * pointsPerPixel,
    );
    expect(shownHeart.y - start.y).toBeGreaterThan(90);
    expect(
      Math.hypot(
        exportedOnScreen.x - shownHeart.x,
        exportedOnScreen.y - shownHeart.y,
      ),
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
    await pressButton(page, t('editor.undo'));
    await expect(getButton(page, t('editor.undo'))).toBeDisabled();
    await pressButton(page, t('editor.redo'));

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
  // A slider maps a tap to a value only after it has measured its width.
  await waitUntilDomIdle(page);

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
  await pressButton(page, t('review.finish'));
  await mintFrame.click();

  await pressButton(page, t('common.back'));
  await pressButton(page, t('review.finish'));

  await expect(mintFrame).toBeChecked();
});
