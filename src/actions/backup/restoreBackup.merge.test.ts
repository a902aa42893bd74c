import { createTestServices } from '@test/createTestServices';
import { restoreBytes } from '@test/storage/backupFiles';
import { FAULT_TYPES, runWithEachFault } from '@test/storage/faults';
import {
  expectConsistentStorage,
  resetKeyValueStore,
  restartApp,
  snapshotStrips,
} from '@test/storage/libraryState';
import {
  createOtherPhoneBackup,
  seedLocalLibrary,
} from '@test/storage/restoreSupport';

import { useSettingsStore } from '@/stores/settings.store';
import { useStatsStore } from '@/stores/stats.store';

import { getStripLocation } from '../storage/locations';

let backupBytes;
let backupLibrary;

beforeAll(async () => {
  ({ backupBytes, backupLibrary } = await createOtherPhoneBackup());
});

const mergeBackup = (services) => restoreBytes(services, backupBytes, 'merge');

describe('restore with merge', () => {
  it('reports how many strips it added and skipped', async () => {
    const services = createTestServices();
    await seedLocalLibrary(services);

    expect(await mergeBackup(services)).toEqual({
      addedCount: 2,
      skippedCount: 1,
    });
    await expectConsistentStorage(services);
  });

  it('keeps the local version of an existing id', async () => {
    const services = createTestServices();
    const { strips } = await seedLocalLibrary(services);

    await mergeBackup(services);

    expect(await snapshotStrips(services)).toEqual(
      expect.arrayContaining(strips),
    );
  });

  it('keeps the local settings', async () => {
    const services = createTestServices();
    await seedLocalLibrary(services);

    await mergeBackup(services);

    expect(useSettingsStore.getState().leadInSec).toBe(1);
  });

  it('raises the stats to the count in the merged library', async () => {
    const services = createTestServices();
    await seedLocalLibrary(services);

    await mergeBackup(services);

    expect(useStatsStore.getState()).toMatchObject({
      stripsMade: 4,
      cutsTaken: 4,
    });
  });

  it('brings back a strip that a corrupt record had hidden', async () => {
    const services = createTestServices();
    await seedLocalLibrary(services);
    await services.files.writeText(getStripLocation(1, 'shared').path, '{');
    await resetKeyValueStore(services);
    await restartApp(services);

    await mergeBackup(services);

    expect(await snapshotStrips(services)).toEqual(
      expect.arrayContaining(backupLibrary.strips),
    );
  });

  it.each(FAULT_TYPES)(
    'leaves the local strips and only whole new ones after a %s at each write',
    (type) =>
      runWithEachFault(type, {
        arrange: seedLocalLibrary,
        act: mergeBackup,
        assert: async (services, { strips: localStrips }) => {
          await restartApp(services);
          const strips = await snapshotStrips(services);
          expect(strips).toEqual(expect.arrayContaining(localStrips));
          expect([...localStrips, ...backupLibrary.strips]).toEqual(
            expect.arrayContaining(strips),
          );
          await expectConsistentStorage(services);
        },
      }),
  );
});
