import type { Caption } from '../caption';
import type { Crop } from '../crop';
import type { Design, ExportOptions } from '../design';
import type { Draft } from '../draft';
import { DEFAULT_CUSTOM_FRAME, type Frame, resolveFrame } from '../frame';
import { getCutCount, LAYOUT_IDS, type LayoutId } from '../layout';
import type { Sticker } from '../sticker';

/** The part of a draft that the Editor changes, and that undo restores. */
export type Edit = Pick<Draft, 'design' | 'cells' | 'exportOptions'>;

export type EditChange = (edit: Edit) => Edit;

export const getEdit = ({ design, cells, exportOptions }: Edit): Edit => ({
  design,
  cells,
  exportOptions,
});

export const setDesign =
  (patch: Partial<Design>): EditChange =>
  (edit) => ({ ...edit, design: { ...edit.design, ...patch } });

export const setCaption =
  (patch: Partial<Caption>): EditChange =>
  (edit) =>
    setDesign({ caption: { ...edit.design.caption, ...patch } })(edit);

export const setCustomFrame =
  (patch: Partial<Frame>): EditChange =>
  (edit) =>
    setDesign({
      frameId: 'custom',
      customFrame: {
        ...(edit.design.customFrame ?? DEFAULT_CUSTOM_FRAME),
        ...patch,
      },
    })(edit);

export const setCustomFrameColor =
  (colorIndex: 0 | 1, color: string): EditChange =>
  (edit) => {
    const [first, second] = resolveFrame(edit.design).colors;
    return setCustomFrame({
      colors: colorIndex === 0 ? [color, second] : [first, color],
    })(edit);
  };

export const setExportOptions =
  (patch: Partial<ExportOptions>): EditChange =>
  (edit) => ({ ...edit, exportOptions: { ...edit.exportOptions, ...patch } });

export const replaceSticker =
  (stickerIndex: number, sticker: Sticker): EditChange =>
  (edit) =>
    setDesign({
      stickers: edit.design.stickers.map((currentSticker, index) =>
        index === stickerIndex ? sticker : currentSticker,
      ),
    })(edit);

export const removeSticker =
  (stickerIndex: number): EditChange =>
  (edit) =>
    setDesign({
      stickers: edit.design.stickers.filter(
        (_, index) => index !== stickerIndex,
      ),
    })(edit);

export const setCrop =
  (cellIndex: number, crop: Crop): EditChange =>
  (edit) => ({
    ...edit,
    cells: edit.cells.map((cell, index) =>
      index === cellIndex ? { ...cell, crop } : cell,
    ),
  });

/** Each photo keeps its crop, since all cells of a layout have one size. */
export const swapCells =
  (firstIndex: number, secondIndex: number): EditChange =>
  (edit) => {
    const firstCell = edit.cells[firstIndex];
    const secondCell = edit.cells[secondIndex];
    if (!firstCell || !secondCell) return edit;
    const cells = [...edit.cells];
    cells[firstIndex] = secondCell;
    cells[secondIndex] = firstCell;
    return { ...edit, cells };
  };

/** Returns every layout with the cut count of `layoutId`, itself included. */
export const getCompatibleLayoutIds = (layoutId: LayoutId): LayoutId[] =>
  LAYOUT_IDS.filter((id) => getCutCount(id) === getCutCount(layoutId));

export const areEditsEqual = (first: Edit, second: Edit): boolean =>
  JSON.stringify(getEdit(first)) === JSON.stringify(getEdit(second));
