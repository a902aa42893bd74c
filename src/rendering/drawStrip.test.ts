import { buildSticker } from '@test/buildSticker';
import { CUT_COLORS, decodeImage } from '@test/images';
import { expectColor, findInkBounds } from '@test/pixels';
import { createScene, exportAndDecode } from '@test/stripScene';

import { drawStrip } from './drawStrip';
import { encodeImage } from './encodeImage';
import { loadStripAssets } from './loadStripAssets';
import { renderImage } from './renderImage';

it('draws a rounded cell without a seam at a fractional scale', async () => {
  const { services, design, sources } = await createScene({ radius: 37 });
  const assets = await loadStripAssets(services, design, sources, 0.1);

  const strip = renderImage({ width: 66, height: 198 }, (canvas) => {
    canvas.scale(0.11, 0.11);
    drawStrip(canvas, { design, assets });
  });

  const image = await decodeImage(encodeImage(strip, 'png').bytes);
  for (let y = 4; y < 45; y += 1)
    expectColor(image.getPixel(33, y), CUT_COLORS[0]);
});

describe('frames', () => {
  it('splits a duotone frame along a line that rises to the right', async () => {
    const image = await exportAndDecode({ frameId: 'forest' });

    expectColor(image.getPixel(4, 900), '#F1E9D2');
    expectColor(image.getPixel(596, 900), '#17402F');
  });

  it('perforates both long edges of a sprocket frame', async () => {
    const image = await exportAndDecode({ frameId: 'film' });

    expectColor(image.getPixel(35, 36), '#F4EBD9');
    expectColor(image.getPixel(645, 36), '#F4EBD9');
    expectColor(image.getPixel(35, 72), '#14110F');
  });

  it('is not changed by the filter', async () => {
    const image = await exportAndDecode({
      frameId: 'cherry',
      filterId: 'mono',
    });

    expectColor(image.getPixel(8, 900), '#C8283C');
  });

  it('fills a bleed rectangle that is larger than the strip', async () => {
    const { services, design, sources } = await createScene({
      frameId: 'mint',
      radius: 60,
    });
    const assets = await loadStripAssets(services, design, sources, 0.1);
    const bleedRect = { x: -100, y: -100, width: 800, height: 2000 };

    const tile = renderImage({ width: 80, height: 200 }, (canvas) => {
      canvas.scale(0.1, 0.1);
      canvas.translate(100, 100);
      drawStrip(canvas, { design, assets, bleedRect });
    });

    const image = await decodeImage(encodeImage(tile, 'png').bytes);
    expectColor(image.getPixel(0, 0), '#CDEBDC');
  });
});

describe('stickers', () => {
  const STICKER = buildSticker({ x: 0.25, y: 0.95 });
  const EMPTY_CAPTION = { mode: 'text', text: '' };
  const BOTTOM_AREA = { x: 0, y: 1620, width: 600, height: 180 };

  it('centres a sticker on its fractions of the strip, within 120 pixels at scale 1', async () => {
    const image = await exportAndDecode({
      frameId: 'black',
      caption: EMPTY_CAPTION,
      stickers: [STICKER],
    });

    const { left, right, top, bottom } = findInkBounds(
      image,
      BOTTOM_AREA,
      '#111111',
    );
    expect(
      Math.hypot((left + right) / 2 - 150, (top + bottom) / 2 - 1710),
    ).toBeLessThan(5);
    expect(right - left).toBeGreaterThan(100);
    expect(right - left).toBeLessThanOrEqual(120);
  });

  it('skips a glyph that this version lacks', async () => {
    const stickers = [{ ...STICKER, glyphId: 'unknown' }];

    const image = await exportAndDecode({
      frameId: 'black',
      caption: EMPTY_CAPTION,
      stickers,
    });

    expect(findInkBounds(image, BOTTOM_AREA, '#111111')).toBeNull();
  });
});
