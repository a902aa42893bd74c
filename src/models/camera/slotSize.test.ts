import { LAYOUT_IDS, LAYOUTS } from '../layout';
import {
  computeBalancedRowWidth,
  computeFirstVisibleIndex,
  computeSlotSize,
  computeVisibleSlotCount,
} from './slotSize';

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

test('a small phone shows 7 of 13 tall slots', () => {
  expect(
    computeVisibleSlotCount(SMALL_PANEL, LAYOUTS.grid9.cell, 13, GAP),
  ).toBe(7);
});

test('a small phone shows all 4 slots of a strip', () => {
  expect(
    computeVisibleSlotCount(SMALL_PANEL, LAYOUTS.strip4.cell, 4, GAP),
  ).toBe(4);
});

test.each([
  [0, 0],
  [6, 3],
  [12, 6],
])(
  'at shot index %i, the 7 visible slots of 13 start at index %i',
  (currentIndex, expectedIndex) => {
    expect(computeFirstVisibleIndex(13, 7, currentIndex)).toBe(expectedIndex);
  },
);
