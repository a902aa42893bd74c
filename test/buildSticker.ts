import type { Sticker } from '@/models/sticker';

/** Returns a red heart at the centre of the strip, with `overrides`. */
export const buildSticker = (overrides: Partial<Sticker> = {}): Sticker => ({
  setId: 'hearts',
  glyphId: 'redHeart',
  x: 0.5,
  y: 0.5,
  scale: 1,
  rotation: 0,
  ...overrides,
});
