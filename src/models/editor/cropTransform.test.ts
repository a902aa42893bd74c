import fc from 'fast-check';

import { cropSchema, DEFAULT_CROP } from '../crop';
import { transformCrop } from './cropTransform';

const PHOTO = { width: 2000, height: 1000 };
const CELL = { width: 500, height: 500 };

it('moves the crop left when the photo is dragged right', () => {
  const crop = transformCrop(PHOTO, CELL, DEFAULT_CROP, { x: 0.2 });

  expect(crop.centerX).toBeCloseTo(0.4);
});

it('stops at the edge of the photo, so that a drag back responds at once', () => {
  const crop = transformCrop(PHOTO, CELL, DEFAULT_CROP, { x: 10, y: 10 });

  expect(crop).toEqual({ zoom: 1, centerX: 0.25, centerY: 0.5 });
});

it('returns a valid crop after any gestures', () => {
  const value = fc.double({ min: -50, max: 50, noNaN: true });
  const delta = fc.record({ x: value, y: value, zoomFactor: value });
  const applyDelta = (crop, cropDelta) =>
    transformCrop(PHOTO, CELL, crop, cropDelta);

  fc.assert(
    fc.property(
      fc.array(delta),
      (deltas) =>
        cropSchema.safeParse(deltas.reduce(applyDelta, DEFAULT_CROP)).success,
    ),
    { seed: 1 },
  );
});
