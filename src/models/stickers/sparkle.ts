import {
  createFill,
  createGlyph,
  createRoundedFill,
  createStroke,
  PALETTE,
} from './glyph';
import {
  createBurstPath,
  createCirclePath,
  createFace,
  createSparklePath,
} from './shapes';

export const SPARKLE_GLYPHS = {
  goldSparkle: createGlyph(
    createRoundedFill(PALETTE.yellow, 4, createSparklePath(50, 50, 42)),
    [
      createFill(PALETTE.paleYellow, createSparklePath(50, 50, 24)),
      createFill(PALETTE.white, createSparklePath(50, 50, 11)),
    ],
  ),
  threeSparkles: createGlyph(
    [
      ...createRoundedFill(PALETTE.purple, 3, createSparklePath(39, 52, 35)),
      ...createRoundedFill(PALETTE.pink, 3, createSparklePath(75, 25, 17)),
      ...createRoundedFill(PALETTE.blue, 3, createSparklePath(76, 76, 14)),
    ],
    [
      createFill(
        PALETTE.highlight,
        createSparklePath(39, 52, 14),
        createSparklePath(75, 25, 6),
      ),
    ],
  ),
  diamond: createGlyph(
    createRoundedFill(PALETTE.blue, 3, 'M28 20H72L92 43 50 88 8 43Z'),
    [
      createFill(
        PALETTE.paleBlue,
        'M28 20 35 43H8Z',
        'M50 20 65 43H35Z',
        'M72 20 92 43H65Z',
      ),
      createFill(PALETTE.darkBlue, 'M65 43H92L50 88Z'),
      createFill(PALETTE.highlight, 'M35 43H48L50 88Z'),
      createFill(PALETTE.white, createSparklePath(70, 31, 9)),
    ],
  ),
  lightning: createGlyph(
    createRoundedFill(
      PALETTE.darkYellow,
      5,
      'M44 9H70L58 39H79L36 91 45 55H23Z',
    ),
    [
      ...createRoundedFill(
        PALETTE.yellow,
        3,
        'M43.5 8.5H67L54 41H73L38 85 47 53H23Z',
      ),
      createStroke(PALETTE.highlight, 3.2, 'M47 16 36 40'),
    ],
  ),
  sun: createGlyph(
    createRoundedFill(PALETTE.orange, 5, createBurstPath(50, 50, 42)),
    [
      createFill(PALETTE.yellow, createCirclePath(50, 50, 28)),
      ...createFace(50, 48, PALETTE.pink),
    ],
  ),
  bubbles: createGlyph(
    [
      createFill(PALETTE.blue, createCirclePath(39, 58, 30)),
      createFill(PALETTE.pink, createCirclePath(74, 24, 16)),
      createFill(PALETTE.purple, createCirclePath(83, 74, 9)),
    ],
    [
      createFill(PALETTE.paleBlue, createCirclePath(38, 57, 26)),
      createFill(PALETTE.palePink, createCirclePath(73.4, 23.4, 13)),
      createStroke(
        PALETTE.white,
        4,
        'M20 54Q22 41 35 38',
        'M66 22Q67 17 72 16',
      ),
      createFill(
        PALETTE.white,
        createSparklePath(50, 68, 8),
        createCirclePath(80, 71, 2.5),
      ),
    ],
  ),
  rainbow: createGlyph([
    createStroke(PALETTE.darkPink, 9, 'M15 64A35 37 0 0 1 85 64'),
    createStroke(PALETTE.yellow, 9, 'M23 64A27 29 0 0 1 77 64'),
    createStroke(PALETTE.mint, 9, 'M31 64A19 21 0 0 1 69 64'),
    createFill(
      PALETTE.paleBlue,
      'M14 78A8 8 0 0 1 13 62 11 11 0 0 1 33 62 8 8 0 0 1 33 78Z',
      'M67 78A8 8 0 0 1 67 62 11 11 0 0 1 87 62 8 8 0 0 1 86 78Z',
    ),
  ]),
};
