/** react-native-nitro-image with real pixels. It records resizes and undisposed images. */
import sharp, { type Sharp } from 'sharp';

export const liveImages = new Set<object>();
export const resizeWidths: number[] = [];

beforeEach(() => {
  liveImages.clear();
  resizeWidths.length = 0;
});

export const createImage = async (pipeline: Sharp) => {
  const { data, info } = await pipeline
    .png({ compressionLevel: 0 })
    .toBuffer({ resolveWithObject: true });
  const readPixels = (): Sharp => {
    if (!liveImages.has(image)) throw new Error('The image is disposed');
    return sharp(data);
  };
  const image = {
    data,
    width: info.width,
    height: info.height,
    dispose: () => void liveImages.delete(image),
    resizeAsync: (width: number, height: number) => {
      resizeWidths.push(width);
      return createImage(readPixels().resize(width, height, { fit: 'fill' }));
    },
    renderIntoAsync: (overlay: { data: Buffer }, left: number, top: number) =>
      createImage(readPixels().composite([{ input: overlay.data, left, top }])),
    saveToFileAsync: async (path: string, format: 'jpg', quality: number) => {
      await readPixels().toFormat(format, { quality }).toFile(path);
    },
  };
  liveImages.add(image);
  return image;
};

export const createBlankImage = (
  width: number,
  height: number,
  { r, g, b } = { r: 0, g: 0, b: 0 },
) => {
  const background = { r: r * 255, g: g * 255, b: b * 255 };
  return createImage(
    sharp({ create: { width, height, channels: 3, background } }),
  );
};

export const Images = {
  loadFromFileAsync: (uri: string) =>
    createImage(sharp(decodeURIComponent(uri.replace('file://', '')))),
  createBlankImageAsync: (
    width: number,
    height: number,
    _hasAlpha: boolean,
    fill: { r: number; g: number; b: number },
  ) => createBlankImage(width, height, fill),
};
