import { Skia } from '@shopify/react-native-skia';
import { computePsnr } from '@test/pixels';
import { colord } from 'colord';
import sharp from 'sharp';

import { runWithDisposal } from '@/helpers/disposal';
import { FILTER_IDS } from '@/models/filter';

import { createColorPaint } from './createPaint';
import { renderFilteredImage } from './drawPhoto';
import { readPixels } from './readPixels';
import { renderImage } from './renderImage';

/** Ten tones from the lightest to the darkest skin. */
const SKIN_TONES = [
  '#f6e4d8',
  '#f3d5bf',
  '#eac1a0',
  '#d7a882',
  '#c08a62',
  '#a07050',
  '#825c43',
  '#604134',
  '#46302a',
  '#32221c',
];
const SIZE = { width: 32, height: 32 };
const COLOR_FILTER_IDS = FILTER_IDS.filter((filterId) => filterId !== 'mono');

const filterColor = (color, filterId) => {
  const image = renderImage(SIZE, (canvas) =>
    canvas.drawColor(Skia.Color(color)),
  );
  const [r, g, b] = readPixels(renderFilteredImage(image, filterId), {
    x: 16,
    y: 16,
    width: 1,
    height: 1,
  });
  return { r, g, b };
};

const drawSwatches = (colors, scale = 1) =>
  runWithDisposal((track) =>
    renderImage(
      { width: colors.length * 8 * scale, height: 64 * scale },
      (canvas) => {
        canvas.scale(scale, scale);
        colors.forEach((color, index) => {
          canvas.drawRect(
            { x: index * 8, y: 0, width: 8, height: 64 },
            createColorPaint(track, color),
          );
        });
      },
    ),
  );

it.each(FILTER_IDS)(
  '%s keeps every skin tone distinct and in order',
  (filterId) => {
    const brightnesses = SKIN_TONES.map((tone) =>
      colord(filterColor(tone, filterId)).brightness(),
    );

    expect(brightnesses).toEqual(
      [...new Set(brightnesses)].sort((a, b) => b - a),
    );
  },
);

it.each(FILTER_IDS)('%s does not clip the lightest skin', (filterId) => {
  const { r, g, b } = filterColor(SKIN_TONES[0], filterId);

  expect(Math.max(r, g, b)).toBeLessThan(255);
});

it.each(COLOR_FILTER_IDS)('%s turns no skin tone grey', (filterId) => {
  const greyTones = SKIN_TONES.filter((tone) => {
    const { r, b } = filterColor(tone, filterId);
    return r - b < 4;
  });

  expect(greyTones).toEqual([]);
});

it('mono removes all colour', () => {
  const { r, g, b } = filterColor('#2040e0', 'mono');

  expect([g, b]).toEqual([r, r]);
});

it('gives a visibly different result for each filter', () => {
  const swatches = drawSwatches([
    ...SKIN_TONES,
    '#3a7d44',
    '#4a90d9',
    '#c8283c',
    '#808080',
  ]);
  const results = FILTER_IDS.map((filterId) => ({
    filterId,
    pixels: readPixels(renderFilteredImage(swatches, filterId)),
  }));

  const similarPairs = results.flatMap((first, index) =>
    results
      .slice(index + 1)
      .filter((second) => computePsnr(first.pixels, second.pixels) > 30)
      .map((second) => [first.filterId, second.filterId]),
  );

  expect(similarPairs).toEqual([]);
});

it.each(['film', 'vintage', 'softFocus'])(
  '%s looks the same at twice the resolution',
  async (filterId) => {
    const image = renderFilteredImage(drawSwatches(SKIN_TONES, 4), filterId);
    const doubleImage = renderFilteredImage(
      drawSwatches(SKIN_TONES, 8),
      filterId,
    );

    const raw = {
      width: doubleImage.width(),
      height: doubleImage.height(),
      channels: 4,
    };
    const halvedPixels = await sharp(readPixels(doubleImage), { raw })
      .resize(image.width())
      .raw()
      .toBuffer();
    expect(computePsnr(halvedPixels, readPixels(image))).toBeGreaterThan(32);
  },
);
