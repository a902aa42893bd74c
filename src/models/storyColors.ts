import { colord } from 'colord';

import type { Frame } from './frame';

/** HSL units: saturation and lightness are 0–100, and hue is in degrees. */
const MAX_NEUTRAL_SATURATION = 8;
const NEUTRAL_TINT = { h: 32, s: 22 };
const HUE_SPREAD = 9;
const MIN_LIGHT_LIGHTNESS = 72;

/** Darkens a light colour and lightens a dark one by `distance`, in HSL lightness. */
const shiftColor = (color: string, distance: number, hueShift = 0): string => {
  const { h, s, l } = colord(color).toHsl();
  // Pure grey looks unfinished behind a white or black strip.
  const tint = s <= MAX_NEUTRAL_SATURATION ? NEUTRAL_TINT : { h, s };
  return colord({
    h: tint.h + hueShift,
    s: tint.s,
    l: l >= MIN_LIGHT_LIGHTNESS ? l - distance : l + distance,
  }).toHex();
};

/** Returns the story background's top and bottom colours, which the frame's edge stands out from. */
export const getStoryColors = ({ style, colors }: Frame): Frame['colors'] => {
  const [firstColor, secondColor] = colors;
  if (style === 'solid') {
    return [
      shiftColor(firstColor, 9, HUE_SPREAD),
      shiftColor(firstColor, 18, -HUE_SPREAD),
    ];
  }
  if (style === 'sprocket') return [secondColor, shiftColor(secondColor, 14)];
  return [shiftColor(secondColor, 8), shiftColor(firstColor, 8)];
};
