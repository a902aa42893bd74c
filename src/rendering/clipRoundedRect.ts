import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';

import type { Rect } from '@/helpers/rect';

/** Intersects the clip with an anti-aliased rounded rectangle. */
export const clipRoundedRect = (
  canvas: SkCanvas,
  rect: Rect,
  radius: number,
): void =>
  canvas.clipRRect({ rect, rx: radius, ry: radius }, ClipOp.Intersect, true);
