import type { Point, Rect, Size } from '@/helpers/rect';
import { sumBy } from '@/helpers/sumBy';

import type { Design } from './design';
import { SHEET_SIZE, TILE_COUNTS } from './printSheet';
import { computeCaptionTextRect, computeStripGeometry } from './stripGeometry';

/** Labs and borderless printers trim up to 3 mm, so photos and captions stay this far inside a tile. */
const SAFE_MARGIN_PX = 36;

/** Dark dashes on a light line, which shows on any frame. Lengths are sheet pixels. */
export const CUT_MARK_STYLE = {
  width: 3,
  dashLength: 24,
  lineColor: '#FFFFFF',
  dashColor: '#404040',
} as const;

/** One strip on a sheet. The strip is centred in `rect`, and its frame fills the rest. */
export interface PrintTile<Strip extends Design = Design> {
  strip: Strip;
  /** In sheet pixels. */
  rect: Rect;
  /** By a quarter turn, anticlockwise. */
  isRotated: boolean;
  /** Sheet pixels for each pixel of the strip at 1×. */
  scale: number;
}

/** Returns the size of `rect` along the strip's own axes. */
export const getUprightSize = ({
  rect: { width, height },
  isRotated,
}: Pick<PrintTile, 'rect' | 'isRotated'>): Size =>
  isRotated ? { width: height, height: width } : { width, height };

/** Returns the largest scale at which the whole strip fits, with its content inside the safe margin. */
const computeScale = (design: Design, tileSize: Size): number => {
  const geometry = computeStripGeometry(design);
  const { width, height, margin } = geometry;
  // The caption's text can reach into the margin above or below the photos.
  const textRect = computeCaptionTextRect(design, geometry);
  const verticalInset = textRect
    ? Math.min(margin, textRect.y, height - textRect.y - textRect.height)
    : margin;
  return Math.min(
    tileSize.width / width,
    tileSize.height / height,
    (tileSize.width - 2 * SAFE_MARGIN_PX) / (width - 2 * margin),
    (tileSize.height - 2 * SAFE_MARGIN_PX) / (height - 2 * verticalInset),
  );
};

const createTile = <Strip extends Design>(
  strip: Strip,
  rect: Rect,
): PrintTile<Strip> => {
  const uprightScale = computeScale(strip, rect);
  const rotatedScale = computeScale(
    strip,
    getUprightSize({ rect, isRotated: true }),
  );
  return {
    strip,
    rect,
    isRotated: rotatedScale > uprightScale,
    scale: Math.max(uprightScale, rotatedScale),
  };
};

const createGrid = <Strip extends Design>(
  strips: readonly Strip[],
  columnCount: number,
): PrintTile<Strip>[] => {
  const width = SHEET_SIZE.width / columnCount;
  const height = SHEET_SIZE.height / (strips.length / columnCount);
  return strips.map((strip, index) =>
    createTile(strip, {
      x: (index % columnCount) * width,
      y: Math.floor(index / columnCount) * height,
      width,
      height,
    }),
  );
};

const computePrintedArea = (tiles: readonly PrintTile[]): number =>
  sumBy(tiles, ({ strip, scale }) => {
    const { width, height } = computeStripGeometry(strip);
    return width * height * scale ** 2;
  });

/** Tiles a sheet with 1, 2, 4 or 8 `strips`, in the grid and rotations that make them largest. */
export const layOutSheet = <Strip extends Design>(
  strips: readonly Strip[],
): PrintTile<Strip>[] =>
  TILE_COUNTS.filter((columnCount) => columnCount <= strips.length)
    .map((columnCount) => createGrid(strips, columnCount))
    .reduce((largest, grid) =>
      computePrintedArea(grid) > computePrintedArea(largest) ? grid : largest,
    );

/** Returns the end points of each line between the tiles, from edge to edge of the sheet. */
export const computeCutLines = (
  tiles: readonly PrintTile[],
): [Point, Point][] =>
  tiles.flatMap(({ rect: { x, y } }): [Point, Point][] => {
    if (x > 0 && y === 0)
      return [
        [
          { x, y },
          { x, y: SHEET_SIZE.height },
        ],
      ];
    if (x === 0 && y > 0)
      return [
        [
          { x, y },
          { x: SHEET_SIZE.width, y },
        ],
      ];
    return [];
  });
