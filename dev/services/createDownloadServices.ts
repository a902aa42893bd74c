import type { FileService } from '@/services/file.service';
import type { GalleryService } from '@/services/gallery.service';
import type { SharingService } from '@/services/sharing.service';

import { downloadFile } from '../browser/fileTransfer';
import { useDeviceStore } from '../device/device.store';
import { recordEvent } from '../device/deviceEvents';
import { applyFault } from '../device/faults';

export const createGalleryService = (files: FileService): GalleryService => ({
  requestPermission: () =>
    Promise.resolve(useDeviceStore.getState().isGalleryAllowed),
  saveFile: async (path) => {
    await applyFault('saveToGallery', [path]);
    recordEvent('saveToGallery', path);
    await downloadFile(path, await files.readBytes(path));
  },
});

export const createSharingService = (files: FileService): SharingService => ({
  shareFiles: async (paths) => {
    await applyFault('share', paths);
    for (const path of paths) {
      recordEvent('share', path);
      await downloadFile(path, await files.readBytes(path));
    }
  },
});
