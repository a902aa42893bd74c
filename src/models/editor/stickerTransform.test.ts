import { buildSticker } from '@test/buildSticker';
import fc from 'fast-check';

import { stickerSchema } from '../sticker';
import { transformSticker } from './stickerTransform';

const STICKER = buildSticker();

it('adds the movement and rotation, and multiplies the scale', () => {
  const delta = { x: 0.25, y: -0.25, scaleFactor: 2, rotation: 30 };

  expect(transformSticker(STICKER, delta)).toMatchObject({
    x: 0.75,
    y: 0.25,
    scale: 2,
    rotation: 30,
  });
});

it('keeps a sticker on the strip and in its scale range after any gestures', () => {
  const value = fc.double({ min: -1000, max: 1000, noNaN: true });
  const delta = fc.record({
    x: value,
    y: value,
    scaleFactor: value,
    rotation: value,
  });

  fc.assert(
    fc.property(
      fc.array(delta),
      (deltas) =>
        stickerSchema.safeParse(deltas.reduce(transformSticker, STICKER))
          .success,
    ),
    { seed: 1 },
  );
});
