import { hasOverlap } from '@test/hasOverlap';
import { buildDesign } from '@test/stripScene';
import fc from 'fast-check';

import { CAPTION_MODES, CAPTION_POSITIONS } from './caption';
import { MAX_SPACING } from './design';
import { PRESET_FRAME_IDS } from './frame';
import { LAYOUT_IDS, LAYOUTS } from './layout';
import {
  computeCaptionTextRect,
  computePerforationRects,
  computeStripGeometry,
} from './stripGeometry';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 300 };
const NO_CAPTION = { mode: 'none' };

const createDesignArbitrary = (overrides) =>
  fc
    .record({
      layoutId: fc.constantFrom(...LAYOUT_IDS),
      frameId: fc.constantFrom(...PRESET_FRAME_IDS),
      margin: fc.nat(MAX_SPACING.margin),
      gap: fc.nat(MAX_SPACING.gap),
      radius: fc.nat(MAX_SPACING.radius),
      watermark: fc.boolean(),
      caption: fc.record({
        mode: fc.constantFrom(...CAPTION_MODES),
        position: fc.constantFrom(...CAPTION_POSITIONS),
      }),
    })
    .map((fields) => buildDesign({ ...fields, ...overrides }));

const isInside = (rect, { width, height }) =>
  rect.x >= 0 &&
  rect.y >= 0 &&
  rect.x + rect.width <= width &&
  rect.y + rect.height <= height;

describe('computeStripGeometry', () => {
  it.each([
    ['strip4', 600, 1800],
    ['grid4', 1200, 1800],
    ['strip2', 600, 1800],
    ['wide2', 1800, 1200],
    ['strip3', 600, 1800],
    ['grid6', 1200, 1800],
    ['grid8', 1200, 1800],
    ['grid9', 1180, 1770],
    ['polaroid', 1060, 1280],
    ['square', 1200, 1360],
    ['single', 1200, 1800],
  ])('makes %s %i×%i by default', (layoutId, width, height) => {
    expect(computeStripGeometry(buildDesign({ layoutId }))).toMatchObject({
      width,
      height,
    });
  });

  it('adds up cells, gaps and margins when there is no caption or watermark', () => {
    const plainDesigns = createDesignArbitrary({
      frameId: 'white',
      caption: NO_CAPTION,
      watermark: false,
    }).filter(({ layoutId }) => layoutId !== 'polaroid');

    fc.assert(
      fc.property(plainDesigns, (design) => {
        const { gap, margin } = design;
        const { columnCount, rowCount, cell } = LAYOUTS[design.layoutId];
        expect(computeStripGeometry(design)).toMatchObject({
          width:
            columnCount * cell.width + (columnCount - 1) * gap + 2 * margin,
          height: rowCount * cell.height + (rowCount - 1) * gap + 2 * margin,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps the caption area of a polaroid without a caption', () => {
    const design = buildDesign({ layoutId: 'polaroid', caption: NO_CAPTION });

    expect(computeStripGeometry(design).height).toBe(1280);
  });

  it('keeps the caption area for a watermark alone', () => {
    const design = buildDesign({ caption: NO_CAPTION, watermark: true });

    expect(computeStripGeometry(design).height).toBe(1800);
  });

  it('widens the margin of a sprocket frame to 70', () => {
    const design = buildDesign({ frameId: 'film', margin: 0 });

    expect(computeStripGeometry(design).width).toBe(540 + 2 * 70);
  });

  it('keeps the cells and the caption text inside the strip and apart', () => {
    fc.assert(
      fc.property(createDesignArbitrary(), (design) => {
        const geometry = computeStripGeometry(design);
        const textRect = computeCaptionTextRect(design, geometry);
        const rects = [...geometry.cellRects, textRect].filter(Boolean);
        return (
          rects.every((rect) => isInside(rect, geometry)) && !hasOverlap(rects)
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('computePerforationRects', () => {
  it('keeps the holes inside the strip and clear of the cells and the caption text', () => {
    fc.assert(
      fc.property(createDesignArbitrary({ frameId: 'film' }), (design) => {
        const geometry = computeStripGeometry(design);
        const holes = computePerforationRects(geometry, {
          x: 0,
          y: 0,
          ...geometry,
        });
        const textRect = computeCaptionTextRect(design, geometry);
        const rects = [...holes, ...geometry.cellRects, textRect].filter(
          Boolean,
        );
        return (
          holes.every((hole) => isInside(hole, geometry)) && !hasOverlap(rects)
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('lines the top and bottom edges of a landscape strip', () => {
    const geometry = computeStripGeometry(
      buildDesign({ layoutId: 'wide2', frameId: 'film' }),
    );

    const holes = computePerforationRects(geometry, {
      x: 0,
      y: 0,
      ...geometry,
    });

    const centers = new Set(holes.map(({ y, height }) => y + height / 2));
    expect([...centers]).toEqual([35, geometry.height - 35]);
  });
});
