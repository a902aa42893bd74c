import { CUT_COLORS, decodeImage } from '@test/images';
import { expectColor, getColorDistance } from '@test/pixels';
import { createScene } from '@test/stripScene';
import { colord } from 'colord';

import { renderStoryImage } from './renderStoryImage';

const renderAndDecode = async (designOverrides) => {
  const { services, design, sources } = await createScene(designOverrides);
  return decodeImage((await renderStoryImage(services, design, sources)).bytes);
};

it('is a 1080×1920 JPEG', async () => {
  expect(await renderAndDecode({ layoutId: 'wide2' })).toMatchObject({
    format: 'jpeg',
    width: 1080,
    height: 1920,
  });
});

it('centres the strip', async () => {
  const image = await renderAndDecode({
    layoutId: 'grid4',
    caption: { mode: 'none' },
  });

  expectColor(image.getPixel(510, 930), CUT_COLORS[0]);
  expectColor(image.getPixel(570, 990), CUT_COLORS[3]);
});

it('takes the hue of its background from the frame', async () => {
  const [r, g, b] = (await renderAndDecode({ frameId: 'sky' })).getPixel(
    20,
    960,
  );

  expect(
    Math.abs(colord({ r, g, b }).hue() - colord('#CFE5F7').hue()),
  ).toBeLessThan(10);
});

it.each([
  ['white', '#FFFFFF'],
  ['black', '#111111'],
])('sets a %s frame apart from the background', async (frameId, frameColor) => {
  const image = await renderAndDecode({ frameId });

  expect(getColorDistance(image.getPixel(20, 960), frameColor)).toBeGreaterThan(
    25,
  );
});
