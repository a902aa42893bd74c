import { clamp } from '@/helpers/clamp';
import { computeContainedRect, type Size } from '@/helpers/rect';

/** In points. Below this, a slot's photo is no longer recognisable. */
const MIN_SLOT_LONG_EDGE = 44;

/** Returns the largest whole-point size, in the proportions of `cell`, at which `slotCount` slots wrap into `area`. */
export const computeSlotSize = (
  area: Size,
  cell: Size,
  slotCount: number,
  gap: number,
): Size => {
  const widths = Array.from({ length: slotCount }, (_, index) => {
    const columnCount = index + 1;
    const rowCount = Math.ceil(slotCount / columnCount);
    return computeContainedRect(cell, {
      width: (area.width - (columnCount - 1) * gap) / columnCount,
      height: (area.height - (rowCount - 1) * gap) / rowCount,
    }).width;
  });
  const width = Math.floor(Math.max(...widths));
  return { width, height: (width * cell.height) / cell.width };
};

/** Returns the row width at which the slots wrap into as few rows as fit, of nearly equal length. */
export const computeBalancedRowWidth = (
  areaWidth: number,
  slotWidth: number,
  slotCount: number,
  gap: number,
): number => {
  const maxColumnCount = Math.floor((areaWidth + gap) / (slotWidth + gap));
  const rowCount = Math.ceil(slotCount / maxColumnCount);
  // The last gap stays in, so that rounding to device pixels cannot wrap a slot early.
  return Math.ceil(slotCount / rowCount) * (slotWidth + gap);
};

/** Returns how many of `slotCount` slots fit `area` at a recognisable size. */
export const computeVisibleSlotCount = (
  area: Size,
  cell: Size,
  slotCount: number,
  gap: number,
): number => {
  for (let count = slotCount; count > 1; count -= 1) {
    const { width, height } = computeSlotSize(area, cell, count, gap);
    if (Math.max(width, height) >= MIN_SLOT_LONG_EDGE) return count;
  }
  return 1;
};

/** Returns the first index of the `visibleCount` slots that are centred on `currentIndex`, as far as the ends allow. */
export const computeFirstVisibleIndex = (
  slotCount: number,
  visibleCount: number,
  currentIndex: number,
): number =>
  clamp(
    currentIndex - Math.floor(visibleCount / 2),
    0,
    slotCount - visibleCount,
  );
