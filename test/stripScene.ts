import { DEFAULT_CROP } from '@/models/crop';
import { getCutCount } from '@/models/layout';
import { loadCaptionFonts } from '@/rendering/captionFonts';
import { exportStrip } from '@/rendering/exportStrip';

import { buildStrip } from './buildStrip';
import { createTestServices } from './createTestServices';
import { CUT_COLORS, decodeImage, drawJpeg } from './images';

const CUT_SIZE = { width: 160, height: 120 };

/** Returns the default design with `overrides`, whose `caption` may be partial. */
export const buildDesign = ({ caption, ...overrides } = {}) => {
  const design = buildStrip(overrides);
  return { ...design, caption: { ...design.caption, ...caption } };
};

/** Writes `photos` as cuts, and returns their cell sources. */
export const writeCuts = (services, photos, size = CUT_SIZE) =>
  Promise.all(
    photos.map(async (bytes, index) => {
      const path = `documents/cuts/cut-${index}.jpg`;
      await services.files.writeBytes(path, bytes);
      return { path, ...size, crop: DEFAULT_CROP };
    }),
  );

/** Returns a design, and services that hold one flat cut in `CUT_COLORS` for each of its cells. */
export const createScene = async (designOverrides) => {
  const services = createTestServices();
  const design = buildDesign(designOverrides);
  const photos = CUT_COLORS.slice(0, getCutCount(design.layoutId)).map(
    (color) => drawJpeg(CUT_SIZE, color),
  );
  return { services, design, sources: await writeCuts(services, photos) };
};

export const exportScene = ({ services, design, sources }, options) =>
  exportStrip(services, design, sources, {
    format: 'jpg',
    scale: 1,
    ...options,
  });

/** Exports a strip of flat cuts, and decodes the file. */
export const exportAndDecode = async (designOverrides, options) => {
  const { image } = await exportScene(
    await createScene(designOverrides),
    options,
  );
  return decodeImage(image.bytes);
};

/** The font provider lives as long as the process, so a leak check creates it first. */
export const loadFontProvider = () =>
  loadCaptionFonts(createTestServices(), buildDesign().caption);
