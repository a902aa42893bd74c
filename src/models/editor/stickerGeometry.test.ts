import {
  computeResizeDelta,
  computeStripViewport,
  findStickerIndexAt,
  getHandleCenter,
  getStickerCenter,
} from './stickerGeometry';

const CANVAS = { width: 390, height: 556 };
const VIEWPORT = computeStripViewport({ width: 600, height: 1800 }, CANVAS);
const STICKER = { x: 0.5, y: 0.5, scale: 3, rotation: 0 };
const CENTER = getStickerCenter(STICKER, VIEWPORT);

it('centres the strip and fills the height of the canvas', () => {
  expect(VIEWPORT).toMatchObject({ x: 105, y: 8, width: 180, height: 540 });
});

describe('findStickerIndexAt', () => {
  it('gives the smallest sticker a 44-point target', () => {
    const point = { x: CENTER.x + 21, y: CENTER.y + 21 };

    expect(
      findStickerIndexAt([{ ...STICKER, scale: 0.3 }], point, VIEWPORT),
    ).toBe(0);
  });

  it('finds a small sticker under a large one', () => {
    const stickers = [
      { ...STICKER, scale: 0.3 },
      { ...STICKER, x: 0.6, scale: 5 },
    ];

    expect(findStickerIndexAt(stickers, CENTER, VIEWPORT)).toBe(0);
  });

  it('returns null away from every sticker', () => {
    expect(findStickerIndexAt([STICKER], { x: 0, y: 0 }, VIEWPORT)).toBeNull();
  });
});

it('keeps the handle of a large sticker at the edge inside the canvas', () => {
  const sticker = { ...STICKER, x: 1, y: 1, scale: 5 };

  const handle = getHandleCenter(sticker, 'resize', VIEWPORT);

  expect(handle.x).toBeLessThan(CANVAS.width);
  expect(handle.y).toBeLessThan(CANVAS.height);
});

describe('computeResizeDelta', () => {
  // The sticker is 108 points wide, so its handle is 54 points right of and below its centre.
  it('doubles the scale at twice the distance from the centre', () => {
    const delta = computeResizeDelta(STICKER, { x: 54, y: 54 }, VIEWPORT);

    expect(delta.scaleFactor).toBeCloseTo(2);
    expect(delta.rotation).toBeCloseTo(0);
  });

  it('rotates clockwise when the handle moves to the lower left corner', () => {
    const delta = computeResizeDelta(STICKER, { x: -108, y: 0 }, VIEWPORT);

    expect(delta.scaleFactor).toBeCloseTo(1);
    expect(delta.rotation).toBeCloseTo(90);
  });
});
