import { createTestServices } from '@test/createTestServices';
import { seedDraft, seedStrip } from '@test/seedStrips';
import { FAULT_TYPES, runWithEachFault } from '@test/storage/faults';
import {
  expectConsistentStorage,
  getStripIds,
  resetKeyValueStore,
  restartApp,
  snapshotStrips,
} from '@test/storage/libraryState';

import { getStripDesign, getStripImageFiles } from '@/models/strip';
import { useDraftStore } from '@/stores/draft.store';
import { useStatsStore } from '@/stores/stats.store';

import { deleteStrips } from './deleteStrips';
import { updateDraft } from './draft';
import { readStrip } from './readStrip';
import { saveStrip } from './saveStrip';
import { startStripEdit } from './startStripEdit';
import { getStripFilePath } from './stripPaths';
import { updateStrip } from './updateStrip';

jest.mock('@/rendering/exportStrip', () =>
  require('@test/storage/fakeExportStrip'),
);

const IDENTITY = {
  id: 'source',
  createdAt: '2026-05-05T05:05:05.005Z',
  note: 'Our trip',
  favourite: true,
};

/** Seeds a strip with a white frame, and starts an edit that changes it to mint. */
const arrangeEdit = async (services) => {
  await restartApp(services);
  await seedStrip(services, { ...IDENTITY, layoutId: 'strip2' });
  const [oldStrip] = await snapshotStrips(services);
  await startStripEdit(services, IDENTITY.id);
  await updateDraft(services, (draft) => ({
    ...draft,
    design: { ...draft.design, frameId: 'mint' },
  }));
  return { oldStrip };
};

const saveOverStrip = (services) => saveStrip(services, { mode: 'overwrite' });

describe('startStripEdit', () => {
  it('opens the whole design in the Editor', async () => {
    const services = createTestServices();
    const strip = await seedStrip(services, {
      frameId: 'ocean',
      margin: 99,
      format: 'png',
      scale: 2,
    });

    await startStripEdit(services, strip.id);

    expect(useDraftStore.getState().draft).toMatchObject({
      stage: 'editing',
      design: getStripDesign(strip),
      exportOptions: { format: 'png', scale: 2 },
      sourceStripId: strip.id,
    });
  });

  it('keeps the previous draft when a cut is missing', async () => {
    const services = createTestServices();
    const draft = await seedDraft(services);
    const strip = await seedStrip(services);
    await services.files.delete(
      getStripFilePath(strip.id, strip.cuts[2].filePath),
    );

    await expect(startStripEdit(services, strip.id)).rejects.toThrow();

    await restartApp(services);
    expect(useDraftStore.getState().draft).toEqual(draft);
  });
});

describe('saving over a strip', () => {
  it('keeps its id, date, note and favourite', async () => {
    const services = createTestServices();
    await arrangeEdit(services);

    await saveOverStrip(services);

    expect(await snapshotStrips(services)).toMatchObject([
      { ...IDENTITY, frameId: 'mint' },
    ]);
  });

  it('keeps a note that was written during the edit', async () => {
    const services = createTestServices();
    await arrangeEdit(services);
    await updateStrip(services, IDENTITY.id, { note: 'Changed' });

    await saveOverStrip(services);

    expect((await readStrip(services, IDENTITY.id)).note).toBe('Changed');
  });

  it('gives every image a new file name and deletes the old files', async () => {
    const services = createTestServices();
    const { oldStrip } = await arrangeEdit(services);

    await saveOverStrip(services);

    for (const { filePath } of getStripImageFiles(oldStrip)) {
      expect(
        await services.files.exists(getStripFilePath(IDENTITY.id, filePath)),
      ).toBe(false);
    }
    await expectConsistentStorage(services);
  });

  it('does not count it again', async () => {
    const services = createTestServices();
    await arrangeEdit(services);

    await saveOverStrip(services);

    expect(useStatsStore.getState().stripsMade).toBe(0);
  });

  it('adds a strip when the original was deleted during the edit', async () => {
    const services = createTestServices();
    await arrangeEdit(services);
    await deleteStrips(services, [IDENTITY.id]);

    await saveOverStrip(services);

    expect(await snapshotStrips(services)).toMatchObject([{ frameId: 'mint' }]);
  });

  it('leaves the old strip intact when it rejects at any write', () =>
    runWithEachFault('failure', {
      arrange: arrangeEdit,
      act: saveOverStrip,
      assert: async (services, { oldStrip, isResolved }) => {
        const expectedStrip = isResolved ? { frameId: 'mint' } : oldStrip;
        expect(await snapshotStrips(services)).toMatchObject([expectedStrip]);
      },
    }));

  it.each(FAULT_TYPES)(
    'leaves the new strip, or the old one and the draft, after a %s at each write',
    (type) =>
      runWithEachFault(type, {
        arrange: arrangeEdit,
        act: saveOverStrip,
        assert: async (services, { oldStrip }) => {
          await restartApp(services);
          const expectedStrip = useDraftStore.getState().draft
            ? oldStrip
            : { ...IDENTITY, frameId: 'mint' };
          expect(await snapshotStrips(services)).toMatchObject([expectedStrip]);
          await expectConsistentStorage(services);
        },
      }),
  );

  it('leaves one whole strip after a kill at each write and the loss of the key-value store', () =>
    runWithEachFault('kill', {
      arrange: arrangeEdit,
      act: saveOverStrip,
      assert: async (services) => {
        await resetKeyValueStore(services);
        await restartApp(services);
        expect(getStripIds()).toEqual([IDENTITY.id]);
        await expectConsistentStorage(services);
      },
    }));
});

describe('saving a copy', () => {
  it('leaves the copy whole when the original is deleted', async () => {
    const services = createTestServices();
    const { oldStrip } = await arrangeEdit(services);
    await saveStrip(services, { mode: 'copy' });

    await deleteStrips(services, [IDENTITY.id]);

    const [copy] = await snapshotStrips(services);
    expect(copy.imageHashes.slice(2)).toEqual(oldStrip.imageHashes.slice(2));
  });

  it('leaves the original whole when the copy is deleted', async () => {
    const services = createTestServices();
    const { oldStrip } = await arrangeEdit(services);
    const { stripId } = await saveStrip(services, { mode: 'copy' });

    await deleteStrips(services, [stripId]);

    expect(await snapshotStrips(services)).toEqual([oldStrip]);
  });
});
