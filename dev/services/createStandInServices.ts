import { Asset } from 'expo-asset';

import type { Services } from '@/services/services';

import { recordEvent } from '../device/deviceEvents';
import { createCameraService } from './camera/createCameraService';
import { createArchiveService } from './createArchiveService';
import { createDisplayService } from './createDisplayService';
import {
  createGalleryService,
  createSharingService,
} from './createDownloadServices';
import { createFontService } from './createFontService';
import {
  createDocumentPickerService,
  createPhotoPickerService,
} from './createPickerServices';
import { createSoundService } from './createSoundService';
import { createSystemService } from './createSystemService';
import { createVolumeService } from './createVolumeService';
import { injectFileFaults, injectKeyValueFaults } from './injectFaults';
import type { PersistentStorage } from './openPersistentStorage';

const fetchAsset = async (assetModule: number): Promise<Uint8Array> => {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
};

export const createStandInServices = (storage: PersistentStorage): Services => {
  const files = injectFileFaults(storage.files);
  return {
    archive: createArchiveService(files),
    camera: createCameraService(),
    display: createDisplayService(),
    documentPicker: createDocumentPickerService(files),
    files,
    fonts: createFontService(fetchAsset),
    gallery: createGalleryService(storage.files),
    haptics: { playVibration: (name) => recordEvent('vibration', name) },
    keyValue: injectKeyValueFaults(storage.keyValue),
    photoPicker: createPhotoPickerService(files),
    sharing: createSharingService(storage.files),
    sound: createSoundService(),
    system: createSystemService(),
    volume: createVolumeService(),
  };
};
