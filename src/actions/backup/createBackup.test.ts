import { createTestServices } from '@test/createTestServices';
import { listTemporaryFiles } from '@test/output/listTemporaryFiles';
import { seedStrip, seedStrips } from '@test/seedStrips';
import { createBackupBytes, unzipBytes } from '@test/storage/backupFiles';
import { FAULT_TYPES, runWithEachFault } from '@test/storage/faults';
import { restartApp, snapshotStrips } from '@test/storage/libraryState';

import { formatBackupFileName } from '@/models/backup';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { EMPTY_STATS } from '@/models/stats';

import { deleteStrips } from '../deleteStrips';
import { recordCutTaken } from '../recordStats';
import { getStripLocation } from '../storage/locations';
import { getStripFilePath } from '../stripPaths';
import { updateSettings } from '../updateSettings';
import { createBackup } from './createBackup';

const readZipJson = async (bytes, path) =>
  JSON.parse((await unzipBytes(bytes)).get(path));

describe('createBackup', () => {
  it("puts the manifest beside each strip's directory", async () => {
    const services = createTestServices();
    await seedStrip(services, { id: 'a', layoutId: 'square' });

    const entries = await unzipBytes(await createBackupBytes(services));

    expect([...entries.keys()].sort()).toEqual([
      'a/cut-1.jpg',
      'a/strip.jpg',
      'a/strip.json',
      'a/thumbnail.jpg',
      'manifest.json',
    ]);
  });

  it('rejects a zip that lacks a file of a strip', async () => {
    const services = createTestServices();
    await seedStrip(services, { id: 'a', layoutId: 'square' });
    const { listEntries } = services.archive;
    services.archive.listEntries = async (zipPath) =>
      (await listEntries(zipPath)).filter(({ path }) => path !== 'a/cut-1.jpg');

    await expect(createBackup(services)).rejects.toThrow('a/cut-1.jpg');
  });

  it('lists the strips, settings and stats in a version 1 manifest', async () => {
    const services = createTestServices();
    await seedStrip(services, { id: 'a' });
    await updateSettings(services, { leadInSec: 8 });
    await recordCutTaken(services);

    const manifest = await readZipJson(
      await createBackupBytes(services),
      'manifest.json',
    );

    expect(manifest).toEqual({
      version: 1,
      createdAt: expect.any(String),
      stripIds: ['a'],
      settings: { ...DEFAULT_SETTINGS, leadInSec: 8 },
      stats: { ...EMPTY_STATS, cutsTaken: 1 },
    });
  });

  it.each([0, 23])(
    'names the zip after the local date at %i o’clock',
    (hour) => {
      expect(formatBackupFileName(new Date(2027, 0, 9, hour, 30))).toBe(
        'FourCut-backup-2027-01-09.zip',
      );
    },
  );

  it('leaves a strip that was deleted in between out of a second backup', async () => {
    const services = createTestServices();
    await seedStrips(services, [{ id: 'retained' }, { id: 'deleted' }]);
    await createBackup(services);
    await deleteStrips(services, ['deleted']);

    const entries = await unzipBytes(await createBackupBytes(services));

    expect(
      [...entries.keys()].filter((path) => path.startsWith('deleted')),
    ).toEqual([]);
  });

  it('omits and reports a strip whose files are missing', async () => {
    const services = createTestServices();
    await seedStrips(services, [{ id: 'complete' }, { id: 'damaged' }]);
    await services.files.delete(getStripFilePath('damaged', 'cut-2.jpg'));

    const backup = await createBackup(services);

    const manifest = await readZipJson(
      await services.files.readBytes(backup.zipPath),
      'manifest.json',
    );
    expect(backup).toMatchObject({ stripCount: 1, omittedCount: 1 });
    expect(manifest.stripIds).toEqual(['complete']);
  });

  it('repairs a corrupt strip.json from the key before packing it', async () => {
    const services = createTestServices();
    const strip = await seedStrip(services, { id: 'a' });
    await services.files.writeText(getStripLocation(1, 'a').path, '{');

    expect(
      await readZipJson(await createBackupBytes(services), 'a/strip.json'),
    ).toEqual(strip);
  });

  it('refuses when the zip would not fit in the free space', async () => {
    const services = createTestServices();
    await seedStrip(services);
    jest.spyOn(services.files, 'getFreeByteCount').mockResolvedValue(1000);

    await expect(createBackup(services)).rejects.toMatchObject({
      failure: { type: 'notEnoughSpace' },
    });
  });

  it('leaves no file when it is cancelled', async () => {
    const services = createTestServices();
    await seedStrips(services, [{}, {}]);
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0.5 && controller.abort();

    await expect(
      createBackup(services, { signal: controller.signal, onProgress }),
    ).rejects.toThrow();

    expect(await listTemporaryFiles(services)).toEqual([]);
  });

  it.each(FAULT_TYPES)(
    'leaves the library unchanged after a %s at each write',
    (type) =>
      runWithEachFault(type, {
        arrange: async (services) => {
          await seedStrip(services, { layoutId: 'square' });
          return { oldStrips: await snapshotStrips(services) };
        },
        act: (services) => createBackup(services),
        assert: async (services, { oldStrips }) => {
          await restartApp(services);
          expect(await snapshotStrips(services)).toEqual(oldStrips);
        },
      }),
  );
});
