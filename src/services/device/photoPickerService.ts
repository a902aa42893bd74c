import { deleteAsync } from 'expo-file-system/legacy';
import { Image as ExpoImage } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Images } from 'react-native-nitro-image';

import { runWithDisposalAsync } from '@/helpers/disposal';
import { runBestEffort } from '@/helpers/runBestEffort';

import type { PhotoPickerService } from '../photoPicker.service';
import type { ImageOutput, StoredImage } from '../storedImage';
import { saveImageAsJpeg } from './saveImageAsJpeg';

const WHITE = { r: 1, g: 1, b: 1, a: 1 };

const deleteTemporaryFile = (uri: string): Promise<boolean> =>
  runBestEffort(() => deleteAsync(uri, { idempotent: true }));

/** The picker and `loadAsync` each keep a copy of the original, with its location data. */
const deleteSourceCopies = async ({ uri }: ImagePickerAsset): Promise<void> => {
  await deleteTemporaryFile(uri);
  await runBestEffort(() => ExpoImage.clearDiskCache());
};

/**
 * Writes an upright copy of at most `maxEdgePx` to the cache, and returns its URI. Only expo-image
 * both applies every EXIF orientation and downsamples while decoding, so that a 48 MP photo never
 * takes its 190 MB. It cannot write files; the manipulator does that.
 */
const writeUprightCopy = (
  { uri, mimeType }: ImagePickerAsset,
  maxEdgePx: number,
): Promise<string> =>
  runWithDisposalAsync(async (track) => {
    const trackShared = <T extends { release: () => void }>(shared: T): T => {
      track({ dispose: () => shared.release() });
      return shared;
    };
    const decoded = trackShared(
      await ExpoImage.loadAsync(uri, {
        maxWidth: maxEdgePx,
        maxHeight: maxEdgePx,
      }),
    );
    const context = trackShared(ImageManipulator.manipulate(decoded));
    const upright = trackShared(await context.renderAsync());
    // PNG keeps transparency. JPEG has none, and encodes much faster.
    const format = mimeType === 'image/jpeg' ? SaveFormat.JPEG : SaveFormat.PNG;
    return (await upright.saveAsync({ format, compress: 1 })).uri;
  });

const saveWithWhiteBackground = (
  uri: string,
  output: ImageOutput,
): Promise<StoredImage> =>
  runWithDisposalAsync(async (track) => {
    const image = track(await Images.loadFromFileAsync(uri));
    const { width, height } = image;
    // Without an alpha channel, Android would allocate 16-bit pixels, which band.
    const hasAlpha = true;
    const background = track(
      await Images.createBlankImageAsync(width, height, hasAlpha, WHITE),
    );
    const flattened = track(
      await background.renderIntoAsync(image, 0, 0, width, height),
    );
    return saveImageAsJpeg(flattened, output);
  });

const savePickedPhoto = async (
  asset: ImagePickerAsset,
  output: ImageOutput,
): Promise<StoredImage> => {
  const uprightUri = await writeUprightCopy(asset, output.maxEdgePx).finally(
    () => deleteSourceCopies(asset),
  );
  try {
    return await saveWithWhiteBackground(uprightUri, output);
  } finally {
    await deleteTemporaryFile(uprightUri);
  }
};

export const photoPickerService: PhotoPickerService = {
  pickPhotos: async (maxCount) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
      orderedSelection: true,
      // With these two values the picker copies each file instead of decoding it at full size.
      quality: 1,
      preferredAssetRepresentationMode:
        UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map((asset) => ({
      name: asset.fileName ?? null,
      saveAsJpeg: (output) => savePickedPhoto(asset, output),
    }));
  },
};
