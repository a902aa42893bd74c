import { createHash } from 'node:crypto';

import { initializeStorage } from '@/actions/initializeStorage';
import { loadLibrary } from '@/actions/loadLibrary';
import { readStrip } from '@/actions/readStrip';
import {
  getStripDirectory,
  getStripKey,
  getStripsDirectory,
  LIBRARIES_DIRECTORY,
} from '@/actions/storage/locations';
import { getStripFilePath } from '@/actions/stripPaths';
import { getStripImageFiles } from '@/models/strip';
import { useLibraryStore } from '@/stores/library.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useStatsStore } from '@/stores/stats.store';

import { resetStores } from '../zustandMock';

export const restartApp = async (services) => {
  resetStores();
  await initializeStorage(services);
  await loadLibrary(services);
};

/** What a phone does to a damaged key-value store. */
export const resetKeyValueStore = async ({ keyValue }) =>
  keyValue.multiRemove(await keyValue.getAllKeys());

export const getStripIds = () =>
  useLibraryStore.getState().summaries.map(({ id }) => id);

const hashFile = async ({ files }, path) =>
  createHash('sha1')
    .update(await files.readBytes(path))
    .digest('hex');

/** Returns each listed strip's record with the hashes of its images. Rejects when one is missing. */
export const snapshotStrips = (services) =>
  Promise.all(
    getStripIds().map(async (id) => {
      const strip = await readStrip(services, id);
      const imageHashes = await Promise.all(
        getStripImageFiles(strip).map(({ filePath }) =>
          hashFile(services, getStripFilePath(id, filePath)),
        ),
      );
      return { ...strip, imageHashes };
    }),
  );

export const snapshotLibrary = async (services) => ({
  strips: await snapshotStrips(services),
  settings: useSettingsStore.getState(),
  stats: useStatsStore.getState(),
});

const listImages = async ({ files }, libraryId, stripId) => {
  const names = await files.listDirectory(
    getStripDirectory(libraryId, stripId),
  );
  return Promise.all(
    names
      .filter((name) => !name.startsWith('strip.json'))
      .sort()
      .map(async (name) => [
        name,
        await files.getByteCount(getStripFilePath(stripId, name)),
      ]),
  );
};

/** After a launch: the list, the directories, the keys and the images agree, and nothing else is left. */
export const expectConsistentStorage = async (services) => {
  const { files, keyValue } = services;
  const { libraryId, status } = useLibraryStore.getState();
  const stripIds = getStripIds().sort();
  const stripKeys = (await keyValue.getAllKeys()).filter((key) =>
    key.includes('/strip/'),
  );

  expect(status).toBe('ready');
  expect(
    (await files.listDirectory(getStripsDirectory(libraryId))).sort(),
  ).toEqual(stripIds);
  expect(stripKeys.sort()).toEqual(
    stripIds.map((id) => getStripKey(libraryId, id)),
  );
  expect(
    (await files.listDirectory(LIBRARIES_DIRECTORY)).length,
  ).toBeLessThanOrEqual(1);
  expect(await files.listDirectory('documents/staging')).toEqual([]);
  for (const id of stripIds) {
    const imageFiles = getStripImageFiles(await readStrip(services, id));
    expect(await listImages(services, libraryId, id)).toEqual(
      imageFiles.map(({ filePath, bytes }) => [filePath, bytes]).sort(),
    );
  }
};
