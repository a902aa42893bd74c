import { computeGifSize, DEFAULT_GIF_PLAYBACK, orderGifFrames } from './gif';

describe('computeGifSize', () => {
  it.each([
    ['strip4', { width: 720, height: 507 }],
    ['grid9', { width: 529, height: 720 }],
    ['wide2', { width: 659, height: 720 }],
  ])('scales the cell of %s to a longest edge of 720', (layoutId, expected) => {
    expect(computeGifSize(layoutId)).toEqual(expected);
  });
});

describe('orderGifFrames', () => {
  const backAndForth = { ...DEFAULT_GIF_PLAYBACK, isBackAndForth: true };

  it('keeps the cut order by default', () => {
    expect(orderGifFrames([1, 2, 3], DEFAULT_GIF_PLAYBACK)).toEqual([1, 2, 3]);
  });

  it('shows neither end twice in a row when back and forth loops', () => {
    expect(orderGifFrames([1, 2, 3, 4], backAndForth)).toEqual([
      1, 2, 3, 4, 3, 2,
    ]);
  });

  it('ends on the first cut when back and forth plays once', () => {
    const playback = { ...backAndForth, isLooping: false };

    expect(orderGifFrames([1, 2, 3], playback)).toEqual([1, 2, 3, 2, 1]);
  });
});
