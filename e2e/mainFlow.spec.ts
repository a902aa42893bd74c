import sharp from 'sharp';

import { pressButton } from './support/buttons';
import { captureDownload } from './support/downloads';
import { identifyPose } from './support/identifyPose';
import { readMeanColor } from './support/measureImages';
import { getCellRect } from './support/strips';
import { expect, test } from './support/test';

const CUT_INDEXES = [0, 1, 2, 3];
const LEFT_MARGIN = { left: 8, top: 100, width: 14, height: 1400 };
const FIRST_CUT = { left: 50, top: 50, width: 500, height: 340 };
const CHERRY_FRAME_COLOR = [200, 40, 60];

/** Matches a channel value within 5 of `value`. */
const matchChannel = (value: number) => expect.closeTo(value, -1);

test('one tap makes a strip that is shared as a file and survives a restart', async ({
  page,
  app,
}) => {
  const shareStrip = () =>
    captureDownload(page, () => pressButton(page, 'Share'));
  await app.launch();

  await test.step('shoot, decorate and save', async () => {
    await pressButton(page, 'Shutter');
    await pressButton(page, 'Finish');
    await page.getByRole('radio', { name: 'Cherry' }).click();
    await page.getByRole('tab', { name: 'Filter' }).click();
    await page.getByRole('radio', { name: 'Mono' }).click();
    await pressButton(page, 'Save');
  });
  const { data: strip } = await shareStrip();

  await test.step('the file is a 600×1800 JPEG', async () => {
    expect(await sharp(strip).metadata()).toMatchObject({
      format: 'jpeg',
      width: 600,
      height: 1800,
    });
  });

  await test.step('it shows the four shots in order, mirrored', async () => {
    const poses = await Promise.all(
      CUT_INDEXES.map((index) => identifyPose(strip, getCellRect(index))),
    );
    expect(poses).toEqual(
      CUT_INDEXES.map((poseIndex) => ({ poseIndex, isMirrored: true })),
    );
  });

  await test.step('it has the chosen frame and filter', async () => {
    expect(await readMeanColor(strip, LEFT_MARGIN)).toEqual(
      CHERRY_FRAME_COLOR.map(matchChannel),
    );
    const cutColor = await readMeanColor(strip, FIRST_CUT);
    expect(Math.max(...cutColor) - Math.min(...cutColor)).toBeLessThan(3);
  });

  await test.step('the Library has the same file after a restart', async () => {
    await app.restart();
    await pressButton(page, 'Library');
    await page.getByRole('button', { name: /^4-cut strip, / }).click();
    expect((await shareStrip()).data.equals(strip)).toBe(true);
  });
});
