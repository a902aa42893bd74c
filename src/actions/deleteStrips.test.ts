import { createTestServices } from '@test/createTestServices';
import { seedStrip, seedStrips } from '@test/seedStrips';
import { FAULT_TYPES, runWithEachFault } from '@test/storage/faults';
import {
  expectConsistentStorage,
  getStripIds,
  restartApp,
  snapshotStrips,
} from '@test/storage/libraryState';

import { useStatsStore } from '@/stores/stats.store';

import { deleteStrips } from './deleteStrips';
import { recordStripMade } from './recordStats';

describe('deleteStrips', () => {
  it('removes the files and keys of those strips only', async () => {
    const services = createTestServices();
    await restartApp(services);
    await seedStrips(services, [{ id: 'a' }, { id: 'b' }, { id: 'c' }]);

    await deleteStrips(services, ['a', 'c']);

    expect(getStripIds()).toEqual(['b']);
    await expectConsistentStorage(services);
  });

  it('leaves the stats unchanged', async () => {
    const services = createTestServices();
    const strip = await seedStrip(services);
    await recordStripMade(services, strip);

    await deleteStrips(services, [strip.id]);

    await restartApp(services);
    expect(useStatsStore.getState().stripsMade).toBe(1);
  });

  it('reports progress after each strip', async () => {
    const services = createTestServices();
    await seedStrips(services, [{ id: 'a' }, { id: 'b' }]);
    const onProgress = jest.fn();

    await deleteStrips(services, ['a', 'b'], onProgress);

    expect(onProgress.mock.calls).toEqual([[1], [2]]);
  });

  it('continues after a failure and counts it', async () => {
    const services = createTestServices();
    await seedStrips(services, [{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
    jest
      .spyOn(services.files, 'move')
      .mockRejectedValueOnce(new Error('I/O error'));

    const result = await deleteStrips(services, ['a', 'b', 'c']);

    expect(result).toEqual({ deletedCount: 2, failedCount: 1 });
    expect(getStripIds()).toEqual(['a']);
  });

  it.each(FAULT_TYPES)(
    'leaves each strip whole or gone after a %s at each write',
    (type) =>
      runWithEachFault(type, {
        arrange: async (services) => {
          await seedStrips(services, [{ id: 'a' }, { id: 'b' }]);
          return { oldStrips: await snapshotStrips(services) };
        },
        act: (services) => deleteStrips(services, ['a', 'b']),
        assert: async (services, { oldStrips }) => {
          await restartApp(services);
          expect(oldStrips).toEqual(
            expect.arrayContaining(await snapshotStrips(services)),
          );
          await expectConsistentStorage(services);
        },
      }),
  );
});
