import '@test/device/mockFileSystem';

import {
  createBlankImage,
  liveImages,
  resizeWidths,
} from '@test/device/nitroImageMock';
import sharp from 'sharp';

import { fileService } from './fileService';
import { saveImageAsJpeg } from './saveImageAsJpeg';

const OUTPUT = { outputPath: 'documents/cut.jpg', maxEdgePx: 108 };

it('writes a JPEG with the requested longest edge, and reports it', async () => {
  const stored = await saveImageAsJpeg(
    await createBlankImage(300, 400),
    OUTPUT,
  );

  const bytes = await fileService.readBytes(OUTPUT.outputPath);
  expect(await sharp(bytes).metadata()).toMatchObject({
    format: 'jpeg',
    width: 81,
    height: 108,
  });
  expect(stored).toEqual({ width: 81, height: 108, bytes: bytes.length });
});

it('never shrinks by more than half in one step', async () => {
  await saveImageAsJpeg(await createBlankImage(801, 600), OUTPUT);

  expect(resizeWidths).toEqual([401, 201, 108]);
});

it('redraws a small image at its own size', async () => {
  await saveImageAsJpeg(await createBlankImage(40, 30), OUTPUT);

  expect(resizeWidths).toEqual([40]);
});

it('disposes its own images when the write fails', async () => {
  const image = await createBlankImage(400, 300);

  await expect(
    saveImageAsJpeg(image, { ...OUTPUT, outputPath: 'documents' }),
  ).rejects.toThrow();
  expect([...liveImages]).toEqual([image]);
});
