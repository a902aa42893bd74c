import { z } from 'zod';

export const STICKER_SET_IDS = [
  'hearts',
  'stars',
  'confetti',
  'ribbon',
  'corners',
  'sparkle',
] as const;

export type StickerSetId = (typeof STICKER_SET_IDS)[number];

export const MAX_STICKER_COUNT = 40;

/** Width and height of a sticker at scale 1, in pixels at 1×. */
export const STICKER_SIZE_PX = 120;

export const STICKER_SCALE_RANGE = { min: 0.3, max: 5 } as const;

export const stickerSchema = z.object({
  setId: z.enum(STICKER_SET_IDS),
  glyphId: z.string(),
  /** The centre, as fractions of the strip's width and height. */
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  scale: z.number().min(STICKER_SCALE_RANGE.min).max(STICKER_SCALE_RANGE.max),
  /** Clockwise, in degrees. */
  rotation: z.number(),
});

export type Sticker = z.infer<typeof stickerSchema>;
