import { Skia } from '@shopify/react-native-skia';
import { createTestServices } from '@test/createTestServices';
import { CUT_COLORS, drawJpeg } from '@test/images';
import { writeCuts } from '@test/stripScene';

import { loadCellImage, UnreadableCutError } from './loadCellImage';
import { readPixels } from './readPixels';
import { renderImage } from './renderImage';

const PHOTO_SIZE = { width: 640, height: 480 };
const CELL_SIZE = { width: 108, height: 76 };

const loadPhoto = async (bytes) => {
  const services = createTestServices();
  const [source] = await writeCuts(services, [bytes], PHOTO_SIZE);
  return loadCellImage(services, source, CELL_SIZE);
};

afterEach(() => jest.restoreAllMocks());

it('averages fine stripes instead of aliasing them', async () => {
  const stripeColors = Array.from({ length: 640 }, (_, index) =>
    index % 2 ? '#000000' : '#ffffff',
  );

  const image = await loadPhoto(drawJpeg(PHOTO_SIZE, ...stripeColors));

  const reds = readPixels(image).filter((_, offset) => offset % 4 === 0);
  expect(Math.max(...reds) - Math.min(...reds)).toBeLessThan(64);
});

it.each([
  ['an empty file', () => new Uint8Array(0)],
  ['a file that is not an image', () => new Uint8Array(100).fill(7)],
  ['a JPEG without its last rows', (jpeg) => jpeg.slice(0, -200)],
])('rejects %s', async (_description, corruptFile) => {
  const bytes = corruptFile(drawJpeg(PHOTO_SIZE, ...CUT_COLORS));

  await expect(loadPhoto(bytes)).rejects.toThrow(UnreadableCutError);
});

it('accepts a JPEG with padding after its end marker', async () => {
  const bytes = Uint8Array.of(...drawJpeg(PHOTO_SIZE, '#808080'), 0, 0, 0);

  expect((await loadPhoto(bytes)).width()).toBe(CELL_SIZE.width);
});

it('rejects a photo that draws nothing, as a failed lazy decode does on a phone', async () => {
  jest
    .spyOn(Skia.Image, 'MakeImageFromEncoded')
    .mockReturnValue(renderImage(PHOTO_SIZE, () => {}));

  await expect(loadPhoto(drawJpeg(PHOTO_SIZE, '#808080'))).rejects.toThrow(
    UnreadableCutError,
  );
});
