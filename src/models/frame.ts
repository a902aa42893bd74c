import { z } from 'zod';

export const FRAME_STYLES = [
  'solid',
  'gradient',
  'duotone',
  'sprocket',
] as const;

const hexColorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

export const frameSchema = z.object({
  style: z.enum(FRAME_STYLES),
  /** The solid style draws only the first colour. */
  colors: z.tuple([hexColorSchema, hexColorSchema]),
});

export type Frame = z.infer<typeof frameSchema>;

export const PRESET_FRAME_IDS = [
  'white',
  'black',
  'cream',
  'blush',
  'sky',
  'mint',
  'cherry',
  'sunset',
  'lavender',
  'ocean',
  'pop',
  'forest',
  'film',
  'amber',
] as const;

export const FRAME_IDS = [...PRESET_FRAME_IDS, 'custom'] as const;

export type PresetFrameId = (typeof PRESET_FRAME_IDS)[number];
export type FrameId = (typeof FRAME_IDS)[number];

const createSolidFrame = (color: string): Frame => ({
  style: 'solid',
  colors: [color, color],
});

export const PRESET_FRAMES: Record<PresetFrameId, Frame> = {
  white: createSolidFrame('#FFFFFF'),
  black: createSolidFrame('#111111'),
  cream: createSolidFrame('#F6EEDF'),
  blush: createSolidFrame('#F9D5DC'),
  sky: createSolidFrame('#CFE5F7'),
  mint: createSolidFrame('#CDEBDC'),
  cherry: createSolidFrame('#C8283C'),
  sunset: { style: 'gradient', colors: ['#FFB07C', '#FF6F9C'] },
  lavender: { style: 'gradient', colors: ['#C9B8FF', '#FFD1EC'] },
  ocean: { style: 'gradient', colors: ['#2B6CF6', '#5FE0D0'] },
  pop: { style: 'duotone', colors: ['#FFD84D', '#FF8FB8'] },
  forest: { style: 'duotone', colors: ['#F1E9D2', '#17402F'] },
  film: { style: 'sprocket', colors: ['#14110F', '#F4EBD9'] },
  amber: { style: 'sprocket', colors: ['#A84B17', '#FFE9C7'] },
};

/** The custom frame before the user has picked its colours. */
export const DEFAULT_CUSTOM_FRAME: Frame = {
  style: 'gradient',
  colors: ['#8EC5FC', '#FFB3D1'],
};

export interface FrameChoice {
  frameId: FrameId;
  customFrame: Frame | null;
}

export const resolveFrame = ({ frameId, customFrame }: FrameChoice): Frame =>
  frameId === 'custom'
    ? (customFrame ?? DEFAULT_CUSTOM_FRAME)
    : PRESET_FRAMES[frameId];
