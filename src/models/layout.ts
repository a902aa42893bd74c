import type { Size } from '@/helpers/rect';

export const LAYOUT_IDS = [
  'strip4',
  'grid4',
  'strip2',
  'wide2',
  'strip3',
  'grid6',
  'grid8',
  'grid9',
  'polaroid',
  'square',
  'single',
] as const;

export type LayoutId = (typeof LAYOUT_IDS)[number];

/** Lengths are pixels at 1×, which is 300 dpi. */
export interface Layout {
  columnCount: number;
  rowCount: number;
  cell: Size;
  defaultMargin: number;
  captionHeight: number;
}

// prettier-ignore
export const LAYOUTS: Record<LayoutId, Layout> = {
  strip4:   { columnCount: 1, rowCount: 4, cell: { width: 540,  height: 380 },  defaultMargin: 30, captionHeight: 160 },
  grid4:    { columnCount: 2, rowCount: 2, cell: { width: 560,  height: 760 },  defaultMargin: 30, captionHeight: 200 },
  strip2:   { columnCount: 1, rowCount: 2, cell: { width: 540,  height: 760 },  defaultMargin: 30, captionHeight: 200 },
  wide2:    { columnCount: 2, rowCount: 1, cell: { width: 860,  height: 940 },  defaultMargin: 30, captionHeight: 200 },
  strip3:   { columnCount: 1, rowCount: 3, cell: { width: 540,  height: 500 },  defaultMargin: 30, captionHeight: 200 },
  grid6:    { columnCount: 2, rowCount: 3, cell: { width: 560,  height: 500 },  defaultMargin: 30, captionHeight: 200 },
  grid8:    { columnCount: 2, rowCount: 4, cell: { width: 560,  height: 380 },  defaultMargin: 30, captionHeight: 160 },
  grid9:    { columnCount: 3, rowCount: 3, cell: { width: 360,  height: 490 },  defaultMargin: 30, captionHeight: 200 },
  polaroid: { columnCount: 1, rowCount: 1, cell: { width: 940,  height: 940 },  defaultMargin: 60, captionHeight: 220 },
  square:   { columnCount: 1, rowCount: 1, cell: { width: 1080, height: 1080 }, defaultMargin: 60, captionHeight: 160 },
  single:   { columnCount: 1, rowCount: 1, cell: { width: 1080, height: 1480 }, defaultMargin: 60, captionHeight: 200 },
};

export const getCutCount = (layoutId: LayoutId): number =>
  LAYOUTS[layoutId].columnCount * LAYOUTS[layoutId].rowCount;
