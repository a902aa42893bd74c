import '@test/device/mockFileSystem';

import { setPlatform } from '@test/device/platform';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { getFileUri } from './filePaths';
import { galleryService } from './galleryService';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

it.each([
  ['ios', '18.1'],
  ['android', 29],
])('requests write-only access on %s %s', async (os, version) => {
  setPlatform(os, version);

  expect(await galleryService.requestPermission()).toBe(false);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

it('needs no permission from Android 11', async () => {
  setPlatform('android', 30);

  expect(await galleryService.requestPermission()).toBe(true);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

it('adds the file without an album', async () => {
  await galleryService.saveFile('cache/a.gif');

  expect(Asset.create).toHaveBeenCalledWith(getFileUri('cache/a.gif'));
});
