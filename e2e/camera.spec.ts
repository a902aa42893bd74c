import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { computeCropRect, DEFAULT_CROP } from '@/models/crop';
import { LAYOUT_IDS, LAYOUTS } from '@/models/layout';

import type { AppDriver } from './support/AppDriver';
import { getButton, pressButton } from './support/buttons';
import { getSettledBox } from './support/getSettledBox';
import { readMeanColor } from './support/measureImages';
import { expect, test } from './support/test';
import { t } from './support/translate';

const getEventDetails = async (
  app: AppDriver,
  type: 'sound' | 'vibration' | 'shutter',
) => (await app.getEvents(type)).map((event) => event.detail);

const expectReview = (page: Page) =>
  expect(getButton(page, 'Finish')).toBeVisible();

const getOutline = (page: Page) => page.getByLabel('Viewfinder');

/** The camera image fills the viewfinder until that is measured, and the outline then appears. */
const waitForViewfinder = (page: Page) => getSettledBox(getOutline(page));

/** Takes the only cut of a one-cut layout, and returns its file. */
const shootSingleCut = async (page: Page, app: AppDriver): Promise<Buffer> => {
  await pressButton(page, 'Shutter');
  await expectReview(page);
  const [path] = await getEventDetails(app, 'shutter');
  return app.readFile(path!);
};

test('acceptance 1: one tap takes four cuts with sound and vibration, and opens Review', async ({
  page,
  app,
}) => {
  await app.launch();

  await pressButton(page, 'Shutter');

  await expect(page.getByRole('timer')).toBeVisible();
  await expectReview(page);
  const sounds = await getEventDetails(app, 'sound');
  const shotFeedback = ['shutter', 'shutter', 'shutter', 'shutter', 'finish'];

  expect(sounds.filter((name) => name !== 'tick')).toEqual(shotFeedback);
  expect(await getEventDetails(app, 'vibration')).toEqual(shotFeedback);
});

test('acceptance 2: reshooting cut 3 takes one photo and returns to Review', async ({
  page,
  app,
}) => {
  await app.launch({
    settings: { leadInSec: 1 },
    draft: { stage: 'review' },
    path: '/review',
  });

  await pressButton(page, 'Reshoot cut 3');
  await pressButton(page, 'Shutter');

  await expectReview(page);
  expect(await getEventDetails(app, 'shutter')).toHaveLength(1);
});

test('acceptance 3: nine volume key presses fill the 3×3 layout in manual mode', async ({
  page,
  app,
}) => {
  await page.clock.install();
  await app.launch();
  await page.getByRole('radio', { name: '9-cut 3×3' }).click();
  await pressButton(page, 'Auto');
  await expect(getButton(page, 'Shutter')).toBeEnabled();

  for (let cutCount = 1; cutCount <= 9; cutCount++) {
    await page.keyboard.press('ArrowUp');
    await expect
      .poll(() => getEventDetails(app, 'shutter'))
      .toHaveLength(cutCount);
    await page.clock.fastForward(700);
  }

  await expectReview(page);
});

test('acceptance 4: a session plays the tick, then the shutter and finish sounds', async ({
  page,
  app,
}) => {
  await app.launch({ settings: { lastLayoutId: 'square', leadInSec: 1 } });

  await pressButton(page, 'Shutter');
  await expectReview(page);

  expect(await getEventDetails(app, 'sound')).toEqual([
    'tick',
    'shutter',
    'finish',
  ]);
});

test('acceptance 12: with the camera denied, the explanation shows and the Library opens', async ({
  page,
  app,
}) => {
  await app.launch({ device: { cameraPermission: 'denied' } });
  await expect(page.getByText('The booth needs your camera')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  await pressButton(page, 'Go to Library');

  await expect(page.getByText('No strips yet')).toBeVisible();
});

test('a double tap on the shutter runs one session', async ({ page, app }) => {
  await app.launch({
    settings: { lastLayoutId: 'strip2', leadInSec: 1, intervalSec: 1 },
  });

  await getButton(page, 'Shutter').dblclick();

  await expectReview(page);
  expect(await getEventDetails(app, 'shutter')).toHaveLength(2);
});

test('a session killed after its first cut resumes with the second', async ({
  page,
  app,
}) => {
  await app.launch({
    settings: { lastLayoutId: 'strip2', leadInSec: 0, intervalSec: 10 },
  });
  await pressButton(page, 'Shutter');
  await expect(page.getByLabel('Cut 1, taken')).toBeVisible();
  await app.restart();
  await expect(getButton(page, 'Shutter')).toBeEnabled();

  await pressButton(page, 'Resume');

  await expectReview(page);
  expect(await getEventDetails(app, 'shutter')).toHaveLength(1);
});

test('pose ideas from the timer sheet give each cut its own prompt', async ({
  page,
  app,
}) => {
  const poses = Object.values(t('poses', { returnObjects: true }));
  const prompt = page.getByText(new RegExp(`^(${poses.join('|')})$`));
  await app.launch({ settings: { captureMode: 'manual' } });
  await page.getByRole('button', { name: /^Timer/ }).click();
  await page.getByRole('switch', { name: 'Pose ideas' }).click();
  await pressButton(page, 'Done');

  const prompts = new Set<string>();
  for (const number of [1, 2, 3]) {
    await pressButton(page, 'Shutter');
    await expect(page.getByLabel(`Cut ${number}, taken`)).toBeVisible();
    prompts.add(await prompt.innerText());
  }

  expect(prompts.size).toBe(3);
});

for (const [cameraFacing, mirrorFront, expectedSide] of [
  ['front', true, 'right'],
  ['front', false, 'left'],
  ['back', true, 'left'],
] as const) {
  test(`the ${cameraFacing} camera with mirror ${mirrorFront ? 'on' : 'off'} stores the yellow cardigan on the ${expectedSide}`, async ({
    page,
    app,
  }) => {
    await app.launch({
      settings: {
        cameraFacing,
        mirrorFront,
        lastLayoutId: 'square',
        leadInSec: 0,
      },
    });

    const cut = await shootSingleCut(page, app);

    const halves = await sharp(cut).resize(2, 4, { fit: 'fill' }).toBuffer();
    const readBottomColor = (left: number) =>
      readMeanColor(halves, { left, top: 3, width: 1, height: 1 });
    const [leftRed] = await readBottomColor(0);
    const [rightRed] = await readBottomColor(1);
    expect(rightRed! > leftRed! ? 'right' : 'left').toBe(expectedSide);
  });
}

for (const [orientation, viewport] of Object.entries({
  portrait: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
})) {
  test(`in ${orientation}, the outline of every layout marks the crop of the stored photo`, async ({
    page,
    app,
  }) => {
    await page.setViewportSize(viewport);
    await app.launch({ settings: { leadInSec: 0 } });
    await waitForViewfinder(page);
    const outlines = [];
    for (const layoutId of LAYOUT_IDS) {
      const name = t(`layouts.${layoutId}`);
      await page.getByRole('radio', { name, exact: true }).check();
      const image = (await page.getByTestId('camera-image').boundingBox())!;
      const outline = (await getOutline(page).boundingBox())!;
      outlines.push({ layoutId, image, outline });
    }

    const photo = await sharp(await shootSingleCut(page, app)).metadata();

    for (const { layoutId, image, outline } of outlines) {
      const crop = computeCropRect(photo, LAYOUTS[layoutId].cell, DEFAULT_CROP);
      const errors = [
        (outline.x - image.x) / image.width - crop.x / photo.width,
        (outline.y - image.y) / image.height - crop.y / photo.height,
        outline.width / image.width - crop.width / photo.width,
        outline.height / image.height - crop.height / photo.height,
      ];
      expect(Math.max(...errors.map(Math.abs)), layoutId).toBeLessThan(0.01);
    }
  });
}

test('a tap on the viewfinder focuses at that point of the camera image', async ({
  page,
  app,
}) => {
  await app.launch();
  await expect(getButton(page, 'Shutter')).toBeEnabled();
  await waitForViewfinder(page);

  await page
    .getByTestId('camera-image')
    .click({ position: { x: 200, y: 250 } });

  await expect(page.getByTestId('focus-reticle')).toBeAttached();
  expect(await app.getEvents('focus')).toMatchObject([{ detail: '200,250' }]);
});
