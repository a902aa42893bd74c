import type { Sticker, StickerSetId } from '@/models/sticker';
import type { GlyphId } from '@/models/stickers/catalog';

import type { StripSample } from './sampleTypes';

const LONG_NOTE =
  'Missed the last train, found a photo booth instead. Best decision of the whole trip.';

const createSticker = (
  setId: StickerSetId,
  glyphId: GlyphId,
  [x, y, scale, rotation]: [number, number, number, number],
): Sticker => ({ setId, glyphId, x, y, scale, rotation });

/** Every layout and frame style appears. The first is the plainest, as the default for tests. */
export const STRIP_SAMPLES: StripSample[] = [
  { layoutId: 'strip4', frameId: 'blush' },
  {
    layoutId: 'grid4',
    frameId: 'lavender',
    stickers: [
      createSticker('ribbon', 'pinkBow', [0.5, 0.07, 1.9, -6]),
      createSticker('hearts', 'twoHearts', [0.12, 0.89, 1.7, -12]),
      createSticker('confetti', 'cake', [0.88, 0.89, 1.7, 8]),
    ],
    caption: { mode: 'text', text: 'Best day ever', font: 2 },
    favourite: true,
    note: 'Mina’s birthday. We could not stop laughing.',
  },
  { layoutId: 'strip4', frameId: 'film', filterId: 'mono' },
  {
    layoutId: 'polaroid',
    frameId: 'white',
    stickers: [createSticker('hearts', 'redHeart', [0.85, 0.8, 1.5, 14])],
    filterId: 'film',
    caption: { mode: 'text', text: 'you & me', font: 2 },
  },
  {
    layoutId: 'strip3',
    frameId: 'pop',
    stickers: [
      createSticker('stars', 'smilingStar', [0.86, 0.3, 1.2, 12]),
      createSticker('sparkle', 'lightning', [0.13, 0.59, 1.1, -10]),
    ],
    filterId: 'vivid',
    caption: { mode: 'text', text: 'Friday night' },
    favourite: true,
  },
  {
    layoutId: 'grid6',
    frameId: 'mint',
    filterId: 'bright',
    caption: { font: 1 },
    note: LONG_NOTE,
  },
  {
    layoutId: 'wide2',
    frameId: 'sunset',
    stickers: [createSticker('sparkle', 'sun', [0.5, 0.13, 2.2, 0])],
    filterId: 'warm',
    caption: { mode: 'text', text: 'Golden hour', font: 1 },
  },
  { layoutId: 'strip2', frameId: 'cherry', watermark: true },
  {
    layoutId: 'grid9',
    frameId: 'black',
    filterId: 'cool',
    caption: { mode: 'datetime' },
  },
  {
    layoutId: 'square',
    frameId: 'cream',
    filterId: 'sepia',
    caption: { font: 1 },
    favourite: true,
  },
  { layoutId: 'grid8', frameId: 'ocean', caption: { position: 'top' } },
  {
    layoutId: 'single',
    frameId: 'forest',
    filterId: 'vintage',
    caption: { mode: 'text', text: 'Friends forever', font: 2 },
  },
];
