import sharp from 'sharp';

import { pressButton } from './support/buttons';
import { captureRect, extractCell, getCut, saveStrip } from './support/editor';
import { getSettledBox } from './support/getSettledBox';
import { compareImages } from './support/measureImages';
import { expect, test } from './support/test';
import { dragTouches, getCenter, offsetPoint } from './support/touches';
import { t } from './support/translate';

test.use({ hasTouch: true });

test.beforeEach(({ app }) =>
  app.launch({ path: '/editor', draft: { stage: 'editing' } }),
);

test('the export has the part of a cut that was pinched and dragged into its cell', async ({
  page,
  app,
}) => {
  await getCut(page, 2).tap();
  const cellRect = await getSettledBox(page.getByTestId('crop-cell'));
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
  const firstCut = await captureRect(
    page,
    await getSettledBox(getCut(page, 1)),
  );
  await getCut(page, 1).click();

  await pressButton(page, t('editor.cut.swapWith', { number: 4 }));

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
