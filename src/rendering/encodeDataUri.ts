import { ImageFormat, type SkImage } from '@shopify/react-native-skia';

import { JPEG_QUALITY } from './encodeImage';

/** Returns a JPEG data URI, which an image view shows without a file or a live Skia object. */
export const encodeDataUri = (image: SkImage): string =>
  `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)}`;
