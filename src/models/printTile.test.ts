import { buildStrip } from '@test/buildStrip';
import { hasOverlap } from '@test/hasOverlap';
import fc from 'fast-check';

import { MAX_SPACING } from './design';
import { LAYOUT_IDS } from './layout';
import { splitIntoSheets, TILE_COUNTS } from './printSheet';
import { computeCutLines, getUprightSize, layOutSheet } from './printTile';
import { computeCaptionTextRect, computeStripGeometry } from './stripGeometry';

const EPSILON = 1e-6;

const stripArbitrary = fc
  .record({
    layoutId: fc.constantFrom(...LAYOUT_IDS),
    frameId: fc.constantFrom('white', 'film'),
    margin: fc.nat(MAX_SPACING.margin),
    gap: fc.nat(MAX_SPACING.gap),
  })
  .map((overrides) => buildStrip(overrides));

/** Checks the tiles of every sheet, for any mix of layouts, strip count and tile count. */
const expectForAnySheets = (expectSheets) =>
  fc.assert(
    fc.property(
      fc.array(stripArbitrary, { minLength: 1, maxLength: 20 }),
      fc.constantFrom(...TILE_COUNTS),
      (strips, tileCount) => {
        expectSheets(
          splitIntoSheets(strips, tileCount).map(layOutSheet),
          strips,
        );
      },
    ),
    { seed: 6 },
  );

/** Returns the least distance from `rect`, in the strip's pixels, to an edge of its tile on the sheet. */
const measureClearance = (tile, rect) => {
  const { width, height } = computeStripGeometry(tile.strip);
  const tileSize = getUprightSize(tile);
  const extentX = Math.max(width / 2 - rect.x, rect.x + rect.width - width / 2);
  const extentY = Math.max(
    height / 2 - rect.y,
    rect.y + rect.height - height / 2,
  );
  return Math.min(
    tileSize.width / 2 - extentX * tile.scale,
    tileSize.height / 2 - extentY * tile.scale,
  );
};

const layOutCopies = (layoutId, count) =>
  layOutSheet(Array(count).fill(buildStrip({ layoutId })));

describe('layOutSheet', () => {
  it('splits two 2×6 strips at x = 600', () => {
    expect(layOutCopies('strip4', 2)).toMatchObject([
      { rect: { x: 0, y: 0, width: 600, height: 1800 }, isRotated: false },
      { rect: { x: 600, y: 0, width: 600, height: 1800 }, isRotated: false },
    ]);
  });

  it('shrinks a strip just enough to keep its photos 36 px inside', () => {
    const [{ scale }] = layOutCopies('strip4', 2);

    expect((600 - 540 * scale) / 2).toBeCloseTo(36);
  });

  it('keeps the size of a strip whose margin is already safe', () => {
    expect(layOutCopies('single', 1)[0].scale).toBe(1);
  });

  it.each([
    ['wide2', 1, { width: 1200, height: 1800 }, true],
    ['grid4', 2, { width: 1200, height: 900 }, true],
    ['grid4', 4, { width: 600, height: 900 }, false],
    ['strip4', 4, { width: 1200, height: 450 }, true],
    ['wide2', 8, { width: 600, height: 450 }, false],
  ])(
    'finds the largest grid and rotation for %s at %i a sheet',
    (layoutId, count, rect, isRotated) => {
      expect(layOutCopies(layoutId, count)[0]).toMatchObject({
        rect,
        isRotated,
      });
    },
  );

  it('shows every strip', () => {
    expectForAnySheets((sheets, strips) => {
      const printedIds = sheets.flat().map(({ strip }) => strip.id);

      expect(new Set(printedIds)).toEqual(new Set(strips.map(({ id }) => id)));
    });
  });

  it('overlaps no tiles', () => {
    expectForAnySheets((sheets) => {
      for (const tiles of sheets) {
        expect(hasOverlap(tiles.map(({ rect }) => rect))).toBe(false);
      }
    });
  });

  it('covers the sheet exactly', () => {
    expectForAnySheets((sheets) => {
      for (const tiles of sheets) {
        const { x, y, width, height } = tiles.at(-1).rect;

        expect([x + width, y + height]).toEqual([1200, 1800]);
        expect(width * height * tiles.length).toBe(1200 * 1800);
      }
    });
  });

  it('fits each whole strip in its tile at one scale for both axes', () => {
    expectForAnySheets((sheets) => {
      for (const tile of sheets.flat()) {
        const stripRect = { x: 0, y: 0, ...computeStripGeometry(tile.strip) };

        expect(measureClearance(tile, stripRect)).toBeGreaterThan(-EPSILON);
      }
    });
  });

  it('keeps photos and captions 36 px inside each tile', () => {
    expectForAnySheets((sheets) => {
      for (const tile of sheets.flat()) {
        const geometry = computeStripGeometry(tile.strip);
        const textRect = computeCaptionTextRect(tile.strip, geometry);
        const clearances = [...geometry.cellRects, textRect].map((rect) =>
          measureClearance(tile, rect),
        );

        expect(Math.min(...clearances)).toBeGreaterThan(36 - EPSILON);
      }
    });
  });
});

describe('computeCutLines', () => {
  it('runs one line along each boundary between tiles', () => {
    expect(computeCutLines(layOutCopies('grid4', 4))).toEqual([
      [
        { x: 600, y: 0 },
        { x: 600, y: 1800 },
      ],
      [
        { x: 0, y: 900 },
        { x: 1200, y: 900 },
      ],
    ]);
  });

  it('has no line for a sheet of one tile', () => {
    expect(computeCutLines(layOutCopies('grid4', 1))).toEqual([]);
  });
});
