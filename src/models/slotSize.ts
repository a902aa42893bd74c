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
