import { createTestServices } from '@test/createTestServices';
import { CUT_COLORS, decodeImage } from '@test/images';
import { identifyCut } from '@test/output/cutColors';
import { listTemporaryFiles } from '@test/output/listTemporaryFiles';
import { seedStrips } from '@test/seedStrips';
import { watchSkiaObjects } from '@test/watchSkiaObjects';

import { getStripCellSources } from '../stripPaths';
import { createPrintFiles } from './createPrintFiles';

/** A frame in a colour that `identifyCut` names and no cut of these tests has. */
const createFrame = (colorIndex) => ({
  frameId: 'custom',
  customFrame: {
    style: 'solid',
    colors: [CUT_COLORS[colorIndex], CUT_COLORS[colorIndex]],
  },
});

const setUpStrips = async (...stripOverrides) => {
  const services = createTestServices();
  const strips = await seedStrips(services, stripOverrides);
  const createSheets = async (sheets, hasCutMarks = false) => {
    const files = await createPrintFiles(services, { sheets, hasCutMarks });
    return Promise.all(
      files.map(async ({ path }) =>
        decodeImage(await services.files.readBytes(path)),
      ),
    );
  };
  return { services, strips, ids: strips.map(({ id }) => id), createSheets };
};

/** Returns the bounds of the pixels that have the colour of one cut. */
const findCutBounds = (sheet, cutIndex, center) => {
  const measureRun = (stepX, stepY) => {
    let length = 0;
    while (
      identifyCut(
        sheet.getPixel(center.x + stepX * length, center.y + stepY * length),
      ) === cutIndex
    ) {
      length += 1;
    }
    return length;
  };
  const left = center.x - measureRun(-1, 0) + 1;
  return {
    left,
    width: center.x + measureRun(1, 0) - left,
    height: measureRun(0, -1) + measureRun(0, 1) - 1,
  };
};

describe('createPrintFiles', () => {
  it('makes an opaque 1200×1800 sheet tagged 300 dpi', async () => {
    const { ids, createSheets } = await setUpStrips({
      format: 'png',
      radius: 60,
    });

    const [sheet] = await createSheets([ids]);

    expect(sheet).toMatchObject({
      width: 1200,
      height: 1800,
      density: 300,
      hasAlpha: false,
    });
  });

  it('draws each frame to the corners of its tile, split at x = 600', async () => {
    const { ids, createSheets } = await setUpStrips(
      { ...createFrame(6), radius: 60 },
      createFrame(7),
    );

    const [sheet] = await createSheets([ids]);

    const identifyRow = (y) =>
      [0, 594, 606, 1199].map((x) => identifyCut(sheet.getPixel(x, y)));
    expect(identifyRow(0)).toEqual([6, 6, 7, 7]);
    expect(identifyRow(1799)).toEqual([6, 6, 7, 7]);
  });

  it('keeps the photos of a strip without a margin 36 px inside its tile', async () => {
    const { ids, createSheets } = await setUpStrips({ margin: 0 });

    const [sheet] = await createSheets([[...ids, ...ids]]);

    const { left } = findCutBounds(sheet, 0, { x: 300, y: 220 });
    expect(left).toBeGreaterThanOrEqual(36);
    expect(left).toBeLessThanOrEqual(38);
  });

  it('keeps the aspect ratio of the cells of a rotated strip', async () => {
    const { ids, createSheets } = await setUpStrips({ layoutId: 'grid4' });

    const [sheet] = await createSheets([[...ids, ...ids]]);

    const { width, height } = findCutBounds(sheet, 0, { x: 280, y: 660 });
    expect(height / width).toBeCloseTo(560 / 760, 1);
  });

  it.each([true, false])(
    'has a line between two white strips only with cut marks (%s)',
    async (hasCutMarks) => {
      const { ids, createSheets } = await setUpStrips({});

      const [sheet] = await createSheets([[...ids, ...ids]], hasCutMarks);

      const [red] = sheet.getPixel(600, 12);
      expect(red < 128).toBe(hasCutMarks);
    },
  );

  it('writes one file for each sheet, in order', async () => {
    const { ids, createSheets } = await setUpStrips(
      createFrame(6),
      createFrame(7),
    );

    const sheets = await createSheets([[ids[0]], [ids[1]]]);

    expect(sheets.map((sheet) => identifyCut(sheet.getPixel(10, 10)))).toEqual([
      6, 7,
    ]);
  });

  it('reads the cuts of a repeated strip once', async () => {
    const { services, ids } = await setUpStrips({});
    const readBytes = jest.spyOn(services.files, 'readBytes');

    await createPrintFiles(services, {
      sheets: [Array(8).fill(ids[0])],
      hasCutMarks: false,
    });

    expect(readBytes).toHaveBeenCalledTimes(4);
  });

  it('keeps only the current sheet’s tile images alive', async () => {
    const { services, ids, createSheets } = await setUpStrips({}, {});
    // The font provider lives for the process.
    await createSheets([ids]);
    const watcher = watchSkiaObjects();
    const liveCounts = [];

    await createPrintFiles(
      services,
      { sheets: [ids, ids], hasCutMarks: true },
      { onProgress: () => liveCounts.push(watcher.listLiveTypes().length) },
    ).finally(watcher.stop);

    expect(liveCounts).toEqual([1, 2, 1, 2]);
    expect(watcher.listLiveTypes()).toEqual([]);
  });

  it('counts progress in tiles across the sheets', async () => {
    const { services, ids } = await setUpStrips({}, {});
    const onProgress = jest.fn();

    await createPrintFiles(
      services,
      { sheets: [ids, ids], hasCutMarks: false },
      { onProgress },
    );

    expect(onProgress.mock.calls).toEqual([[1], [2], [3], [4]]);
  });

  it('deletes the finished sheets after an abort', async () => {
    const { services, ids } = await setUpStrips({});
    const controller = new AbortController();

    const files = await createPrintFiles(
      services,
      { sheets: [ids, ids], hasCutMarks: false },
      { signal: controller.signal, onProgress: () => controller.abort() },
    );

    expect(files).toEqual([]);
    expect(await listTemporaryFiles(services)).toEqual([]);
  });

  it('names the strip with a missing cut, and deletes the finished sheets', async () => {
    const { services, strips, ids, createSheets } = await setUpStrips({}, {});
    await services.files.delete(getStripCellSources(strips[1])[0].path);

    await expect(createSheets([[ids[0]], [ids[1]]])).rejects.toMatchObject({
      stripId: ids[1],
    });
    expect(await listTemporaryFiles(services)).toEqual([]);
  });
});
