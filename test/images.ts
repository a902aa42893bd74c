import { ImageFormat, Skia } from '@shopify/react-native-skia';
import sharp from 'sharp';

/** Nine colours that stay distinct after JPEG compression, one for each cut. */
export const CUT_COLORS = [
  '#e02020',
  '#20c020',
  '#2040e0',
  '#e0d020',
  '#d020d0',
  '#20d0d0',
  '#f08020',
  '#602090',
  '#808080',
];

/** Returns a JPEG of vertical bands, one for each colour. It is synchronous, so it works under fake timers. */
export const drawJpeg = ({ width, height }, ...colors) => {
  const surface = Skia.Surface.Make(width, height);
  const paint = Skia.Paint();
  const bandWidth = width / colors.length;
  colors.forEach((color, index) => {
    paint.setColor(Skia.Color(color));
    surface
      .getCanvas()
      .drawRect(Skia.XYWHRect(index * bandWidth, 0, bandWidth, height), paint);
  });
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(ImageFormat.JPEG, 92);
  for (const object of [image, paint, surface]) object.dispose();
  return bytes;
};

/** Decodes with libvips, a reader that is independent of the app's encoders. */
export const decodeImage = async (bytes) => {
  const image = sharp(Buffer.from(bytes));
  const metadata = await image.metadata();
  const pixels = await image.ensureAlpha().raw().toBuffer();
  const getPixel = (x, y) => {
    const offset = (Math.floor(y) * metadata.width + Math.floor(x)) * 4;
    return [...pixels.subarray(offset, offset + 4)];
  };
  return { ...metadata, pixels, getPixel };
};
