import '@test/device/mockFileSystem';

import { containerPath } from '@test/device/fileSystemMock';
import { flushPromises } from '@test/device/platform';
import { DeviceEventEmitter } from 'react-native';

import { archiveService } from './archiveService';
import { fileService } from './fileService';

// Only the native module is replaced, so the library's own argument handling runs.
const mockNativeZip = {
  zipFiles: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(),
  cancel: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
require('react-native').NativeModules.RNZipArchive = mockNativeZip;

const PROGRESS_EVENT = 'zipArchiveProgressEvent';
const SOURCES = {
  filePath: 'cache/manifest.json',
  directoryPath: 'documents/strips',
};

it('zips the file and then the directory, uncompressed, by absolute path', async () => {
  await archiveService.createZip(SOURCES, 'cache/out/backup.zip', {});

  expect(mockNativeZip.zipFiles).toHaveBeenCalledWith(
    [
      `${containerPath}/Caches/manifest.json`,
      `${containerPath}/Documents/strips`,
    ],
    `${containerPath}/Caches/out/backup.zip`,
    0,
  );
});

it('refuses to append to an existing zip', async () => {
  await fileService.writeText('cache/backup.zip', 'old');

  await expect(
    archiveService.createZip(SOURCES, 'cache/backup.zip', {}),
  ).rejects.toThrow('it exists');
});

it('lists entries with their uncompressed size', async () => {
  mockNativeZip.listContents.mockResolvedValueOnce([
    { path: 'a.jpg', size: 9, compressedSize: 4, isDirectory: false },
  ]);

  expect(await archiveService.listEntries('cache/a.zip')).toEqual([
    { path: 'a.jpg', byteCount: 9, isDirectory: false },
  ]);
});

it.each([
  [undefined, null],
  [['manifest.json'], ['manifest.json']],
])('extracts entryPaths %j as entries %j', async (entryPaths, entries) => {
  await archiveService.extractZip('cache/a.zip', 'cache/out', { entryPaths });

  expect(mockNativeZip.unzip).toHaveBeenCalledWith(
    `${containerPath}/Caches/a.zip`,
    `${containerPath}/Caches/out`,
    'UTF-8',
    entries,
  );
});

it('reports progress only when it rises by a percent', async () => {
  const onProgress = jest.fn();
  mockNativeZip.unzip.mockImplementationOnce(() => {
    for (const progress of [0, 0.25, 0.251, 0.5, 0]) {
      DeviceEventEmitter.emit(PROGRESS_EVENT, { progress });
    }
  });

  await archiveService.extractZip('cache/a.zip', 'cache/out', { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5]);
});

it('ignores the 100% that Android reports after the first file', async () => {
  const onProgress = jest.fn();
  mockNativeZip.zipFiles.mockImplementationOnce(() => {
    for (const progress of [1, 0.25, 0.5]) {
      DeviceEventEmitter.emit(PROGRESS_EVENT, { progress });
    }
  });

  await archiveService.createZip(SOURCES, 'cache/a.zip', { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5]);
});

it('rejects a corrupt entry and removes its progress listener', async () => {
  mockNativeZip.unzip.mockRejectedValueOnce(new Error('CRC mismatch'));

  await expect(
    archiveService.extractZip('cache/a.zip', 'cache/out', {}),
  ).rejects.toThrow('CRC mismatch');
  expect(DeviceEventEmitter.listenerCount(PROGRESS_EVENT)).toBe(0);
});

it('rejects an aborted task only after the native task has stopped', async () => {
  let stopNativeTask;
  mockNativeZip.unzip.mockReturnValueOnce(
    new Promise((resolve) => (stopNativeTask = resolve)),
  );
  const controller = new AbortController();
  const onRejected = jest.fn();
  archiveService
    .extractZip('cache/a.zip', 'cache/out', { signal: controller.signal })
    .catch(onRejected);
  await flushPromises();

  controller.abort();
  await flushPromises();
  expect(mockNativeZip.cancel).toHaveBeenCalledTimes(1);
  expect(onRejected).not.toHaveBeenCalled();

  stopNativeTask();
  await flushPromises();
  expect(onRejected).toHaveBeenCalledTimes(1);
});

it('does not start a task that is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(
    archiveService.extractZip('cache/a.zip', 'cache/out', {
      signal: controller.signal,
    }),
  ).rejects.toThrow('aborted');
  expect(mockNativeZip.unzip).not.toHaveBeenCalled();
});
