import { createId } from '@/helpers/createId';
import { DEFAULT_CROP } from '@/models/crop';
import { DEFAULT_GAP, DEFAULT_RADIUS } from '@/models/design';
import { getCutCount, LAYOUTS } from '@/models/layout';
import { FORMAT_VERSION, type Strip } from '@/models/strip';
import { computeStripGeometry } from '@/models/stripGeometry';

const IMAGE_BYTE_COUNT = 64;

/** Returns a valid record and writes no file. It needs neither Jest nor Skia, so benchmarks share it. */
export const buildStrip = (overrides: Partial<Strip> = {}): Strip => {
  const { id = createId(), layoutId = 'strip4', format = 'jpg' } = overrides;
  const fields = {
    formatVersion: FORMAT_VERSION,
    id,
    createdAt: '2027-01-10T16:12:04.000Z',
    layoutId,
    frameId: 'white',
    customFrame: null,
    filterId: 'none',
    stickers: [],
    caption: {
      mode: 'date',
      text: '',
      position: 'bottom',
      font: 0,
      dateText: 'Jan 10, 2027',
      dateTimeText: 'Jan 10, 2027, 4:12 PM',
    },
    margin: LAYOUTS[layoutId].defaultMargin,
    gap: DEFAULT_GAP,
    radius: DEFAULT_RADIUS,
    watermark: false,
    format,
    scale: 1,
    filePath: `strip.${format}`,
    bytes: IMAGE_BYTE_COUNT,
    thumbnail: {
      filePath: 'thumbnail.jpg',
      width: 20,
      height: 60,
      bytes: IMAGE_BYTE_COUNT,
    },
    favourite: false,
    note: '',
    cuts: Array.from({ length: getCutCount(layoutId) }, (_, index) => ({
      id: `${id}-${index}`,
      stripId: id,
      index,
      filePath: `cut-${index + 1}.jpg`,
      width: 160,
      height: 120,
      bytes: IMAGE_BYTE_COUNT,
      retaken: false,
      crop: DEFAULT_CROP,
    })),
    ...overrides,
  } satisfies Partial<Strip>;
  const { width, height } = computeStripGeometry(fields);
  return { width, height, ...fields };
};
