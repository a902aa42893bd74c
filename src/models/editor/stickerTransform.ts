import { clamp } from '@/helpers/clamp';

import { type Sticker, STICKER_SCALE_RANGE } from '../sticker';

/** A change relative to a sticker's current transform. */
export interface StickerDelta {
  /** Fractions of the strip's width and height. */
  x?: number;
  y?: number;
  scaleFactor?: number;
  /** Clockwise, in degrees. */
  rotation?: number;
}

export const convertToDegrees = (radians: number): number => {
  'worklet';
  return (radians * 180) / Math.PI;
};

/** Keeps the centre on the strip and the scale in range, so that a sticker is never lost. */
export const transformSticker = (
  sticker: Sticker,
  { x = 0, y = 0, scaleFactor = 1, rotation = 0 }: StickerDelta,
): Sticker => {
  'worklet';
  const { min, max } = STICKER_SCALE_RANGE;
  return {
    ...sticker,
    x: clamp(sticker.x + x, 0, 1),
    y: clamp(sticker.y + y, 0, 1),
    scale: clamp(sticker.scale * scaleFactor, min, max),
    rotation: (sticker.rotation + rotation) % 360,
  };
};
