import { z } from 'zod';

import { captionSchema } from './caption';
import { FILTER_IDS } from './filter';
import { FRAME_IDS, frameSchema } from './frame';
import { LAYOUT_IDS } from './layout';
import { MAX_STICKER_COUNT, stickerSchema } from './sticker';

/** Spacing is in pixels at 1×, from 0 to these values. */
export const MAX_SPACING = { margin: 120, gap: 60, radius: 60 } as const;
export const DEFAULT_GAP = 20;
export const DEFAULT_RADIUS = 8;

/** Everything that `drawStrip` needs apart from the photos. */
export const designSchema = z.object({
  layoutId: z.enum(LAYOUT_IDS),
  frameId: z.enum(FRAME_IDS),
  customFrame: frameSchema.nullable(),
  filterId: z.enum(FILTER_IDS),
  stickers: z.array(stickerSchema).max(MAX_STICKER_COUNT),
  caption: captionSchema,
  margin: z.int().min(0).max(MAX_SPACING.margin),
  gap: z.int().min(0).max(MAX_SPACING.gap),
  radius: z.int().min(0).max(MAX_SPACING.radius),
  watermark: z.boolean(),
});

export type Design = z.infer<typeof designSchema>;

export const IMAGE_FORMATS = ['jpg', 'png'] as const;
export const EXPORT_SCALES = [1, 2] as const;

export const exportOptionsSchema = z.object({
  format: z.enum(IMAGE_FORMATS),
  scale: z.literal(EXPORT_SCALES),
});

export type ExportOptions = z.infer<typeof exportOptionsSchema>;
