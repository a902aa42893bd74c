import '@test/device/mockFileSystem';

import { liveImages } from '@test/device/nitroImageMock';
import { Image as ExpoImage } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import sharp from 'sharp';

import { getAbsolutePath, getFileUri } from './filePaths';
import { fileService } from './fileService';
import { photoPickerService } from './photoPickerService';

jest.mock('react-native-nitro-image', () =>
  require('@test/device/nitroImageMock'),
);
jest.mock('expo-image', () => ({
  Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn(async () => true) },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));

const OUTPUT = { outputPath: 'documents/cut.jpg', maxEdgePx: 60 };
const release = jest.fn();

// Like the native decoders, this applies the EXIF orientation and never upscales.
ExpoImage.loadAsync.mockImplementation(
  async (_uri, { maxWidth, maxHeight }) => ({
    release,
    pixels: await sharp(await fileService.readBytes('cache/picked'))
      .autoOrient()
      .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
      .png()
      .toBuffer(),
  }),
);
ImageManipulator.manipulate.mockImplementation(({ pixels }) => ({
  release,
  renderAsync: async () => ({
    release,
    saveAsync: async ({ format }) => {
      await sharp(pixels)
        .toFormat(format)
        .toFile(getAbsolutePath('cache/upright'));
      return { uri: getFileUri('cache/upright') };
    },
  }),
}));

const drawImage = (background) =>
  sharp({ create: { width: 120, height: 80, channels: 4, background } });

const pickPhoto = async (bytes, mimeType = 'image/jpeg') => {
  await fileService.writeBytes('cache/picked', bytes);
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: getFileUri('cache/picked'), mimeType }],
  });
  const [photo] = await photoPickerService.pickPhotos(4);
  return photo;
};

it('resolves with no photos when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPickerService.pickPhotos(4)).toEqual([]);
});

it('asks for the original files, in the order of selection', async () => {
  await pickPhoto(new Uint8Array());

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      selectionLimit: 4,
      orderedSelection: true,
      quality: 1,
      preferredAssetRepresentationMode: 'current',
    }),
  );
});

it('decodes no larger than the output', async () => {
  const photo = await pickPhoto(await drawImage('red').jpeg().toBuffer());

  await photo.saveAsJpeg(OUTPUT);

  expect(ExpoImage.loadAsync).toHaveBeenCalledWith(getFileUri('cache/picked'), {
    maxWidth: 60,
    maxHeight: 60,
  });
});

it('reports the upright size of a rotated photo', async () => {
  const photo = await pickPhoto(
    await drawImage('red').withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );

  expect(await photo.saveAsJpeg(OUTPUT)).toMatchObject({
    width: 40,
    height: 60,
  });
});

it('turns transparent pixels white', async () => {
  const photo = await pickPhoto(
    await drawImage('#00000000').png().toBuffer(),
    'image/png',
  );

  await photo.saveAsJpeg(OUTPUT);

  const { channels } = await sharp(
    await fileService.readBytes(OUTPUT.outputPath),
  ).stats();
  expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
});

it('leaves no copy of the original', async () => {
  const photo = await pickPhoto(await drawImage('red').jpeg().toBuffer());

  await photo.saveAsJpeg(OUTPUT);

  expect(await fileService.listDirectory('cache')).toEqual([]);
  expect(ExpoImage.clearDiskCache).toHaveBeenCalledTimes(1);
});

it('releases every native image', async () => {
  const photo = await pickPhoto(await drawImage('red').jpeg().toBuffer());

  await photo.saveAsJpeg(OUTPUT);

  expect(liveImages.size).toBe(0);
  expect(release).toHaveBeenCalledTimes(3);
});

it("rejects an unreadable photo and deletes the picker's copy", async () => {
  const photo = await pickPhoto(Uint8Array.of(1, 2, 3));

  await expect(photo.saveAsJpeg(OUTPUT)).rejects.toThrow();
  expect(await fileService.listDirectory('cache')).toEqual([]);
});
