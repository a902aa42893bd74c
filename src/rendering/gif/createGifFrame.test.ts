import { createGifFrame } from './createGifFrame';

const SIZE = { width: 256, height: 64 };

const drawColors = (getColor) =>
  Array.from({ length: SIZE.width * SIZE.height }, (_, index) =>
    getColor(index % SIZE.width, Math.floor(index / SIZE.width)),
  );

const quantizeColors = (colors) =>
  createGifFrame(
    new Uint8Array(colors.flatMap((color) => [...color, 255])),
    SIZE,
  );

const measureLargestError = (colors, { palette, indices }) =>
  colors.reduce(
    (largest, color, index) =>
      Math.max(
        largest,
        ...color.map((value, channel) =>
          Math.abs(value - palette[indices[index]][channel]),
        ),
      ),
    0,
  );

describe('createGifFrame', () => {
  it('gives a flat picture one exact colour', () => {
    expect(quantizeColors(drawColors(() => [0, 0, 0])).palette).toEqual([
      [0, 0, 0],
    ]);
  });

  it('keeps a few distinct colours exactly', () => {
    const colors = drawColors((x) =>
      x < 100 ? [255, 255, 255] : [200, 40, 60],
    );

    expect(measureLargestError(colors, quantizeColors(colors))).toBe(0);
  });

  it('keeps a grey ramp within one level, so that a mono filter shows no bands', () => {
    const colors = drawColors((x) => [x, x, x]);

    expect(
      measureLargestError(colors, quantizeColors(colors)),
    ).toBeLessThanOrEqual(1);
  });

  it('keeps the shading of skin within six levels', () => {
    const colors = drawColors((x, y) => [
      140 + (x >> 2),
      90 + (x >> 2) + (y >> 2),
      70 + y,
    ]);

    expect(
      measureLargestError(colors, quantizeColors(colors)),
    ).toBeLessThanOrEqual(6);
  });

  it('limits a picture of many colours to 256', () => {
    expect(
      quantizeColors(drawColors((x, y) => [x, y * 4, (x * y) % 256])).palette,
    ).toHaveLength(256);
  });
});
