import { LAYOUT_IDS, LAYOUTS } from '../layout';
import { computeBalancedRowWidth, computeSlotSize } from './slotSize';

const SMALL_PANEL = { width: 288, height: 68 };
const GAP = 6;

test.each(LAYOUT_IDS)(
  '13 slots of %s fit the panel of a small phone',
  (layoutId) => {
    const slot = computeSlotSize(SMALL_PANEL, LAYOUTS[layoutId].cell, 13, GAP);

    const columnCount = Math.floor(
      (SMALL_PANEL.width + GAP) / (slot.width + GAP),
    );
    const rowCount = Math.ceil(13 / columnCount);
    expect(rowCount * (slot.height + GAP) - GAP).toBeLessThanOrEqual(
      SMALL_PANEL.height,
    );
  },
);

test('slots wrap when two rows make them larger', () => {
  const slot = computeSlotSize(SMALL_PANEL, { width: 1, height: 1 }, 13, GAP);

  expect(slot).toEqual({ width: 31, height: 31 });
});

test('13 slots wrap as 7 and 6 when 10 would fit a row', () => {
  expect(computeBalancedRowWidth(288, 22, 13, GAP)).toBe(7 * (22 + GAP));
});
