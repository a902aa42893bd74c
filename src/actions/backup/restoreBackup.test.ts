import { createTestServices } from '@test/createTestServices';
import { listTemporaryFiles } from '@test/output/listTemporaryFiles';
import { seedStrip } from '@test/seedStrips';
import { createBackupBytes, restoreBytes } from '@test/storage/backupFiles';
import { runWithEachFault } from '@test/storage/faults';
import {
  expectConsistentStorage,
  getStripIds,
  resetKeyValueStore,
  restartApp,
  snapshotLibrary,
  snapshotStrips,
} from '@test/storage/libraryState';
import {
  createOtherPhoneBackup,
  seedLocalLibrary,
} from '@test/storage/restoreSupport';

import { deleteStrips } from '../deleteStrips';
import { updateSettings } from '../updateSettings';

let backupBytes;
let backupLibrary;

beforeAll(async () => {
  ({ backupBytes, backupLibrary } = await createOtherPhoneBackup());
});

const replaceWithBackup = (services) =>
  restoreBytes(services, backupBytes, 'replace');

describe('restore with replace', () => {
  it('acceptance 11: returns deleted strips with byte-identical images, notes and settings', async () => {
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

  it('reports progress while it moves the strips into the library', async () => {
    const onProgress = jest.fn();

    await restoreBytes(createTestServices(), backupBytes, mode, { onProgress });

    const [lastFraction] = onProgress.mock.lastCall;
    expect(lastFraction).toBeGreaterThan(0.9);
  });

  it('finishes when it is cancelled after the commit has started', async () => {
    const services = createTestServices();
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0.9 && controller.abort();

    await restoreBytes(services, backupBytes, mode, {
      signal: controller.signal,
      onProgress,
    });

    expect(controller.signal.aborted).toBe(true);
    expect(await snapshotStrips(services)).toEqual(backupLibrary.strips);
  });

  it('deletes its copy of the zip', async () => {
    const services = createTestServices();

    await restoreBytes(services, backupBytes, mode);

    expect(await listTemporaryFiles(services)).toEqual([]);
  });
});
