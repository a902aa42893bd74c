import {
  createFill,
  createGlyph,
  createRoundedFill,
  createStroke,
  type GlyphLayer,
  PALETTE,
} from './glyph';
import {
  createCirclePath,
  createGlossyHeart,
  createLeafPath,
  createSparklePath,
  createStarPath,
} from './shapes';

const createFlower = (
  color: string,
  x: number,
  y: number,
  radius: number,
): GlyphLayer[] => [
  createFill(
    color,
    ...Array.from({ length: 5 }, (_, index) => {
      const angle = (2 * Math.PI * index) / 5;
      return createCirclePath(
        x + 0.58 * radius * Math.sin(angle),
        y - 0.58 * radius * Math.cos(angle),
        0.44 * radius,
      );
    }),
  ),
  createFill(PALETTE.yellow, createCirclePath(x, y, 0.32 * radius)),
];

const LACE_SCALLOPS = [
  [78, 18],
  [66, 30],
  [54, 42],
  [42, 54],
  [30, 66],
  [18, 78],
] as const;

/** Each fits a top-left corner; rotating it fits the others. */
export const CORNER_GLYPHS = {
  photoCorner: createGlyph(
    createRoundedFill(PALETTE.black, 5, 'M10 10H88L64 34H34V64L10 88Z'),
    [
      createStroke(PALETTE.yellow, 2.2, 'M18 68V18H68'),
      createFill(PALETTE.yellow, createSparklePath(26, 26, 5.5)),
    ],
  ),
  tape: createGlyph(
    [
      createFill(
        PALETTE.mint,
        'M7 69 69 7 72 16 80 17 82 26 92 30 30 92 27 83 19 82 17 73Z',
      ),
    ],
    [
      createStroke(
        PALETTE.highlight,
        4.5,
        'M22 60V77',
        'M35 47V81',
        'M48 34V68',
        'M61 21V55',
        'M74 22V42',
      ),
    ],
  ),
  flowerCorner: createGlyph([
    createFill(
      PALETTE.darkMint,
      createLeafPath(66, 20, 27, 88),
      createLeafPath(20, 66, 27, 182),
      createLeafPath(34, 34, 28, 135),
    ),
    ...createFlower(PALETTE.purple, 58, 21, 14),
    ...createFlower(PALETTE.paleBlue, 21, 58, 14),
    ...createFlower(PALETTE.pink, 28, 28, 22),
  ]),
  laceCorner: createGlyph(
    [
      ...createRoundedFill(PALETTE.pink, 4, 'M10 10H84L10 84Z'),
      createFill(
        PALETTE.pink,
        ...LACE_SCALLOPS.map(([x, y]) => createCirclePath(x, y, 10)),
      ),
    ],
    [
      createFill(
        PALETTE.white,
        ...LACE_SCALLOPS.map(([x, y]) => createCirclePath(x + 1, y + 1, 3.2)),
      ),
      createStroke(PALETTE.white, 2, 'M66 15 15 66'),
      ...createGlossyHeart(PALETTE.red, 27, 27, 11, -45),
    ],
  ),
  goldCorner: createGlyph(
    [
      createStroke(
        PALETTE.darkYellow,
        5,
        'M12 62V12H62C82 12 92 20 88 30S72 34 75 26',
        'M12 62C12 82 20 92 30 88S34 72 26 75',
      ),
      createStroke(PALETTE.yellow, 4, 'M24 58V24H58'),
      createFill(PALETTE.yellow, createSparklePath(42, 42, 13, 45)),
    ],
    [createStroke(PALETTE.highlight, 1.6, 'M12 34V12H34')],
  ),
  starCorner: createGlyph(
    [
      ...createRoundedFill(PALETTE.yellow, 5, createStarPath(28, 28, 19, -20)),
      ...createRoundedFill(PALETTE.blue, 4, createStarPath(63, 20, 11.5, 10)),
      ...createRoundedFill(PALETTE.pink, 4, createStarPath(20, 63, 11.5, -10)),
      createFill(
        PALETTE.purple,
        createCirclePath(87, 15, 5),
        createCirclePath(15, 87, 5),
      ),
    ],
    [createStroke(PALETTE.highlight, 2.6, 'M23 17 23 23 17 28')],
  ),
};
