import { buildSticker } from '@test/buildSticker';
import { CUT_COLORS, decodeImage, drawJpeg } from '@test/images';
import { limitSurfaceHeight } from '@test/limitSurfaceHeight';
import { computePsnr, expectColor, findInkBounds } from '@test/pixels';
import {
  createScene,
  exportAndDecode,
  exportScene,
  loadFontProvider,
} from '@test/stripScene';
import { watchSkiaObjects } from '@test/watchSkiaObjects';
import sharp from 'sharp';

import { UnreadableCutError } from './loadCellImage';

const STICKER = buildSticker({ x: 0.7, y: 0.3, scale: 2, rotation: 20 });

/** The luminance table is the first in a JPEG, and depends only on the quality. */
const readQuantizationTable = (jpeg) => {
  const bytes = Buffer.from(jpeg);
  const offset = bytes.indexOf(Buffer.of(0xff, 0xdb)) + 5;
  return [...bytes.subarray(offset, offset + 64)];
};

afterEach(() => jest.restoreAllMocks());

describe('a 2× PNG with sepia, a custom gradient and a date caption', () => {
  let image;

  beforeAll(async () => {
    image = await exportAndDecode(
      {
        filterId: 'sepia',
        frameId: 'custom',
        customFrame: { style: 'gradient', colors: ['#FFE0A0', '#A0E0FF'] },
      },
      { format: 'png', scale: 2 },
    );
  });

  it('is a PNG at double size', () => {
    expect(image).toMatchObject({ format: 'png', width: 1200, height: 3600 });
  });

  it('shows the caption under the last cut', () => {
    const captionArea = { x: 60, y: 3230, width: 1080, height: 350 };

    const { left, right } = findInkBounds(image, captionArea, '#A0E0FF');

    expect(right - left).toBeGreaterThan(400);
  });

  it('runs the gradient from top to bottom', () => {
    expectColor(image.getPixel(600, 2), '#FFE0A0');
    expectColor(image.getPixel(600, 3597), '#A0E0FF');
  });

  it('turns the blue cut brown', () => {
    const [red, green, blue] = image.getPixel(600, 2040);

    expect(red).toBeGreaterThan(green);
    expect(green).toBeGreaterThan(blue);
  });

  it('prints at the size of a 1× export', () => {
    expect(image.density).toBe(600);
  });
});

describe('the exported file', () => {
  it('has the cuts in row-major order', async () => {
    const image = await exportAndDecode({ layoutId: 'grid4' });

    expectColor(image.getPixel(300, 400), CUT_COLORS[0]);
    expectColor(image.getPixel(900, 400), CUT_COLORS[1]);
    expectColor(image.getPixel(300, 1200), CUT_COLORS[2]);
    expectColor(image.getPixel(900, 1200), CUT_COLORS[3]);
  });

  it('shows the part of a cut that its crop selects', async () => {
    const scene = await createScene();
    const [source] = scene.sources;
    await scene.services.files.writeBytes(
      source.path,
      drawJpeg(source, '#e02020', '#2040e0'),
    );
    source.crop = { zoom: 3, centerX: 1, centerY: 0.5 };

    const image = await decodeImage((await exportScene(scene)).image.bytes);

    expectColor(image.getPixel(60, 220), '#2040e0');
  });

  it('is encoded at quality 92 as a JPG', async () => {
    const { image } = await exportScene(await createScene());

    const reference = await sharp(image.bytes).jpeg({ quality: 92 }).toBuffer();
    expect(readQuantizationTable(image.bytes)).toEqual(
      readQuantizationTable(reference),
    );
  });

  it('has frame-coloured corners as a JPG', async () => {
    const image = await exportAndDecode({ frameId: 'cherry', radius: 60 });

    expectColor(image.getPixel(0, 0), '#C8283C');
  });

  it('has transparent corners as a PNG', async () => {
    const image = await exportAndDecode({ radius: 60 }, { format: 'png' });

    expect(image.getPixel(0, 0)[3]).toBe(0);
  });

  it('keeps the cuts out of the transparent corners without a margin', async () => {
    const image = await exportAndDecode(
      { margin: 0, radius: 60 },
      { format: 'png' },
    );

    expect(image.getPixel(16, 16)[3]).toBe(0);
  });

  it.each(['jpg', 'png'])('is tagged 300 dpi as a %s', async (format) => {
    expect((await exportAndDecode({}, { format })).density).toBe(300);
  });

  it('matches at 2× and 1×, with its sticker, caption and watermark', async () => {
    const scene = await createScene({
      frameId: 'pop',
      stickers: [STICKER],
      watermark: true,
    });
    const [source] = scene.sources;
    await scene.services.files.writeBytes(
      source.path,
      drawJpeg(source, ...CUT_COLORS),
    );

    const standardExport = await exportScene(scene);
    const doubleExport = await exportScene(scene, { scale: 2 });

    const { pixels } = await decodeImage(standardExport.image.bytes);
    const halvedPixels = await sharp(doubleExport.image.bytes)
      .resize(600)
      .ensureAlpha()
      .raw()
      .toBuffer();
    expect(computePsnr(halvedPixels, pixels)).toBeGreaterThan(32);
  });
});

describe('the thumbnail', () => {
  it('is a JPEG with a longest edge of 600 pixels', async () => {
    const { thumbnail } = await exportScene(await createScene(), {
      format: 'png',
    });

    expect(await decodeImage(thumbnail.bytes)).toMatchObject({
      format: 'jpeg',
      width: 200,
      height: 600,
    });
  });

  it('has frame-coloured corners where the PNG is transparent', async () => {
    const scene = await createScene({ frameId: 'sky', radius: 60 });

    const { thumbnail } = await exportScene(scene, { format: 'png' });

    expectColor(
      (await decodeImage(thumbnail.bytes)).getPixel(0, 599),
      '#CFE5F7',
    );
  });
});

describe('failures', () => {
  it('falls back to 1× when the 2× surface cannot be allocated', async () => {
    const scene = await createScene();
    limitSurfaceHeight(1800);

    const result = await exportScene(scene, { scale: 2 });

    expect(result).toMatchObject({
      scale: 1,
      image: { width: 600, height: 1800 },
    });
  });

  it('rejects when the 1× surface cannot be allocated either', async () => {
    const scene = await createScene();
    limitSurfaceHeight(1000);

    await expect(exportScene(scene, { scale: 2 })).rejects.toThrow('600×1800');
  });

  it('rejects when a cut is missing', async () => {
    const scene = await createScene();
    await scene.services.files.delete(scene.sources[2].path);

    await expect(exportScene(scene)).rejects.toThrow(UnreadableCutError);
  });
});

describe('Skia objects', () => {
  let watcher;

  beforeEach(async () => {
    await loadFontProvider();
    watcher = watchSkiaObjects();
  });

  afterEach(() => watcher.stop());

  it('are all disposed after an export', async () => {
    await exportScene(await createScene());

    expect(watcher.listLiveTypes()).toEqual([]);
  });

  it('are all disposed after a failure at the last cut', async () => {
    const scene = await createScene();
    await scene.services.files.delete(scene.sources[3].path);

    await expect(exportScene(scene)).rejects.toThrow();

    expect(watcher.listLiveTypes()).toEqual([]);
  });
});
