import { createTestServices } from '@test/createTestServices';
import { seedStrip, seedStrips } from '@test/seedStrips';
import {
  createBackupBytes,
  createPickedDocument,
  editZip,
  editZipJson,
  restoreBytes,
  unzipBytes,
} from '@test/storage/backupFiles';
import {
  expectConsistentStorage,
  restartApp,
  snapshotLibrary,
} from '@test/storage/libraryState';
import { resetStores } from '@test/zustandMock';

import { openBackup } from './openBackup';

let backupBytes;

beforeAll(async () => {
  const otherPhone = createTestServices();
  await seedStrips(otherPhone, [
    { id: 'a', note: '우리 🎉' },
    { id: 'b', layoutId: 'square' },
  ]);
  backupBytes = await createBackupBytes(otherPhone);
  resetStores();
});

const flipPhotoBit = async () => {
  const photo = (await unzipBytes(backupBytes)).get('a/cut-2.jpg');
  const bytes = Buffer.from(backupBytes);
  bytes[bytes.indexOf(photo) + photo.length - 10] ^= 1;
  return bytes;
};

const deleteEntry = (path) =>
  editZip(backupBytes, (entries) => entries.delete(path));
const setEntry = (path, contents) =>
  editZip(backupBytes, (entries) => entries.set(path, contents));
const editManifest = (patch) =>
  editZipJson(backupBytes, 'manifest.json', patch);
const editRecord = (patch) => editZipJson(backupBytes, 'b/strip.json', patch);

const openBytes = (services, bytes) =>
  openBackup(services, createPickedDocument(services, bytes));

describe('a file that cannot be restored', () => {
  it.each([
    ['an empty file', 'notZip', () => new Uint8Array()],
    ['a text file', 'notZip', () => Buffer.from('Not a zip')],
    [
      'a truncated zip',
      'notZip',
      () => backupBytes.slice(0, backupBytes.length / 2),
    ],
    ['one flipped bit in a photo', 'extractionFailed', flipPhotoBit],
    ['a missing manifest', 'noManifest', () => deleteEntry('manifest.json')],
    ['a missing photo', 'missingFile', () => deleteEntry('a/cut-4.jpg')],
    ['a missing record', 'missingFile', () => deleteEntry('b/strip.json')],
    [
      'a photo of another size',
      'missingFile',
      () => setEntry('b/cut-1.jpg', 'short'),
    ],
    [
      "another app's manifest",
      'invalidManifest',
      () => setEntry('manifest.json', '{"version":"2.1"}'),
    ],
    [
      'a manifest that is not JSON',
      'invalidManifest',
      () => setEntry('manifest.json', '{'),
    ],
    [
      'a wrong field type in the manifest',
      'invalidManifest',
      () => editManifest({ stats: 'many' }),
    ],
    [
      'a repeated strip id',
      'invalidManifest',
      () => editManifest({ stripIds: ['a', 'a'] }),
    ],
    [
      'a strip id outside the library',
      'invalidManifest',
      () => editManifest({ stripIds: ['../a'] }),
    ],
    [
      'a wrong field type in a record',
      'invalidRecord',
      () => editRecord({ favourite: 'yes' }),
    ],
    [
      "a record with another strip's id",
      'invalidRecord',
      () => editRecord({ id: 'a' }),
    ],
    [
      'a record without its cuts',
      'invalidRecord',
      () => editRecord({ cuts: [] }),
    ],
    [
      'a file path outside the strip',
      'invalidRecord',
      () => editRecord({ filePath: '../a/strip.jpg' }),
    ],
    [
      'an entry outside the archive',
      'unsafePath',
      () => setEntry('../outside.txt', 'x'),
    ],
    [
      'an absolute entry path',
      'unsafePath',
      () => setEntry('/outside.txt', 'x'),
    ],
  ])(
    'with %s is refused as %s and changes nothing',
    async (_, reason, createBytes) => {
      const services = createTestServices();
      await restartApp(services);
      await seedStrip(services, { layoutId: 'square' });
      const localLibrary = await snapshotLibrary(services);

      await expect(
        restoreBytes(services, await createBytes(), 'replace'),
      ).rejects.toMatchObject({ failure: { type: 'unreadable', reason } });

      await expectConsistentStorage(services);
      await restartApp(services);
      expect(await snapshotLibrary(services)).toEqual(localLibrary);
    },
  );

  it('asks for an update when its manifest is newer', async () => {
    const bytes = await setEntry('manifest.json', '{"version":2}');

    await expect(openBytes(createTestServices(), bytes)).rejects.toMatchObject({
      failure: { type: 'newerVersion' },
    });
  });

  it('is refused before it is copied when twice its size is not free', async () => {
    const services = createTestServices();
    jest.spyOn(services.files, 'getFreeByteCount').mockResolvedValue(1999);
    const pickedDocument = {
      name: 'backup.zip',
      byteCount: 1000,
      copyTo: jest.fn(),
    };

    await expect(openBackup(services, pickedDocument)).rejects.toMatchObject({
      failure: { type: 'notEnoughSpace', requiredByteCount: 2000 },
    });

    expect(pickedDocument.copyTo).not.toHaveBeenCalled();
  });

  it.each([
    [
      'a manifest over 16 MB',
      'manifest.json',
      16_000_001,
      { reason: 'oversizedRecord' },
    ],
    [
      'a record over 1 MB',
      'a/strip.json',
      1_000_001,
      { reason: 'oversizedRecord' },
    ],
    [
      'contents larger than the free space',
      'a/cut-1.jpg',
      1e12,
      { type: 'notEnoughSpace' },
    ],
  ])(
    'with %s is refused before that entry is extracted',
    async (_, path, byteCount, failure) => {
      const services = createTestServices();
      const { listEntries } = services.archive;
      services.archive.listEntries = async (zipPath) =>
        (await listEntries(zipPath)).map((entry) =>
          entry.path === path ? { ...entry, byteCount } : entry,
        );
      const writeBytes = jest.spyOn(services.files, 'writeBytes');

      await expect(openBytes(services, backupBytes)).rejects.toMatchObject({
        failure,
      });

      expect(writeBytes).not.toHaveBeenCalledWith(
        expect.stringContaining(path),
        expect.anything(),
      );
    },
  );
});

it('opens a backup whatever its file is called', async () => {
  const services = createTestServices();

  const { manifest } = await openBackup(
    services,
    createPickedDocument(services, backupBytes, 'holiday.bin'),
  );

  expect(manifest.stripIds).toEqual(['a', 'b']);
});
