import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { GalleryService } from '../gallery.service';
import { getFileUri } from './filePaths';
import { isOsBelow } from './isOsBelow';

export const galleryService: GalleryService = {
  requestPermission: async () => {
    // From Android 11 (API level 30), adding to MediaStore needs no permission.
    const isRequired = Platform.OS === 'ios' || isOsBelow('android', 30);
    if (!isRequired) return true;
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    return granted;
  },
  saveFile: async (path) => {
    await Asset.create(getFileUri(path));
  },
};
