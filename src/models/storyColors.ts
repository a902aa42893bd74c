import { colord } from 'colord';

import type { Frame } from './frame';

/** HSL units: saturation and lightness are 0–100, and hue is in degrees. */
const MAX_NEUTRAL_SATURATION = 8;
const NEUTRAL_TINTS = { light: { h: 32, s: 22 }, dark: { h: 235, s: 10 } };
const HUE_SPREAD = 9;
const MIN_LIGHT_LIGHTNESS = 72;

/** Darkens a light colour and lightens a dark one by `distance`, in HSL lightness. */
const shiftColor = (color: string, distance: number, hueShift = 0): string => {
  const { h, s, l } = colord(color).toHsl();
  const isLight = l >= MIN_LIGHT_LIGHTNESS;
  // Pure grey looks unfinished behind a white or black strip.
  const neutralTint = isLight ? NEUTRAL_TINTS.light : NEUTRAL_TINTS.dark;
  const tint = s <= MAX_NEUTRAL_SATURATION ? neutralTint : { h, s };
  return colord({
    h: tint.h + hueShift,
    s: tint.s,
    l: isLight ? l - distance : l + distance,
  }).toHex();
};

/** Returns the story background's top and bottom colours, which the frame's edge stands out from. */
export const getStoryColors = ({ style, colors }: Frame): Frame['colors'] => {
  const [firstColor, secondColor] = colors;
  if (style === 'solid') {
    return [
      shiftColor(firstColor, 11, HUE_SPREAD),
      shiftColor(firstColor, 19, -HUE_SPREAD),
    ];
  }
  if (style === 'sprocket') return [secondColor, shiftColor(secondColor, 14)];
  return [shiftColor(secondColor, 8), shiftColor(firstColor, 8)];
};
