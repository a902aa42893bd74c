import { computeContainedRect, type Size } from '@/helpers/rect';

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
