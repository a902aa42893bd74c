import type { Size } from './rect';

/** Multiplies `size` by `scale` and rounds to whole pixels. */
export const scaleSize = ({ width, height }: Size, scale: number): Size => ({
  width: Math.round(width * scale),
  height: Math.round(height * scale),
});
