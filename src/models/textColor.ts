import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import type { Frame } from './frame';

extend([a11yPlugin]);

const DARK_TEXT_COLOR = '#1A1A1A';
const LIGHT_TEXT_COLOR = '#FFFFFF';

/** Interpolates in sRGB, as Skia's gradient does. */
const interpolateColors = (
  [startColor, endColor]: Frame['colors'],
  fraction: number,
): string => {
  const start = colord(startColor).toRgb();
  const end = colord(endColor).toRgb();
  return colord({
    r: start.r + (end.r - start.r) * fraction,
    g: start.g + (end.g - start.g) * fraction,
    b: start.b + (end.b - start.b) * fraction,
  }).toHex();
};

const getFrameColor = ({ style, colors }: Frame, yFraction: number): string => {
  if (style === 'gradient') return interpolateColors(colors, yFraction);
  return style === 'duotone' && yFraction > 0.5 ? colors[1] : colors[0];
};

/** Returns the text colour with more contrast on `frame`, at `yFraction` of the strip's height. */
export const chooseTextColor = (frame: Frame, yFraction: number): string => {
  const background = colord(getFrameColor(frame, yFraction));
  return background.contrast(DARK_TEXT_COLOR) >=
    background.contrast(LIGHT_TEXT_COLOR)
    ? DARK_TEXT_COLOR
    : LIGHT_TEXT_COLOR;
};
