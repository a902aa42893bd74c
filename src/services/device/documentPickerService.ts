import {
  type DocumentPickerAsset,
  getDocumentAsync,
} from 'expo-document-picker';
import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { getParentPath } from '@/helpers/getParentPath';

import type { DocumentPickerService } from '../documentPicker.service';
import { getFileUri } from './filePaths';
import { fileService } from './fileService';

/** Providers label zips differently, and a renamed backup has the generic type. */
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

const copyDocument = async (
  { uri }: DocumentPickerAsset,
  targetPath: string,
): Promise<void> => {
  await fileService.createDirectory(getParentPath(targetPath));
  const targetUri = getFileUri(targetPath);
  if (Platform.OS === 'ios') {
    // The picker has already made a copy for the app.
    await new File(uri).move(new File(targetUri));
  } else {
    // `File.copy` writes an empty file when the provider streams through a pipe, as cloud drives do.
    await copyAsync({ from: uri, to: targetUri });
  }
};

export const documentPickerService: DocumentPickerService = {
  pickZipFile: async () => {
    const { assets } = await getDocumentAsync({
      type: ZIP_MIME_TYPES,
      // Android would copy on the main thread, and iOS a second time.
      copyToCacheDirectory: false,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      name: asset.name,
      byteCount: asset.size ?? null,
      copyTo: (targetPath) => copyDocument(asset, targetPath),
    };
  },
};
