import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { DRAFTS_DIRECTORY } from '@/models/draft';

import { getButton, pressButton } from './support/buttons';
import { captureDownload } from './support/downloads';
import { installTimerFreeze } from './support/installTimerFreeze';
import { readMeanColor } from './support/measureImages';
import {
  drawQuadrantPhoto,
  importPhotos,
  QUADRANT_COLORS,
} from './support/photos';
import { readStrip, STRIPS_DIRECTORY } from './support/strips';
import { expect, test } from './support/test';
import { t } from './support/translate';

/** The flip and clockwise rotation that store an upright photo under each EXIF orientation. */
const STORED_TRANSFORMS = [
  { orientation: 1, isFlopped: false, degrees: 0 },
  { orientation: 2, isFlopped: true, degrees: 0 },
  { orientation: 3, isFlopped: false, degrees: 180 },
  { orientation: 4, isFlopped: true, degrees: 180 },
  { orientation: 5, isFlopped: true, degrees: 270 },
  { orientation: 6, isFlopped: false, degrees: 270 },
  { orientation: 7, isFlopped: true, degrees: 90 },
  { orientation: 8, isFlopped: false, degrees: 90 },
];

const saveAndShareStrip = async (page: Page) => {
  await pressButton(page, t('review.finish'));
  await pressButton(page, t('common.save'));
  const file = await captureDownload(page, () =>
    pressButton(page, t('common.share')),
  );
  return file.data;
};

/** Returns the colour around a point, with each channel rounded to 0 or 255. */
const readPrimaryColor = async (image: Buffer, left: number, top: number) =>
  (await readMeanColor(image, { left, top, width: 10, height: 10 })).map(
    (channel) => (channel > 127 ? 255 : 0),
  );

const readQuadrantColors = (image: Buffer, centerX: number, centerY: number) =>
  Promise.all(
    [-60, 50].flatMap((offsetY) =>
      [-60, 50].map((offsetX) =>
        readPrimaryColor(image, centerX + offsetX, centerY + offsetY),
      ),
    ),
  );

test('imported photos come out upright in all eight EXIF orientations, with the camera denied', async ({
  page,
  app,
}) => {
  const uprightPhoto = await drawQuadrantPhoto().png().toBuffer();
  const files = await Promise.all(
    STORED_TRANSFORMS.map(async ({ orientation, isFlopped, degrees }) => ({
      fileName: `orientation-${orientation}.jpg`,
      data: await sharp(uprightPhoto)
        .flop(isFlopped)
        .rotate(degrees)
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer(),
    })),
  );
  await app.launch({
    device: { cameraPermission: 'denied' },
    settings: { lastLayoutId: 'grid8' },
  });

  await importPhotos(page, files);
  const strip = await saveAndShareStrip(page);

  for (const centerY of [220, 620, 1020, 1420]) {
    for (const centerX of [310, 890]) {
      expect(await readQuadrantColors(strip, centerX, centerY)).toEqual(
        QUADRANT_COLORS,
      );
    }
  }
});

test('a 48 MP photo gives a cut', async ({ page, app }) => {
  const data = await drawQuadrantPhoto(8000, 6000).jpeg().toBuffer();
  await app.launch({ settings: { lastLayoutId: 'square' } });

  await importPhotos(page, [{ fileName: 'large.jpg', data }]);
  const strip = await saveAndShareStrip(page);

  expect(await readQuadrantColors(strip, 600, 600)).toEqual(QUADRANT_COLORS);
});

test('the transparent pixels of a PNG become white', async ({ page, app }) => {
  const background = { r: 0, g: 0, b: 0, alpha: 0 };
  const data = await sharp({
    create: { width: 1200, height: 1200, channels: 4, background },
  })
    .png()
    .toBuffer();
  await app.launch({ settings: { lastLayoutId: 'square' } });

  await importPhotos(page, [{ fileName: 'transparent.png', data }]);
  const strip = await saveAndShareStrip(page);

  expect(await readPrimaryColor(strip, 600, 600)).toEqual([255, 255, 255]);
});

for (const { fileName, width, height } of [
  { fileName: 'panorama.jpg', width: 12000, height: 1500 },
  { fileName: 'tiny.jpg', width: 200, height: 150 },
]) {
  test(`${fileName} opens in Review with a message that it will not be sharp`, async ({
    page,
    app,
  }) => {
    const data = await drawQuadrantPhoto(width, height).jpeg().toBuffer();
    const freezeTimers = await installTimerFreeze(page);
    await app.launch({ settings: { lastLayoutId: 'square' } });
    await freezeTimers();

    await importPhotos(page, [{ fileName, data }]);

    await expect(
      page.getByText(t('import.lowResolution', { names: fileName })),
    ).toBeVisible();
    await expect(getButton(page, t('review.finish'))).toBeEnabled();
  });
}

/** Taps a shot in Review, and returns the size of its file, which identifies it. */
const pickShot = async (page: Page, number: number) => {
  const tile = page.getByRole('checkbox', {
    name: t('review.pickShot', { number }),
  });
  await tile.click();
  return tile
    .locator('img')
    .evaluate(
      async (image: HTMLImageElement) =>
        (await (await fetch(image.src)).blob()).size,
    );
};

test('with extra shots, the strip keeps only the picked shots, in the picked order', async ({
  page,
  app,
}) => {
  await app.launch({
    settings: {
      lastLayoutId: 'strip2',
      extraShotCount: 2,
      leadInSec: 0,
      intervalSec: 1,
    },
  });
  await pressButton(page, 'Shutter');
  const pickedByteCounts = [await pickShot(page, 4), await pickShot(page, 2)];

  await saveAndShareStrip(page);

  const [stripId] = await app.callControl('listDirectory', STRIPS_DIRECTORY);
  const { cuts } = (await readStrip(app, stripId!)).strip;
  expect(cuts.map((cut) => cut.bytes)).toEqual(pickedByteCounts);
  expect(await app.callControl('listDirectory', DRAFTS_DIRECTORY)).toEqual([]);
});
