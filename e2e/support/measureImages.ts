import sharp, { type Region } from 'sharp';

import type { Point } from '@/helpers/rect';

/** Returns the mean red, green and blue of `region`, each from 0 to 255. */
export const readMeanColor = async (
  image: Buffer,
  region: Region,
): Promise<number[]> => {
  const regionImage = await sharp(image).extract(region).png().toBuffer();
  const { channels } = await sharp(regionImage).stats();
  return channels.slice(0, 3).map(({ mean }) => mean);
};

/** Returns the centroid of the strongly red pixels, in pixels of `image`. */
export const findRedCentroid = async (image: Buffer): Promise<Point> => {
  const { data, info } = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const sum = { x: 0, y: 0, pixelCount: 0 };
  for (let index = 0; index < info.width * info.height; index += 1) {
    if (data[index * 3]! - data[index * 3 + 1]! < 120) continue;
    sum.x += index % info.width;
    sum.y += Math.floor(index / info.width);
    sum.pixelCount += 1;
  }
  return { x: sum.x / sum.pixelCount, y: sum.y / sum.pixelCount };
};

/** Returns the mean absolute difference, from 0 to 255, between two images at a common small size. */
export const compareImages = async (
  first: Buffer,
  second: Buffer,
): Promise<number> => {
  const readPixels = (image: Buffer): Promise<Buffer> =>
    sharp(image).resize(54, 38, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  const [firstPixels, secondPixels] = await Promise.all([
    readPixels(first),
    readPixels(second),
  ]);
  const total = firstPixels.reduce(
    (sum, value, index) => sum + Math.abs(value - secondPixels[index]!),
    0,
  );
  return total / firstPixels.length;
};
