import { createTestServices } from '@test/createTestServices';
import { seedStrip, seedStrips } from '@test/seedStrips';
import { createBackupBytes, restoreBytes } from '@test/storage/backupFiles';
import { FAULT_TYPES, runWithEachFault } from '@test/storage/faults';
import {
  expectConsistentStorage,
  getStripIds,
  resetKeyValueStore,
  restartApp,
  snapshotLibrary,
  snapshotStrips,
} from '@test/storage/libraryState';
import { resetStores } from '@test/zustandMock';

import { useSettingsStore } from '@/stores/settings.store';
import { useStatsStore } from '@/stores/stats.store';

import { deleteStrips } from '../deleteStrips';
import { recordStripMade } from '../recordStats';
import { getStripLocation } from '../storage/locations';
import { TEMPORARY_DIRECTORY } from '../temporaryFiles';
import { updateSettings } from '../updateSettings';

const seedLibrary = async (services, { stripIds, note, leadInSec }) => {
  await restartApp(services);
  const overridesList = stripIds.map((id) => ({
    id,
    note,
    layoutId: 'square',
  }));
  for (const strip of await seedStrips(services, overridesList)) {
    await recordStripMade(services, strip);
  }
  await updateSettings(services, { leadInSec });
  return snapshotLibrary(services);
};

const seedLocalLibrary = (services) =>
  seedLibrary(services, {
    stripIds: ['local', 'shared'],
    note: 'Local',
    leadInSec: 1,
  });

let backupBytes;
let backupLibrary;

beforeAll(async () => {
  const otherPhone = createTestServices();
  backupLibrary = await seedLibrary(otherPhone, {
    stripIds: ['first', 'second', 'shared'],
    note: 'From the backup',
    leadInSec: 9,
  });
  backupBytes = await createBackupBytes(otherPhone);
  resetStores();
});

const replaceWithBackup = (services) =>
  restoreBytes(services, backupBytes, 'replace');
const mergeBackup = (services) => restoreBytes(services, backupBytes, 'merge');

describe('restore with replace', () => {
  it('returns deleted strips with byte-identical images, notes and settings', async () => {
    const services = createTestServices();
    const expectedLibrary = await seedLocalLibrary(services);
    const bytes = await createBackupBytes(services);
    await deleteStrips(services, getStripIds());
    await updateSettings(services, { leadInSec: 6 });

    await restoreBytes(services, bytes, 'replace');

    expect(await snapshotLibrary(services)).toEqual(expectedLibrary);
  });

  it('removes the current strips with their files and keys', async () => {
    const services = createTestServices();
    await seedLocalLibrary(services);

    await replaceWithBackup(services);

    expect(await snapshotLibrary(services)).toEqual(backupLibrary);
    await expectConsistentStorage(services);
  });

  it('survives the loss of the key-value store', async () => {
    const services = createTestServices();
    await seedLocalLibrary(services);
    await replaceWithBackup(services);
    await resetKeyValueStore(services);

    await restartApp(services);

    expect(await snapshotLibrary(services)).toEqual(backupLibrary);
  });

  it('keeps the old library when the new one does not read back', async () => {
    const services = createTestServices();
    const localLibrary = await seedLocalLibrary(services);
    jest
      .spyOn(services.keyValue, 'multiGet')
      .mockRejectedValueOnce(new Error('I/O error'));

    await expect(replaceWithBackup(services)).rejects.toThrow('I/O error');

    await restartApp(services);
    expect(await snapshotLibrary(services)).toEqual(localLibrary);
  });

  const arrange = async (services) => ({
    localLibrary: await seedLocalLibrary(services),
  });

  it('shows the old library after a failure at any write, unless it resolved', () =>
    runWithEachFault('failure', {
      arrange,
      act: replaceWithBackup,
      assert: async (services, { localLibrary, isResolved }) => {
        await restartApp(services);
        expect(await snapshotLibrary(services)).toEqual(
          isResolved ? backupLibrary : localLibrary,
        );
        await expectConsistentStorage(services);
      },
    }));

  it.each([
    ['a kill', async () => {}],
    ['a kill and the loss of the key-value store', resetKeyValueStore],
  ])('shows the whole old or new library after %s at each write', (_, damage) =>
    runWithEachFault('kill', {
      arrange,
      act: replaceWithBackup,
      assert: async (services, { localLibrary }) => {
        await damage(services);
        await restartApp(services);
        expect([localLibrary, backupLibrary]).toContainEqual(
          await snapshotLibrary(services),
        );
        await expectConsistentStorage(services);
      },
    }),
  );

  it('keeps a strip saved after a killed restore when the key-value store is lost later', () =>
    runWithEachFault('kill', {
      arrange,
      act: replaceWithBackup,
      assert: async (services) => {
        await restartApp(services);
        await seedStrip(services, { id: 'later', layoutId: 'square' });
        await resetKeyValueStore(services);
        await restartApp(services);
        expect(getStripIds()).toContain('later');
      },
    }));
});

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

describe.each(['merge', 'replace'])('restore with %s', (mode) => {
  it.each([0.1, 0.6, 0.8])(
    'changes nothing when it is cancelled at %d',
    async (cancelFraction) => {
      const services = createTestServices();
      const localLibrary = await seedLocalLibrary(services);
      const controller = new AbortController();
      const onProgress = (fraction) =>
        fraction >= cancelFraction && controller.abort();

      await expect(
        restoreBytes(services, backupBytes, mode, {
          signal: controller.signal,
          onProgress,
        }),
      ).rejects.toThrow();

      expect(await snapshotLibrary(services)).toEqual(localLibrary);
      await expectConsistentStorage(services);
    },
  );

  it('deletes its copy of the zip', async () => {
    const services = createTestServices();

    await restoreBytes(services, backupBytes, mode);

    expect(await services.files.listDirectory(TEMPORARY_DIRECTORY)).toEqual([]);
  });
});
