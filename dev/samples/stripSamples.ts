import type { StripSample } from './sampleTypes';

const LONG_NOTE =
  'Missed the last train, found a photo booth instead. Best decision of the whole trip.';

/** Every layout and frame style appears. The first is the plainest, as the default for tests. */
export const STRIP_SAMPLES: StripSample[] = [
  { layoutId: 'strip4', frameId: 'blush' },
  {
    layoutId: 'grid4',
    frameId: 'lavender',
    caption: { mode: 'text', text: 'Best day ever', font: 2 },
    favourite: true,
    note: 'Mina’s birthday. We could not stop laughing.',
  },
  { layoutId: 'strip4', frameId: 'film', filterId: 'mono' },
  {
    layoutId: 'polaroid',
    frameId: 'white',
    filterId: 'film',
    caption: { mode: 'text', text: 'you & me', font: 2 },
  },
  {
    layoutId: 'strip3',
    frameId: 'pop',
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
