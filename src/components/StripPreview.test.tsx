import '@/i18n/i18n';

import { Skia } from '@shopify/react-native-skia';
import { buildSticker } from '@test/buildSticker';
import { CUT_COLORS, decodeImage } from '@test/images';
import { limitSurfaceHeight } from '@test/limitSurfaceHeight';
import { computePsnr, expectColor, getColorDistance } from '@test/pixels';
import { createScene, exportScene, loadFontProvider } from '@test/stripScene';
import { watchSkiaObjects } from '@test/watchSkiaObjects';
import { act, render, screen } from '@testing-library/react-native';
import sharp from 'sharp';

import { ServicesContext } from '@/hooks/useServices';
import { encodeImage } from '@/rendering/encodeImage';
import { UnreadableCutError } from '@/rendering/loadCellImage';
import { renderImage } from '@/rendering/renderImage';

import { StripPreview } from './StripPreview';

const SIZE = { width: 200, height: 600 };
const CELL_CENTERS_Y = [73, 207, 340, 473];
const STICKER = buildSticker({ x: 0.3, y: 0.35, scale: 3, rotation: 30 });

const finishLoading = () => act(() => jest.advanceTimersByTimeAsync(1000));

const renderPreview = async ({ services, ...initialProps }) => {
  const onError = jest.fn();
  const createElement = (props) => (
    <ServicesContext value={services}>
      <StripPreview
        {...SIZE}
        exportScale={1}
        {...initialProps}
        onError={onError}
        {...props}
      />
    </ServicesContext>
  );
  const view = render(createElement());
  await finishLoading();
  return {
    onError,
    unmount: view.unmount,
    updateProps: (props) => view.rerender(createElement(props)),
  };
};

const readPreview = () => {
  const { picture } = screen.UNSAFE_root.find(
    (node) => node.props.picture,
  ).props;
  const image = renderImage(SIZE, (canvas) => canvas.drawPicture(picture));
  return decodeImage(encodeImage(image, 'png').bytes);
};

const spyOnDecoding = () => jest.spyOn(Skia.Image, 'MakeImageFromEncoded');

const exportWithTimers = async (scene, scale = 1) => {
  const result = exportScene(scene, { format: 'png', scale });
  await finishLoading();
  return result;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('drawing', () => {
  it('shows a sticker where the export has it', async () => {
    const scene = await createScene({ stickers: [STICKER] });
    await renderPreview(scene);

    const { image } = await exportWithTimers(scene);

    const exportedPixels = await sharp(image.bytes)
      .resize(SIZE.width)
      .raw()
      .toBuffer();
    expect(
      computePsnr((await readPreview()).pixels, exportedPixels),
    ).toBeGreaterThan(28);
  });

  it('leaves out the hidden sticker', async () => {
    const scene = await createScene({ stickers: [STICKER] });

    await renderPreview({ ...scene, hiddenStickerIndex: 0 });

    expectColor((await readPreview()).getPixel(60, 210), CUT_COLORS[1]);
  });

  it('shows a cell without a source in grey', async () => {
    const scene = await createScene();

    await renderPreview({ ...scene, sources: scene.sources.with(3, null) });

    expectColor(
      (await readPreview()).getPixel(100, CELL_CENTERS_Y[3]),
      '#dcdcdc',
    );
  });

  it('keeps the old photos until the new ones have loaded', async () => {
    const scene = await createScene();
    const { updateProps } = await renderPreview(scene);
    const crop = { zoom: 2, centerX: 0.5, centerY: 0.5 };

    updateProps({
      sources: scene.sources.with(0, { ...scene.sources[2], crop }),
    });

    expectColor(
      (await readPreview()).getPixel(100, CELL_CENTERS_Y[0]),
      CUT_COLORS[0],
    );
    await finishLoading();
    expectColor(
      (await readPreview()).getPixel(100, CELL_CENTERS_Y[0]),
      CUT_COLORS[2],
    );
  });

  it('shows a new filter without waiting', async () => {
    const scene = await createScene();
    const { updateProps } = await renderPreview(scene);

    updateProps({ design: { ...scene.design, filterId: 'mono' } });

    const pixel = (await readPreview()).getPixel(100, CELL_CENTERS_Y[0]);
    expect(getColorDistance(pixel, CUT_COLORS[0])).toBeGreaterThan(50);
  });

  it('reports a missing cut and stops its spinner', async () => {
    const scene = await createScene();
    await scene.services.files.delete(scene.sources[1].path);

    const { onError } = await renderPreview(scene);

    expect(onError).toHaveBeenCalledWith(expect.any(UnreadableCutError));
    expect(screen.queryByLabelText('Loading')).toBeNull();
  });
});

describe('while the third cut is loading', () => {
  const onLoad = jest.fn();

  beforeEach(async () => {
    const scene = await createScene();
    const { files } = scene.services;
    const readBytes = files.readBytes.bind(files);
    jest
      .spyOn(files, 'readBytes')
      .mockImplementation((path) =>
        path === scene.sources[2].path
          ? new Promise(() => {})
          : readBytes(path),
      );
    await renderPreview({ ...scene, onLoad });
  });

  it('shows the cuts before it', async () => {
    expectColor(
      (await readPreview()).getPixel(100, CELL_CENTERS_Y[1]),
      CUT_COLORS[1],
    );
  });

  it('shows a spinner', () => {
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('has not called onLoad', () => {
    expect(onLoad).not.toHaveBeenCalled();
  });
});

describe('decoding', () => {
  it.each([
    ['a slider', { margin: 90, gap: 0, radius: 40 }],
    ['a sticker', { stickers: [STICKER] }],
    ['a filter', { filterId: 'softFocus' }],
    ['a frame', { frameId: 'film' }],
  ])('decodes no image for a change of %s', async (_description, patch) => {
    const scene = await createScene();
    const { updateProps } = await renderPreview(scene);
    const decodeSpy = spyOnDecoding();

    updateProps({
      design: { ...scene.design, ...patch },
      sources: [...scene.sources],
      width: 180,
    });
    await finishLoading();

    expect(decodeSpy).not.toHaveBeenCalled();
  });

  it('decodes no image for a swap of cuts', async () => {
    const scene = await createScene();
    const { updateProps } = await renderPreview(scene);
    const decodeSpy = spyOnDecoding();

    updateProps({ sources: [...scene.sources].reverse() });
    await finishLoading();

    expect(decodeSpy).not.toHaveBeenCalled();
  });

  it('decodes only the cut whose crop changed', async () => {
    const scene = await createScene();
    const { updateProps } = await renderPreview(scene);
    const decodeSpy = spyOnDecoding();
    const crop = { zoom: 2, centerX: 0.5, centerY: 0.5 };

    updateProps({
      sources: scene.sources.with(1, { ...scene.sources[1], crop }),
    });
    await finishLoading();

    expect(decodeSpy).toHaveBeenCalledTimes(1);
  });

  it.each([1, 2])('shares its images with a %i× export', async (scale) => {
    const scene = await createScene();
    await renderPreview({ ...scene, exportScale: scale });
    const decodeSpy = spyOnDecoding();

    await exportWithTimers(scene, scale);

    expect(decodeSpy).not.toHaveBeenCalled();
  });

  it('shares its images with a 2× export that falls back to 1×', async () => {
    const scene = await createScene();
    await renderPreview({ ...scene, exportScale: 2 });
    const decodeSpy = spyOnDecoding();
    limitSurfaceHeight(1800);

    const { scale } = await exportWithTimers(scene, 2);

    expect(scale).toBe(1);
    expect(decodeSpy).not.toHaveBeenCalled();
  });

  it('decodes each cut once while it fills the cells', async () => {
    const scene = await createScene();
    const decodeSpy = spyOnDecoding();

    await renderPreview(scene);

    expect(decodeSpy).toHaveBeenCalledTimes(4);
  });
});

it('disposes every Skia object when it unmounts during a load', async () => {
  const scene = await createScene();
  await loadFontProvider();
  const watcher = watchSkiaObjects();
  const { updateProps, unmount } = await renderPreview(scene);

  updateProps({ design: { ...scene.design, layoutId: 'grid4' } });
  unmount();
  await finishLoading();

  watcher.stop();
  expect(watcher.listLiveTypes()).toEqual([]);
});

it.each([
  ['film', 'sunset'],
  ['vintage', 'film'],
  ['softFocus', 'pop'],
])(
  'disposes every Skia object of the %s filter, the %s frame and a sticker',
  async (filterId, frameId) => {
    const scene = await createScene({
      filterId,
      frameId,
      stickers: [STICKER],
      watermark: true,
    });
    await loadFontProvider();
    const watcher = watchSkiaObjects();
    const { unmount } = await renderPreview(scene);
    const shownTypes = watcher.listLiveTypes().sort();

    unmount();

    watcher.stop();
    expect(shownTypes).toEqual(['Image', 'Image', 'Image', 'Image', 'Picture']);
    expect(watcher.listLiveTypes()).toEqual([]);
  },
);
