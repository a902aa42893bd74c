import { File } from 'expo-file-system';
import type { Image } from 'react-native-nitro-image';

import { runWithDisposalAsync } from '@/helpers/disposal';
import { limitLongestEdge } from '@/helpers/rect';

import type { ImageOutput, StoredImage } from '../storedImage';
import { getAbsolutePath, getFileUri } from './filePaths';

/** From 0 to 100. */
const JPEG_QUALITY = 92;

/** Resizes and writes `image` off the JS thread, without metadata. The caller disposes `image`. */
export const saveImageAsJpeg = (
  image: Image,
  { outputPath, maxEdgePx }: ImageOutput,
): Promise<StoredImage> =>
  runWithDisposalAsync(async (track) => {
    const size = limitLongestEdge(image, maxEdgePx);

    // Android samples bilinearly, which aliases when one step shrinks by more than half.
    let source = image;
    while (source.width > size.width * 2) {
      source = track(
        await source.resizeAsync(
          Math.ceil(source.width / 2),
          Math.ceil(source.height / 2),
        ),
      );
    }
    // This runs even when the size is unchanged, because on iOS it is the step that turns the
    // orientation flag into upright pixels. Both platforms count pixels here, not points.
    const resized = track(await source.resizeAsync(size.width, size.height));

    await resized.saveToFileAsync(
      getAbsolutePath(outputPath),
      'jpg',
      JPEG_QUALITY,
    );
    return { ...size, bytes: new File(getFileUri(outputPath)).size };
  });
