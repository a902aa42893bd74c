import { createTestServices } from '@test/createTestServices';
import { decodeImage } from '@test/images';
import sharp from 'sharp';

import {
  computeViewfinderGeometry,
  getPhotoProportions,
} from '@/models/camera/viewfinderGeometry';
import { DEFAULT_CROP } from '@/models/crop';
import { createDraft } from '@/models/draft';
import { LAYOUT_IDS, LAYOUTS } from '@/models/layout';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { computeStripGeometry } from '@/models/stripGeometry';
import { exportStrip } from '@/rendering/exportStrip';

const ORIENTATIONS = {
  portrait: {
    viewfinder: { width: 390, height: 540 },
    photo: { width: 240, height: 320 },
  },
  landscape: {
    viewfinder: { width: 500, height: 360 },
    photo: { width: 320, height: 240 },
  },
};

const CASES = LAYOUT_IDS.flatMap((layoutId) =>
  Object.keys(ORIENTATIONS).map((orientation) => [layoutId, orientation]),
);

/** Red rises from left to right and green from top to bottom, so each pixel states its position. */
const drawCoordinatePhoto = ({ width, height }) => {
  const pixels = Buffer.alloc(width * height * 3);
  for (let index = 0; index < width * height; index++) {
    pixels[index * 3] = Math.round((255 * (index % width)) / (width - 1));
    pixels[index * 3 + 1] = Math.round(
      (255 * Math.floor(index / width)) / (height - 1),
    );
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .png()
    .toBuffer();
};

/** Returns the left, top, right and bottom of the first exported cell, as fractions of the photo. */
const measureExportedEdges = async (layoutId, photo) => {
  const services = createTestServices();
  const source = { path: 'cache/photo.png', ...photo, crop: DEFAULT_CROP };
  await services.files.writeBytes(
    source.path,
    new Uint8Array(await drawCoordinatePhoto(photo)),
  );
  const draft = createDraft({
    settings: DEFAULT_SETTINGS,
    layoutId,
    shotCount: 1,
    locale: 'en-US',
  });
  const design = {
    ...draft.design,
    radius: 0,
    caption: { ...draft.design.caption, mode: 'none' },
  };
  const { cellRects } = computeStripGeometry(design);

  const { image } = await exportStrip(
    services,
    design,
    cellRects.map(() => source),
    { format: 'png', scale: 1 },
  );

  const { getPixel } = await decodeImage(image.bytes);
  const { x, y, width, height } = cellRects[0];
  const [left, top] = getPixel(x, y);
  const [right, bottom] = getPixel(x + width - 1, y + height - 1);
  return [left, top, right, bottom].map((level) => level / 255);
};

const computeGeometry = (layoutId, orientation) =>
  computeViewfinderGeometry(
    ORIENTATIONS[orientation].viewfinder,
    getPhotoProportions(4 / 3, orientation === 'landscape'),
    LAYOUTS[layoutId].cell,
  );

test.each(CASES)(
  'the viewfinder of %s, in %s, equals the exported crop within 1%%',
  async (layoutId, orientation) => {
    const { previewRect, cropRect } = computeGeometry(layoutId, orientation);
    const left = (cropRect.x - previewRect.x) / previewRect.width;
    const top = (cropRect.y - previewRect.y) / previewRect.height;
    const right = left + cropRect.width / previewRect.width;
    const bottom = top + cropRect.height / previewRect.height;

    const exportedEdges = await measureExportedEdges(
      layoutId,
      ORIENTATIONS[orientation].photo,
    );

    const errors = [left, top, right, bottom].map((edge, index) =>
      Math.abs(edge - exportedEdges[index]),
    );
    expect(Math.max(...errors)).toBeLessThan(0.01);
  },
);

test.each(CASES)(
  'the crop of %s, in %s, is fully inside the viewfinder',
  (layoutId, orientation) => {
    const { cropRect } = computeGeometry(layoutId, orientation);

    // The crop is centred, so the opposite edges mirror these.
    expect(Math.min(cropRect.x, cropRect.y)).toBeGreaterThan(-0.001);
  },
);
