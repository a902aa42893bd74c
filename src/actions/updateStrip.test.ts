import { createTestServices } from '@test/createTestServices';
import { seedStrip, seedStrips } from '@test/seedStrips';
import { FAULT_TYPES, runWithEachFault } from '@test/storage/faults';
import {
  resetKeyValueStore,
  restartApp,
  snapshotStrips,
} from '@test/storage/libraryState';

import { useLibraryStore } from '@/stores/library.store';

import { readStrip } from './readStrip';
import { getStripLocation } from './storage/locations';
import { updateStrip } from './updateStrip';

describe('updateStrip', () => {
  it("writes only that strip's record for a favourite", async () => {
    const services = createTestServices();
    await seedStrips(services, [{}, { id: 'target' }, {}]);
    const { files, keyValue } = services;
    const spies = [
      jest.spyOn(files, 'writeText'),
      jest.spyOn(files, 'writeBytes'),
      jest.spyOn(keyValue, 'setItem'),
      jest.spyOn(keyValue, 'multiSet'),
    ];

    await updateStrip(services, 'target', { favourite: true });

    const { key, path } = getStripLocation(1, 'target');
    const writeTargets = spies.flatMap((spy) =>
      spy.mock.calls.map(([target]) => target),
    );
    expect(writeTargets).toEqual([`${path}.pending`, key]);
  });

  it("replaces only that strip's summary", async () => {
    const services = createTestServices();
    await seedStrips(services, [{}, { id: 'target' }]);
    const [otherSummary] = useLibraryStore.getState().summaries;

    await updateStrip(services, 'target', { favourite: true });

    const { summaries } = useLibraryStore.getState();
    expect(summaries[0]).toBe(otherSummary);
    expect(summaries[1].favourite).toBe(true);
  });

  it('keeps both of two concurrent changes', async () => {
    const services = createTestServices();
    const { id } = await seedStrip(services);

    await Promise.all([
      updateStrip(services, id, { favourite: true }),
      updateStrip(services, id, { note: 'Hi' }),
    ]);

    expect(await readStrip(services, id)).toMatchObject({
      favourite: true,
      note: 'Hi',
    });
  });

  it('rejects for a strip that is not in the library', async () => {
    await expect(
      updateStrip(createTestServices(), 'absent', { note: 'Hi' }),
    ).rejects.toThrow('absent');
  });

  it.each(FAULT_TYPES)(
    'leaves a whole strip.json after a %s at each write',
    (type) =>
      runWithEachFault(type, {
        arrange: (services) => seedStrip(services, { note: 'Old' }),
        act: (services, { id }) => updateStrip(services, id, { note: 'New' }),
        assert: async (services) => {
          await resetKeyValueStore(services);
          await restartApp(services);
          expect(await snapshotStrips(services)).toMatchObject([
            { note: expect.stringMatching(/^(Old|New)$/) },
          ]);
        },
      }),
  );
});
