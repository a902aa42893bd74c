import { buildDesign } from '@test/stripScene';

import { LAYOUT_IDS } from '../layout';
import { MAX_STICKER_COUNT, stickerSchema } from '../sticker';
import { createSticker } from './stickerPlacement';

const addStickers = (layoutId, stickerCount) => {
  const design = buildDesign({ layoutId, stickers: [] });
  while (design.stickers.length < stickerCount) {
    design.stickers.push(
      createSticker(design, { setId: 'hearts', glyphId: 'redHeart' }),
    );
  }
  return design.stickers;
};

it.each(LAYOUT_IDS)(
  'gives 40 stickers 40 valid positions on %s',
  (layoutId) => {
    const stickers = addStickers(layoutId, MAX_STICKER_COUNT);

    const positions = stickers.map((sticker) => {
      const { x, y } = stickerSchema.parse(sticker);
      return `${x},${y}`;
    });
    expect(new Set(positions).size).toBe(MAX_STICKER_COUNT);
  },
);

it('puts the second sticker at the other end of the strip', () => {
  const [first, second] = addStickers('strip4', 2);

  expect(second.y - first.y).toBeGreaterThan(0.5);
});
