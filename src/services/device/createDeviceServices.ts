import type { Services } from '../services';
import { archiveService } from './archiveService';
import { cameraService } from './camera/cameraService';
import { createSoundService } from './createSoundService';
import { displayService } from './displayService';
import { documentPickerService } from './documentPickerService';
import { fileService } from './fileService';
import { fontService } from './fontService';
import { galleryService } from './galleryService';
import { hapticsService } from './hapticsService';
import { keyValueService } from './keyValueService';
import { photoPickerService } from './photoPickerService';
import { sharingService } from './sharingService';
import { systemService } from './systemService';
// On iOS, loading this library resets the audio category. A static import does so before
// `prepareSounds` sets it.
import { volumeService } from './volumeService';

export const createDeviceServices = (): Services => ({
  archive: archiveService,
  camera: cameraService,
  display: displayService,
  documentPicker: documentPickerService,
  files: fileService,
  fonts: fontService,
  gallery: galleryService,
  haptics: hapticsService,
  keyValue: keyValueService,
  photoPicker: photoPickerService,
  sharing: sharingService,
  sound: createSoundService(),
  system: systemService,
  volume: volumeService,
});
