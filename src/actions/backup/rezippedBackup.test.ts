import { createTestServices } from '@test/createTestServices';
import { seedStrips } from '@test/seedStrips';
import {
  createBackupBytes,
  restoreBytes,
  unzipBytes,
  zipEntries,
} from '@test/storage/backupFiles';
import {
  expectConsistentStorage,
  snapshotLibrary,
} from '@test/storage/libraryState';
import { resetStores } from '@test/zustandMock';

let backupBytes;
let backupLibrary;

beforeAll(async () => {
  const otherPhone = createTestServices();
  await seedStrips(otherPhone, [
    { id: 'a', note: '우리 🎉' },
    { id: 'b', layoutId: 'square' },
  ]);
  backupLibrary = await snapshotLibrary(otherPhone);
  backupBytes = await createBackupBytes(otherPhone);
  resetStores();
});

describe('a backup that was zipped again', () => {
  const addMacMetadata = (path, contents) => [
    [`Backup copy/${path}`, contents],
    [`Backup copy/${path.replace(/[^/]+$/, '._$&')}`, 'resource fork'],
    [`Backup copy/${path.replace(/[^/]+$/, '.DS_Store')}`, 'view options'],
    [`__MACOSX/Backup copy/${path.replace(/[^/]+$/, '._$&')}`, 'resource fork'],
  ];
  const editAsInNotepad = (path, contents) =>
    path.endsWith('.json')
      ? `\uFEFF${JSON.stringify(JSON.parse(contents), null, 2).replace(/\n/g, '\r\n')}`
      : contents;

  it.each([
    ['with compression', (path, contents) => [[path, contents]]],
    [
      'inside two directories',
      (path, contents) => [[`백업/2027/${path}`, contents]],
    ],
    ['with a leading ./', (path, contents) => [[`./${path}`, contents]]],
    ['with macOS metadata files', addMacMetadata],
    [
      'with Windows backslashes',
      (path, contents) => [[`backup/${path}`.replace(/\//g, '\\'), contents]],
    ],
    [
      'with CRLF line ends and a byte order mark',
      (path, contents) => [[path, editAsInNotepad(path, contents)]],
    ],
  ])('%s restores like the original', async (_, mapEntry) => {
    const services = createTestServices();
    const entries = [...(await unzipBytes(backupBytes))];
    const bytes = await zipEntries(
      entries.flatMap((entry) => mapEntry(...entry)),
    );

    await restoreBytes(services, bytes, 'replace');

    expect(await snapshotLibrary(services)).toEqual(backupLibrary);
    await expectConsistentStorage(services);
  });
});
