import {
  createFill,
  createGlyph,
  createRoundedFill,
  createStroke,
  type Glyph,
  type GlyphLayer,
  PALETTE,
} from './glyph';
import {
  createBurstPath,
  createCirclePath,
  createHeartPath,
  createStarPath,
} from './shapes';

const BOW_LOOPS =
  'M50 42C38 22 16 12 10 24 5 34 6 52 13 58 21 64 40 54 50 42 60 54 79 64 87 58 94 52 95 34 90 24 84 12 62 22 50 42Z';
const BOW_TAILS = 'M44 46 22 80 35 78 41 88 50 54 59 88 65 78 78 80 56 46Z';

const createBow = (
  color: string,
  shadeColor: string,
  pattern: GlyphLayer[] = [],
): Glyph =>
  createGlyph(
    [
      ...createRoundedFill(shadeColor, 3, BOW_TAILS),
      createFill(color, BOW_LOOPS),
    ],
    [
      ...pattern,
      createFill(
        shadeColor,
        'M46 40Q34 32 26 38 34 48 46 44Z',
        'M54 40Q66 32 74 38 66 48 54 44Z',
      ),
      ...createRoundedFill(shadeColor, 11, 'M46 37H54V47H46Z'),
      ...createRoundedFill(color, 8, 'M46 37H54V47H46Z'),
      createStroke(PALETTE.highlight, 3, 'M14 32Q15 24 22 24'),
    ],
  );

const BOW_DOTS = [
  [16, 47],
  [30, 28],
  [27, 53],
  [84, 47],
  [70, 28],
  [73, 53],
  [84, 28],
] as const;

export const RIBBON_GLYPHS = {
  pinkBow: createBow(PALETTE.pink, PALETTE.darkPink),
  dottedBow: createBow(PALETTE.red, PALETTE.darkRed, [
    createFill(
      PALETTE.white,
      ...BOW_DOTS.map(([x, y]) => createCirclePath(x, y, 3)),
    ),
  ]),
  thinBow: createGlyph(
    [
      createStroke(
        PALETTE.blue,
        6,
        'M50 38C36 12 10 14 11 30S36 46 50 38C64 12 90 14 89 30S64 46 50 38',
        'M50 38C36 52 42 66 32 76S22 84 18 87',
        'M50 38C64 52 58 66 68 76S78 84 82 87',
      ),
      createFill(PALETTE.darkBlue, createCirclePath(50, 38, 7)),
    ],
    [
      createStroke(
        PALETTE.highlight,
        2,
        'M12 25Q15 19 23 19',
        'M47 36 49 34.5',
      ),
    ],
  ),
  banner: createGlyph(
    [
      ...createRoundedFill(
        PALETTE.darkPurple,
        2,
        'M7 49 26 44V68L7 73 13 60ZM93 49 74 44V68L93 73 87 60Z',
      ),
      ...createRoundedFill(
        PALETTE.purple,
        3,
        'M19 37Q50 25 81 37V61Q50 49 19 61Z',
      ),
    ],
    [
      createFill(PALETTE.white, createHeartPath(50, 43, 8.5)),
      createFill(
        PALETTE.paleYellow,
        createStarPath(32, 45.5, 5.5, -12),
        createStarPath(68, 45.5, 5.5, 12),
      ),
    ],
  ),
  rosette: createGlyph(
    [
      ...createRoundedFill(
        PALETTE.darkBlue,
        3,
        'M37 58 24 87 36 84 43 92 50 68 57 92 64 84 76 87 63 58Z',
      ),
      ...createRoundedFill(PALETTE.blue, 4, createBurstPath(50, 39, 31)),
    ],
    [
      createFill(PALETTE.white, createCirclePath(50, 39, 21)),
      createFill(PALETTE.paleYellow, createCirclePath(50, 39, 18)),
      ...createRoundedFill(
        PALETTE.darkYellow,
        2.5,
        createStarPath(50, 40, 11.5),
      ),
    ],
  ),
  gift: createGlyph(
    [
      createStroke(
        PALETTE.darkPink,
        6,
        'M50 34C42 10 24 10 26 22S42 34 50 34C58 10 76 10 74 22S58 34 50 34',
      ),
      ...createRoundedFill(PALETTE.darkMint, 6, 'M21 50H79V88H21Z'),
      ...createRoundedFill(PALETTE.mint, 6, 'M15 38H85V50H15Z'),
    ],
    [
      createFill(PALETTE.mint, 'M18 58H82V87Q82 91 78 91H22Q18 91 18 87Z'),
      createFill(PALETTE.darkPink, 'M43 35H57V91H43Z'),
      createStroke(PALETTE.highlight, 3, 'M19 42H32', 'M25 65V74'),
    ],
  ),
};
