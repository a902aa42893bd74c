import { readFileSync } from 'node:fs';

import { createArchiveService } from '../dev/services/createArchiveService';
import { createFontService } from '../dev/services/createFontService';
import { createMemoryFileService } from '../dev/services/createMemoryFileService';
import { createMemoryKeyValueService } from '../dev/services/createMemoryKeyValueService';
import { createTestCamera } from './createTestCamera';
import { createTestVolume } from './createTestVolume';

const createSystemService = () => {
  const listeners = new Set();
  let appStatus = 'active';
  return {
    appVersion: '1.0.0',
    getLocales: jest.fn(() => ['en-US']),
    openAppSettings: jest.fn(async () => {}),
    getAppStatus: () => appStatus,
    addAppStatusListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Moves the app to the foreground or background. */
    setAppStatus: (status) => {
      appStatus = status;
      for (const listener of listeners) listener(status);
    },
  };
};

/** In-memory services. `gallery.savedFiles` and `sharing.sharedFiles` record `{ name, bytes }`. */
export const createTestServices = (overrides = {}) => {
  const files = overrides.files ?? createMemoryFileService();
  const savedFiles = [];
  const sharedFiles = [];
  const readFile = async (path) => ({
    name: path.split('/').at(-1),
    bytes: await files.readBytes(path),
  });

  return {
    files,
    keyValue: createMemoryKeyValueService(),
    archive: createArchiveService(files),
    camera: createTestCamera(files),
    fonts: createFontService(
      async (path) => new Uint8Array(readFileSync(path)),
    ),
    gallery: {
      savedFiles,
      requestPermission: jest.fn(async () => true),
      saveFile: jest.fn(async (path) => {
        savedFiles.push(await readFile(path));
      }),
    },
    sharing: {
      sharedFiles,
      shareFiles: jest.fn(async (paths) => {
        sharedFiles.push(...(await Promise.all(paths.map(readFile))));
      }),
    },
    documentPicker: { pickZipFile: jest.fn(async () => null) },
    photoPicker: { pickPhotos: jest.fn(async () => []) },
    sound: { prepareSounds: jest.fn(async () => {}), playSound: jest.fn() },
    haptics: { playVibration: jest.fn() },
    volume: createTestVolume(),
    display: {
      keepScreenAwake: jest.fn(() => jest.fn()),
      lockOrientation: jest.fn(() => jest.fn()),
      maximizeBrightness: jest.fn(() => jest.fn()),
    },
    system: createSystemService(),
    ...overrides,
  };
};
