import { createTestServices } from '@test/createTestServices';
import { identifyCut } from '@test/output/cutColors';
import { decodeGif } from '@test/output/decodeGif';
import { listTemporaryFiles } from '@test/output/listTemporaryFiles';
import { seedStrip } from '@test/seedStrips';
import { watchSkiaObjects } from '@test/watchSkiaObjects';
import sharp from 'sharp';

import { DEFAULT_GIF_PLAYBACK } from '@/models/gif';
import { UnreadableCutError } from '@/rendering/loadCellImage';

import { createGifFile } from './createGifFile';
import { getStripCellSources } from './stripPaths';

const setUpStrip = async (stripOverrides) => {
  const services = createTestServices();
  const strip = await seedStrip(services, stripOverrides);
  const frameCache = new Map();
  const createFile = ({ filterId = 'none', ...playback } = {}, options) =>
    createGifFile(
      services,
      {
        strip,
        filterId,
        frameCache,
        playback: { ...DEFAULT_GIF_PLAYBACK, ...playback },
      },
      options,
    );
  const createGif = async (choices) =>
    decodeGif(await services.files.readBytes((await createFile(choices)).path));
  return { services, strip, createFile, createGif };
};

const identifyCuts = (gif) =>
  gif.frames.map((frame) => identifyCut(frame.getPixel(100, 100)));

describe('createGifFile', () => {
  it('has one frame for each cut, in cut order', async () => {
    const { createGif } = await setUpStrip();

    expect(identifyCuts(await createGif())).toEqual([0, 1, 2, 3]);
  });

  it('has the aspect ratio of the cell and a longest edge of 720 px', async () => {
    const { createGif } = await setUpStrip({ layoutId: 'strip2' });

    expect(await createGif()).toMatchObject({ width: 512, height: 720 });
  });

  it('omits the loop extension when the loop is off', async () => {
    const { createGif } = await setUpStrip({ layoutId: 'strip2' });

    expect(await createGif({ isLooping: false })).toMatchObject({
      hasLoopExtension: false,
      playCount: 1,
    });
  });

  it('returns through the cuts when playing back and forth', async () => {
    const { createGif } = await setUpStrip();

    expect(identifyCuts(await createGif({ isBackAndForth: true }))).toEqual([
      0, 1, 2, 3, 2, 1,
    ]);
  });

  it('gives every cached frame the new delay', async () => {
    const { createGif } = await setUpStrip({ layoutId: 'strip3' });
    await createGif({ delayMs: 200 });

    const gif = await createGif({ delayMs: 2000 });

    expect(gif.delaysMs).toEqual([2000, 2000, 2000]);
  });

  it('applies a newly chosen filter in place of the cached frames', async () => {
    const { createGif } = await setUpStrip({ layoutId: 'strip2' });
    await createGif();

    const gif = await createGif({ filterId: 'mono' });

    const [red, green] = gif.frames[0].getPixel(100, 100);
    expect(Math.abs(red - green)).toBeLessThan(8);
  });

  it('reads each cut once, whatever the playback', async () => {
    const { services, createFile } = await setUpStrip({ layoutId: 'strip3' });
    const readBytes = jest.spyOn(services.files, 'readBytes');

    await createFile({ isBackAndForth: true });
    await createFile({ delayMs: 900, isLooping: false });

    expect(readBytes).toHaveBeenCalledTimes(3);
  });

  it('reports progress after each frame', async () => {
    const { createFile } = await setUpStrip({ layoutId: 'strip3' });
    const onProgress = jest.fn();

    await createFile({}, { onProgress });

    expect(onProgress.mock.calls).toEqual([[1], [2], [3]]);
  });

  it('stops at the current frame after an abort, and writes no file', async () => {
    const { services, createFile } = await setUpStrip();
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const file = await createFile(
      {},
      { onProgress, signal: controller.signal },
    );

    expect(file).toBeNull();
    expect(onProgress).toHaveBeenCalledTimes(1);
    expect(await listTemporaryFiles(services)).toEqual([]);
  });

  it('rejects when a cut is missing', async () => {
    const { services, strip, createFile } = await setUpStrip();
    await services.files.delete(getStripCellSources(strip)[1].path);

    await expect(createFile()).rejects.toThrow(UnreadableCutError);
  });

  it('disposes every Skia object', async () => {
    const { createFile } = await setUpStrip({ layoutId: 'strip2' });
    const watcher = watchSkiaObjects();

    await createFile().finally(watcher.stop);

    expect(watcher.listLiveTypes()).toEqual([]);
  });

  it('keeps nine noisy high-quality cuts under 5 MB', async () => {
    const { services, strip, createFile } = await setUpStrip({
      layoutId: 'grid9',
    });
    const noise = { type: 'gaussian', mean: 128, sigma: 60 };
    const noisyCut = await sharp({
      create: { width: 1800, height: 2400, channels: 3, noise },
    })
      .jpeg()
      .toBuffer();
    for (const { path } of getStripCellSources(strip)) {
      await services.files.writeBytes(path, new Uint8Array(noisyCut));
    }

    const file = await createFile();

    expect(await services.files.getByteCount(file.path)).toBeLessThan(
      5_000_000,
    );
  });
});
