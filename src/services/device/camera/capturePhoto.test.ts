import '@test/device/mockFileSystem';

import {
  createBlankImage,
  createImage,
  liveImages,
} from '@test/device/nitroImageMock';
import { flushPromises, setPlatform } from '@test/device/platform';
import { decodeImage } from '@test/images';
import { expectColor } from '@test/pixels';
import sharp from 'sharp';

import { fileService } from '../fileService';
import { capturePhoto } from './capturePhoto';

const onShutter = jest.fn();
const REQUEST = {
  outputPath: 'documents/cut.jpg',
  maxEdgePx: 40,
  flash: 'auto',
  onShutter,
};

// The photo has the sensor's landscape size, and its image is upright.
const photo = {
  width: 80,
  height: 60,
  toImageAsync: jest.fn(() => createBlankImage(60, 80)),
  dispose: jest.fn(),
};
const photoOutput = { capturePhoto: jest.fn(async () => photo) };

it('captures with the flash mode and without the system sound', async () => {
  await capturePhoto(photoOutput, REQUEST);

  const [settings] = photoOutput.capturePhoto.mock.lastCall;
  expect(settings).toEqual({ flashMode: 'auto', enableShutterSound: false });
});

it('sizes the cut from the upright image', async () => {
  expect(await capturePhoto(photoOutput, REQUEST)).toMatchObject({
    width: 30,
    height: 40,
  });
});

it.each([
  ['ios', 'onDidCapturePhoto'],
  ['android', 'onWillCapturePhoto'],
])(
  'on %s reports the shutter at %s, before the photo arrives',
  async (os, callbackName) => {
    setPlatform(os);
    photoOutput.capturePhoto.mockImplementationOnce((_settings, callbacks) => {
      callbacks[callbackName]();
      return new Promise(() => {});
    });

    capturePhoto(photoOutput, REQUEST);
    await flushPromises();

    expect(onShutter).toHaveBeenCalledTimes(1);
  },
);

it('reports the shutter once when the callback comes after the photo', async () => {
  await capturePhoto(photoOutput, REQUEST);

  const [, callbacks] = photoOutput.capturePhoto.mock.lastCall;
  Object.values(callbacks).forEach((callback) => callback());

  expect(onShutter).toHaveBeenCalledTimes(1);
});

it('adds no flip to the one that the mirror mode has applied', async () => {
  const darkLeftHalf = sharp(Buffer.of(0, 255), {
    raw: { width: 2, height: 1, channels: 1 },
  }).resize(40, 20, { fit: 'fill', kernel: 'nearest' });
  photo.toImageAsync.mockReturnValueOnce(createImage(darkLeftHalf));

  await capturePhoto(photoOutput, REQUEST);

  const { getPixel } = await decodeImage(
    await fileService.readBytes(REQUEST.outputPath),
  );
  expectColor(getPixel(4, 10), '#000000');
  expectColor(getPixel(36, 10), '#ffffff');
});

it('disposes the photo and every image', async () => {
  await capturePhoto(photoOutput, REQUEST);

  expect(photo.dispose).toHaveBeenCalledTimes(1);
  expect(liveImages.size).toBe(0);
});

it('disposes the photo when decoding fails', async () => {
  photo.toImageAsync.mockRejectedValueOnce(new Error('Out of memory'));

  await expect(capturePhoto(photoOutput, REQUEST)).rejects.toThrow(
    'Out of memory',
  );
  expect(photo.dispose).toHaveBeenCalledTimes(1);
});
