import sharp from 'sharp';

import { getButton, pressButton } from './support/buttons';
import { findChromium } from './support/findChromium';
import { expect, test } from './support/test';

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  },
});

test('the preview takes its photos from the webcam when there is one', async ({
  page,
  app,
}) => {
  await app.launch({
    device: { cameraSource: 'webcam' },
    settings: { lastLayoutId: 'square', leadInSec: 0 },
  });

  await pressButton(page, 'Shutter');
  await getButton(page, 'Finish').waitFor();

  const [shutter] = await app.getEvents('shutter');
  const photo = sharp(await app.readFile(shutter!.detail));
  const { width, height } = await photo.metadata();
  const { r: red, g: green, b: blue } = (await photo.stats()).dominant;
  expect(width / height).toBeCloseTo(3 / 4);
  // Chromium's fake webcam shows a green picture.
  expect(green).toBeGreaterThan(red + blue + 50);
});
