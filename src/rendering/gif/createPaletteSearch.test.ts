import fc from 'fast-check';

import { createPaletteSearch } from './createPaletteSearch';

const colorArbitrary = fc.record({
  red: fc.nat(255),
  green: fc.nat(255),
  blue: fc.nat(255),
});

const computeDistance = (first, second) =>
  (first.red - second.red) ** 2 +
  (first.green - second.green) ** 2 +
  (first.blue - second.blue) ** 2;

describe('createPaletteSearch', () => {
  it('finds an entry as near as a comparison with every entry does', () => {
    const property = fc.property(
      fc.array(colorArbitrary, { minLength: 1, maxLength: 256, size: 'max' }),
      colorArbitrary,
      (palette, color) => {
        const distances = palette.map((entry) => computeDistance(entry, color));

        const index = createPaletteSearch(palette)(
          color.red,
          color.green,
          color.blue,
        );

        expect(distances[index]).toBe(Math.min(...distances));
      },
    );

    fc.assert(property, { seed: 6, numRuns: 300 });
  });
});
