import { CUT_COLORS } from '../images';
import { getColorDistance } from '../pixels';

/** Allows for JPEG compression near an edge, and for a GIF palette. */
const COLOR_TOLERANCE = 24;

/** Returns the index in `CUT_COLORS` of the pixel's colour, or -1 for any other colour. */
export const identifyCut = (pixel) =>
  CUT_COLORS.findIndex(
    (color) => getColorDistance(pixel, color) <= COLOR_TOLERANCE,
  );
