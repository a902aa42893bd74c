import { clamp } from '@/helpers/clamp';
import {
  computeContainedRect,
  type Point,
  type Rect,
  type Size,
} from '@/helpers/rect';

import { type Sticker, STICKER_SIZE_PX } from '../sticker';
import { convertToDegrees, type StickerDelta } from './stickerTransform';

/** Where the Editor's canvas shows the strip. Lengths are points, from the canvas's top left. */
export interface StripViewport extends Rect {
  canvas: Size;
  pointsPerPixel: number;
}

export type StickerHandleName = 'delete' | 'resize';

/** The width and height of a handle's touch target, and the least for a sticker's. */
export const TOUCH_TARGET_SIZE = 44;

/** Keeps the handles of a small sticker off its centre. */
const MIN_OUTLINE_SIZE = 60;

const CANVAS_PADDING: Point = { x: 16, y: 8 };

export const computeStripViewport = (
  strip: Size,
  canvas: Size,
): StripViewport => {
  const { width, height } = computeContainedRect(strip, {
    width: Math.max(canvas.width - 2 * CANVAS_PADDING.x, 1),
    height: Math.max(canvas.height - 2 * CANVAS_PADDING.y, 1),
  });
  return {
    x: (canvas.width - width) / 2,
    y: (canvas.height - height) / 2,
    width,
    height,
    canvas,
    pointsPerPixel: width / strip.width,
  };
};

export const getStickerCenter = (sticker: Sticker, stripRect: Rect): Point => {
  'worklet';
  return {
    x: stripRect.x + sticker.x * stripRect.width,
    y: stripRect.y + sticker.y * stripRect.height,
  };
};

const getStickerSize = (sticker: Sticker, viewport: StripViewport): number => {
  'worklet';
  return sticker.scale * STICKER_SIZE_PX * viewport.pointsPerPixel;
};

export const getStickerTargetSize = (
  sticker: Sticker,
  viewport: StripViewport,
): number => {
  'worklet';
  return Math.max(getStickerSize(sticker, viewport), TOUCH_TARGET_SIZE);
};

export const getStickerOutlineSize = (
  sticker: Sticker,
  viewport: StripViewport,
): number => {
  'worklet';
  return Math.max(getStickerSize(sticker, viewport), MIN_OUTLINE_SIZE);
};

/**
 * Returns the index of the sticker whose touch target contains `point`, or null.
 * Among overlapping targets the nearest centre wins, so a large sticker cannot shield a small one.
 */
export const findStickerIndexAt = (
  stickers: readonly Sticker[],
  point: Point,
  viewport: StripViewport,
): number | null => {
  'worklet';
  let nearestIndex: number | null = null;
  let nearestDistance = Infinity;
  stickers.forEach((sticker, index) => {
    const center = getStickerCenter(sticker, viewport);
    const distance = Math.hypot(point.x - center.x, point.y - center.y);
    const radius = getStickerTargetSize(sticker, viewport) * Math.SQRT1_2;
    if (distance <= radius && distance <= nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  });
  return nearestIndex;
};

/** Returns the centre of a handle: a corner of the sticker's outline, kept inside the canvas. */
export const getHandleCenter = (
  sticker: Sticker,
  handle: StickerHandleName,
  viewport: StripViewport,
): Point => {
  'worklet';
  const center = getStickerCenter(sticker, viewport);
  const radius = getStickerOutlineSize(sticker, viewport) * Math.SQRT1_2;
  const cornerDegrees = handle === 'resize' ? 45 : 225;
  const angle = ((sticker.rotation + cornerDegrees) * Math.PI) / 180;
  const inset = TOUCH_TARGET_SIZE / 3;
  const { width, height } = viewport.canvas;
  return {
    x: clamp(center.x + radius * Math.cos(angle), inset, width - inset),
    y: clamp(center.y + radius * Math.sin(angle), inset, height - inset),
  };
};

/** Returns the scale and rotation that follow the resize handle through `translation`. */
export const computeResizeDelta = (
  sticker: Sticker,
  translation: Point,
  viewport: StripViewport,
): StickerDelta => {
  'worklet';
  const center = getStickerCenter(sticker, viewport);
  const handle = getHandleCenter(sticker, 'resize', viewport);
  const start = { x: handle.x - center.x, y: handle.y - center.y };
  const end = { x: start.x + translation.x, y: start.y + translation.y };
  const distanceChange =
    Math.hypot(end.x, end.y) - Math.hypot(start.x, start.y);
  const radius = getStickerOutlineSize(sticker, viewport) * Math.SQRT1_2;
  return {
    scaleFactor: 1 + distanceChange / radius,
    rotation: convertToDegrees(
      Math.atan2(end.y, end.x) - Math.atan2(start.y, start.x),
    ),
  };
};
