import {
  createFill,
  createGlyph,
  createRoundedFill,
  createStroke,
  INK,
} from './glyph';
import {
  createBurstPath,
  createCirclePath,
  createFace,
  createSparklePath,
} from './shapes';

export const SPARKLE_GLYPHS = {
  goldSparkle: createGlyph(
    createRoundedFill(INK.yellow, 4, createSparklePath(50, 50, 42)),
    [
      createFill(INK.paleYellow, createSparklePath(50, 50, 24)),
      createFill(INK.white, createSparklePath(50, 50, 11)),
    ],
  ),
  threeSparkles: createGlyph(
    [
      ...createRoundedFill(INK.purple, 3, createSparklePath(39, 52, 35)),
      ...createRoundedFill(INK.pink, 3, createSparklePath(75, 25, 17)),
      ...createRoundedFill(INK.blue, 3, createSparklePath(76, 76, 14)),
    ],
    [
      createFill(
        INK.highlight,
        createSparklePath(39, 52, 14),
        createSparklePath(75, 25, 6),
      ),
    ],
  ),
  diamond: createGlyph(
    createRoundedFill(INK.blue, 3, 'M28 20H72L92 43 50 88 8 43Z'),
    [
      createFill(
        INK.paleBlue,
        'M28 20 35 43H8Z',
        'M50 20 65 43H35Z',
        'M72 20 92 43H65Z',
      ),
      createFill(INK.darkBlue, 'M65 43H92L50 88Z'),
      createFill(INK.highlight, 'M35 43H48L50 88Z'),
      createFill(INK.white, createSparklePath(70, 31, 9)),
    ],
  ),
  lightning: createGlyph(
    createRoundedFill(INK.darkYellow, 5, 'M44 9H70L58 39H79L36 91 45 55H23Z'),
    [
      ...createRoundedFill(
        INK.yellow,
        3,
        'M43.5 8.5H67L54 41H73L38 85 47 53H23Z',
      ),
      createStroke(INK.highlight, 3.2, 'M47 16 36 40'),
    ],
  ),
  sun: createGlyph(
    createRoundedFill(INK.orange, 5, createBurstPath(50, 50, 42)),
    [
      createFill(INK.yellow, createCirclePath(50, 50, 28)),
      ...createFace(50, 48, INK.pink),
    ],
  ),
  bubbles: createGlyph(
    [
      createFill(INK.blue, createCirclePath(39, 58, 30)),
      createFill(INK.pink, createCirclePath(74, 24, 16)),
      createFill(INK.purple, createCirclePath(83, 74, 9)),
    ],
    [
      createFill(INK.paleBlue, createCirclePath(38, 57, 26)),
      createFill(INK.palePink, createCirclePath(73.4, 23.4, 13)),
      createStroke(INK.white, 4, 'M20 54Q22 41 35 38', 'M66 22Q67 17 72 16'),
      createFill(
        INK.white,
        createSparklePath(50, 68, 8),
        createCirclePath(80, 71, 2.5),
      ),
    ],
  ),
  rainbow: createGlyph([
    createStroke(INK.darkPink, 9, 'M15 64A35 37 0 0 1 85 64'),
    createStroke(INK.yellow, 9, 'M23 64A27 29 0 0 1 77 64'),
    createStroke(INK.mint, 9, 'M31 64A19 21 0 0 1 69 64'),
    createFill(
      INK.paleBlue,
      'M14 78A8 8 0 0 1 13 62 11 11 0 0 1 33 62 8 8 0 0 1 33 78Z',
      'M67 78A8 8 0 0 1 67 62 11 11 0 0 1 87 62 8 8 0 0 1 86 78Z',
    ),
  ]),
};
