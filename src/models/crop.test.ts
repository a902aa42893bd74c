import fc from 'fast-check';

import { computeCropRect, DEFAULT_CROP, MAX_CROP_ZOOM } from './crop';

const PHOTO = { width: 1600, height: 1200 };
const SQUARE_CELL = { width: 500, height: 500 };
const EPSILON = 1e-6;

const sizeArbitrary = fc.record({
  width: fc.integer({ min: 1, max: 8000 }),
  height: fc.integer({ min: 1, max: 8000 }),
});
const cropArbitrary = fc.record({
  zoom: fc.double({ min: 1, max: MAX_CROP_ZOOM, noNaN: true }),
  centerX: fc.double({ min: 0, max: 1, noNaN: true }),
  centerY: fc.double({ min: 0, max: 1, noNaN: true }),
});

it('takes the largest centred region by default', () => {
  expect(computeCropRect(PHOTO, SQUARE_CELL, DEFAULT_CROP)).toEqual({
    x: 200,
    y: 0,
    width: 1200,
    height: 1200,
  });
});

it('zooms around the given centre', () => {
  const crop = { zoom: 2, centerX: 0.25, centerY: 0.5 };

  expect(computeCropRect(PHOTO, SQUARE_CELL, crop)).toEqual({
    x: 100,
    y: 300,
    width: 600,
    height: 600,
  });
});

it('stays inside the photo', () => {
  fc.assert(
    fc.property(
      sizeArbitrary,
      sizeArbitrary,
      cropArbitrary,
      (photo, cell, crop) => {
        const { x, y, width, height } = computeCropRect(photo, cell, crop);
        return (
          Math.min(x, y, photo.width - x - width, photo.height - y - height) >
          -EPSILON
        );
      },
    ),
    { seed: 4 },
  );
});

it('has the aspect ratio of the cell', () => {
  fc.assert(
    fc.property(
      sizeArbitrary,
      sizeArbitrary,
      cropArbitrary,
      (photo, cell, crop) => {
        const { width, height } = computeCropRect(photo, cell, crop);
        expect(width / height).toBeCloseTo(cell.width / cell.height);
      },
    ),
    { seed: 4 },
  );
});
