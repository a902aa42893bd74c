import { createTestServices } from '@test/createTestServices';
import { seedDraft, seedStrip } from '@test/seedStrips';
import { exportStrip } from '@test/storage/fakeExportStrip';
import { FAULT_TYPES, runWithEachFault } from '@test/storage/faults';
import {
  expectConsistentStorage,
  getStripIds,
  restartApp,
  snapshotStrips,
} from '@test/storage/libraryState';

import { DEFAULT_CROP } from '@/models/crop';
import { DRAFTS_DIRECTORY, getShotPath } from '@/models/draft';
import { useDraftStore } from '@/stores/draft.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useStatsStore } from '@/stores/stats.store';

import { discardDraft } from './draft';
import { readStrip } from './readStrip';
import { saveStrip } from './saveStrip';
import { getStripCellSources } from './stripPaths';

jest.mock('@/rendering/exportStrip', () =>
  require('@test/storage/fakeExportStrip'),
);

const saveNewStrip = (services) => saveStrip(services, { mode: 'new' });

describe('saveStrip', () => {
  it("stores the draft's design and capture time", async () => {
    const services = createTestServices();
    const draft = await seedDraft(services, {
      design: { frameId: 'mint', gap: 3 },
    });

    const { stripId } = await saveNewStrip(services);

    await restartApp(services);
    expect(await readStrip(services, stripId)).toMatchObject({
      ...draft.design,
      createdAt: draft.createdAt,
    });
  });

  it('keeps only the chosen shots, in cell order and with their crops', async () => {
    const services = createTestServices();
    const crop = { zoom: 2, centerX: 0.25, centerY: 0.75 };
    const cells = [
      { shotIndex: 3, crop },
      { shotIndex: 0, crop: DEFAULT_CROP },
    ];
    const draft = await seedDraft(services, {
      layoutId: 'strip2',
      shotCount: 4,
      cells,
    });
    const readShot = (index) =>
      services.files.readBytes(
        getShotPath(draft.id, draft.shots[index].filePath),
      );
    const expectedCuts = [await readShot(3), await readShot(0)];

    const { stripId } = await saveNewStrip(services);

    const sources = getStripCellSources(await readStrip(services, stripId));
    expect(
      await Promise.all(
        sources.map(({ path }) => services.files.readBytes(path)),
      ),
    ).toEqual(expectedCuts);
    expect(sources.map((source) => source.crop)).toEqual([crop, DEFAULT_CROP]);
    await expectConsistentStorage(services);
  });

  it('discards the draft and its shots', async () => {
    const services = createTestServices();
    await seedDraft(services);

    await saveNewStrip(services);

    expect(useDraftStore.getState().draft).toBeNull();
    expect(await services.files.listDirectory(DRAFTS_DIRECTORY)).toEqual([]);
  });

  it('remembers the frame, filter and font for the next strip', async () => {
    const services = createTestServices();
    await seedDraft(services, {
      design: { frameId: 'film', filterId: 'sepia' },
    });

    await saveNewStrip(services);

    await restartApp(services);
    expect(useSettingsStore.getState().lastStyle).toEqual({
      frameId: 'film',
      customFrame: null,
      filterId: 'sepia',
      font: 0,
    });
  });

  it('counts the strip with its layout and frame', async () => {
    const services = createTestServices();
    await seedDraft(services, {
      layoutId: 'wide2',
      design: { frameId: 'pop' },
    });

    await saveNewStrip(services);

    expect(useStatsStore.getState()).toEqual({
      stripsMade: 1,
      cutsTaken: 0,
      layoutCounts: { wide2: 1 },
      frameCounts: { pop: 1 },
    });
  });

  it('records the scale that was really used', async () => {
    const services = createTestServices();
    const draft = await seedDraft(services, {
      exportOptions: { format: 'png', scale: 2 },
    });
    exportStrip.mockResolvedValueOnce(
      await exportStrip(services, draft.design, [], { scale: 1 }),
    );

    const { stripId, isScaleReduced } = await saveNewStrip(services);

    expect(isScaleReduced).toBe(true);
    expect(await readStrip(services, stripId)).toMatchObject({
      format: 'png',
      scale: 1,
    });
  });

  it('saves once on a double call', async () => {
    const services = createTestServices();
    await seedDraft(services);

    const results = await Promise.all([
      saveNewStrip(services),
      saveNewStrip(services),
    ]);

    expect(results[1]).toEqual(results[0]);
    expect(exportStrip).toHaveBeenCalledTimes(1);
  });

  it('does not bring back a draft that was discarded while it rendered', async () => {
    const services = createTestServices();
    await seedDraft(services);

    await Promise.allSettled([saveNewStrip(services), discardDraft(services)]);

    await restartApp(services);
    expect(useDraftStore.getState().draft).toBeNull();
  });

  it('keeps a draft that was started while it committed', async () => {
    const services = createTestServices();
    await seedDraft(services);
    let nextDraft;
    jest
      .spyOn(services.keyValue, 'setItem')
      .mockImplementationOnce(async () => {
        nextDraft = await seedDraft(services);
      });

    await saveNewStrip(services);

    await restartApp(services);
    expect(useDraftStore.getState().draft).toEqual(nextDraft);
  });

  it('refuses a draft with an empty cell', async () => {
    const services = createTestServices();
    await seedDraft(services, { takenCount: 3 });

    await expect(saveNewStrip(services)).rejects.toThrow('empty cell');
  });

  it('loses nothing after a failed read of the library', async () => {
    const services = createTestServices();
    await seedStrip(services, { createdAt: '2020-01-01T00:00:00.000Z' });
    const [oldStrip] = await snapshotStrips(services);
    const multiGet = jest
      .spyOn(services.keyValue, 'multiGet')
      .mockRejectedValue(new Error('I/O error'));
    await restartApp(services);
    await seedDraft(services);

    const { stripId } = await saveNewStrip(services);

    multiGet.mockRestore();
    await restartApp(services);
    expect(await snapshotStrips(services)).toEqual([
      expect.objectContaining({ id: stripId }),
      oldStrip,
    ]);
  });

  describe('interrupted at each write', () => {
    const arrange = async (services) => {
      await restartApp(services);
      return { draft: await seedDraft(services, { layoutId: 'strip2' }) };
    };

    it.each(FAULT_TYPES)(
      'by a %s leaves the whole strip or the draft, never both',
      (type) =>
        runWithEachFault(type, {
          arrange,
          act: saveNewStrip,
          assert: async (services, { draft }) => {
            await restartApp(services);
            const expectedDraft = getStripIds().length === 0 ? draft : null;
            expect(useDraftStore.getState().draft).toEqual(expectedDraft);
            await expectConsistentStorage(services);
          },
        }),
    );

    it('by a failure can be retried, and gives one strip', () =>
      runWithEachFault('failure', {
        arrange,
        act: saveNewStrip,
        assert: async (services, { isResolved }) => {
          if (!isResolved) await saveNewStrip(services);
          await restartApp(services);
          expect(getStripIds()).toHaveLength(1);
          await expectConsistentStorage(services);
        },
      }));

    it.each(FAULT_TYPES)('by a %s never counts the strip twice', (type) =>
      runWithEachFault(type, {
        arrange,
        act: saveNewStrip,
        assert: async (services) => {
          await restartApp(services);
          expect(useStatsStore.getState().stripsMade).toBeLessThanOrEqual(
            getStripIds().length,
          );
        },
      }),
    );
  });
});
