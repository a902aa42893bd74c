import { type SkData, Skia } from '@shopify/react-native-skia';

/** The native `Data.fromBytes` reads the whole backing buffer, so a partial view is copied first. */
export const createSkiaData = (bytes: Uint8Array): SkData =>
  Skia.Data.fromBytes(
    bytes.byteLength === bytes.buffer.byteLength
      ? bytes
      : new Uint8Array(bytes),
  );
