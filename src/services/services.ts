import type { ArchiveService } from './archive.service';
import type { CameraService } from './camera.service';
import type { DisplayService } from './display.service';
import type { DocumentPickerService } from './documentPicker.service';
import type { FileService } from './file.service';
import type { FontService } from './font.service';
import type { GalleryService } from './gallery.service';
import type { HapticsService } from './haptics.service';
import type { KeyValueService } from './keyValue.service';
import type { PhotoPickerService } from './photoPicker.service';
import type { SharingService } from './sharing.service';
import type { SoundService } from './sound.service';
import type { SystemService } from './system.service';
import type { VolumeService } from './volume.service';

/** Every capability that the app takes from the device. An entry point builds them. */
export interface Services {
  archive: ArchiveService;
  camera: CameraService;
  display: DisplayService;
  documentPicker: DocumentPickerService;
  files: FileService;
  fonts: FontService;
  gallery: GalleryService;
  haptics: HapticsService;
  keyValue: KeyValueService;
  photoPicker: PhotoPickerService;
  sharing: SharingService;
  sound: SoundService;
  system: SystemService;
  volume: VolumeService;
}
