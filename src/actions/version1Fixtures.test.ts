import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestServices } from '@test/createTestServices';
import { decodeImage } from '@test/images';
import { restoreBytes, unzipBytes } from '@test/storage/backupFiles';
import {
  expectConsistentStorage,
  restartApp,
  snapshotLibrary,
} from '@test/storage/libraryState';

import { useDraftStore } from '@/stores/draft.store';

import { readStrip } from './readStrip';
import { saveStrip } from './saveStrip';
import { startStripEdit } from './startStripEdit';
import { getStripFilePath } from './stripPaths';

// Release 1.0 wrote these files, and every later release must open them. Never regenerate them.
const readFixture = (fileName) =>
  readFileSync(path.join(__dirname, '../../test/fixtures', fileName));

const EXPECTED_LIBRARY = {
  strips: [
    { id: 'fixture-portrait', layoutId: 'polaroid', format: 'png' },
    {
      id: 'fixture-party',
      note: '생일 파티 🎂',
      favourite: true,
      customFrame: { style: 'duotone' },
      stickers: [{ setId: 'hearts' }],
      cuts: [{ crop: { zoom: 2 } }, { crop: { zoom: 1 } }],
    },
  ],
  settings: { leadInSec: 5, quality: 'high' },
  stats: { stripsMade: 2, cutsTaken: 3 },
};

const launchWithStoredLibrary = async () => {
  const services = createTestServices();
  for (const [filePath, bytes] of await unzipBytes(
    readFixture('library-v1.zip'),
  )) {
    if (filePath === 'keyValue.json') {
      await services.keyValue.multiSet(Object.entries(JSON.parse(bytes)));
    } else {
      await services.files.writeBytes(filePath, bytes);
    }
  }
  await restartApp(services);
  return services;
};

describe('a version 1 backup', () => {
  it('restores its strips, settings and stats', async () => {
    const services = createTestServices();

    await restoreBytes(services, readFixture('backup-v1.zip'), 'replace');

    expect(await snapshotLibrary(services)).toMatchObject(EXPECTED_LIBRARY);
  });
});

describe('a version 1 stored library', () => {
  it('opens with its strips, settings and stats', async () => {
    const services = await launchWithStoredLibrary();

    expect(await snapshotLibrary(services)).toMatchObject(EXPECTED_LIBRARY);
    await expectConsistentStorage(services);
  });

  it('offers its draft', async () => {
    await launchWithStoredLibrary();

    expect(useDraftStore.getState().draft).toMatchObject({
      id: 'fixture-draft',
      stage: 'shooting',
    });
  });

  it('has strips that can be edited and rendered again', async () => {
    const services = await launchWithStoredLibrary();
    await startStripEdit(services, 'fixture-party');

    const { stripId } = await saveStrip(services, { mode: 'overwrite' });

    const { filePath } = await readStrip(services, stripId);
    const image = await decodeImage(
      await services.files.readBytes(getStripFilePath(stripId, filePath)),
    );
    expect(image).toMatchObject({ format: 'jpeg', width: 600, height: 1800 });
  });
});
