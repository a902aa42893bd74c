import { z } from 'zod';

import { captionSchema } from './caption';
import { designSchema, exportOptionsSchema } from './design';
import { LANGUAGE_CODES } from './language';
import { LAYOUT_IDS } from './layout';

export const LEAD_IN_RANGE_SEC = { min: 0, max: 10 } as const;
export const INTERVAL_RANGE_SEC = { min: 1, max: 10 } as const;
export const QUALITY_PRESETS = ['low', 'standard', 'high'] as const;
export const FLASH_MODES = ['off', 'on', 'auto', 'torch'] as const;
export const EXTRA_SHOT_COUNTS = [0, 2, 4] as const;

export const captureModeSchema = z.enum(['auto', 'manual']);

export const settingsSchema = z.object({
  leadInSec: z.int().min(LEAD_IN_RANGE_SEC.min).max(LEAD_IN_RANGE_SEC.max),
  intervalSec: z.int().min(INTERVAL_RANGE_SEC.min).max(INTERVAL_RANGE_SEC.max),
  sound: z.boolean(),
  vibration: z.boolean(),
  quality: z.enum(QUALITY_PRESETS),
  exportScale: exportOptionsSchema.shape.scale,
  format: exportOptionsSchema.shape.format,
  mirrorFront: z.boolean(),
  flash: z.enum(FLASH_MODES),
  /** Null follows the device. */
  language: z.enum(LANGUAGE_CODES).nullable(),
  lastLayoutId: z.enum(LAYOUT_IDS),
  captureMode: captureModeSchema,
  cameraFacing: z.enum(['front', 'back']),
  extraShotCount: z.literal(EXTRA_SHOT_COUNTS).default(0),
  poseIdeas: z.boolean().default(false),
  /** The look of the last saved strip, which the next one starts with. */
  lastStyle: designSchema
    .pick({ frameId: true, customFrame: true, filterId: true })
    .extend({ font: captionSchema.shape.font }),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  leadInSec: 3,
  intervalSec: 2,
  sound: true,
  vibration: true,
  quality: 'standard',
  exportScale: 1,
  format: 'jpg',
  mirrorFront: true,
  flash: 'off',
  language: null,
  lastLayoutId: 'strip4',
  captureMode: 'auto',
  cameraFacing: 'front',
  extraShotCount: 0,
  poseIdeas: false,
  lastStyle: { frameId: 'white', customFrame: null, filterId: 'none', font: 0 },
};

/** The longest edge of a stored cut. */
export const MAX_CUT_EDGE_PX: Record<Settings['quality'], number> = {
  low: 1080,
  standard: 1600,
  high: 2400,
};
