import { colord } from 'colord';

/** JPEG moves a flat colour by up to this much in each channel. */
const COLOR_TOLERANCE = 6;

/** Returns the largest channel difference between an RGBA pixel and a CSS colour. */
export const getColorDistance = (pixel, color) => {
  const { r, g, b } = colord(color).toRgb();
  return Math.max(
    ...[r, g, b].map((value, channel) => Math.abs(value - pixel[channel])),
  );
};

export const expectColor = (pixel, expectedColor) => {
  const [r, g, b, alpha] = pixel;
  const isClose = getColorDistance(pixel, expectedColor) <= COLOR_TOLERANCE;
  const color = isClose ? expectedColor : colord({ r, g, b }).toHex();
  expect({ color, alpha }).toEqual({ color: expectedColor, alpha: 255 });
};

/** Returns the peak signal-to-noise ratio of two RGBA buffers, in decibels, ignoring alpha. */
export const computePsnr = (pixels, referencePixels) => {
  let squaredError = 0;
  for (let offset = 0; offset < pixels.length; offset += 1) {
    const difference = pixels[offset] - referencePixels[offset];
    if (offset % 4 !== 3) squaredError += difference * difference;
  }
  const sampleCount = (pixels.length * 3) / 4;
  return 10 * Math.log10((255 ** 2 * sampleCount) / squaredError);
};

/** Returns the edges of the pixels in `rect` that differ visibly from `backgroundColor`, or null. */
export const findInkBounds = (image, rect, backgroundColor) => {
  const { r, g, b } = colord(backgroundColor).toRgb();
  const { pixels, width } = image;
  const columns = new Set();
  const rows = new Set();
  for (let y = rect.y; y < rect.y + rect.height; y += 1) {
    for (let x = rect.x; x < rect.x + rect.width; x += 1) {
      const offset = (y * width + x) * 4;
      const difference =
        pixels[offset] - r + pixels[offset + 1] - g + pixels[offset + 2] - b;
      if (difference > 90 || difference < -90) {
        columns.add(x);
        rows.add(y);
      }
    }
  }
  if (rows.size === 0) return null;
  return {
    left: Math.min(...columns),
    right: Math.max(...columns) + 1,
    top: Math.min(...rows),
    bottom: Math.max(...rows) + 1,
  };
};
