import {
  createFill,
  createGlyph,
  createRoundedFill,
  createStroke,
  PALETTE,
} from './glyph';
import {
  createCirclePath,
  createFace,
  createSparklePath,
  createStarPath,
} from './shapes';

export const STAR_GLYPHS = {
  goldStar: createGlyph(
    createRoundedFill(PALETTE.darkYellow, 8, createStarPath(50, 53, 42)),
    [
      ...createRoundedFill(PALETTE.yellow, 7, createStarPath(49, 51.6, 39)),
      createStroke(PALETTE.highlight, 4, 'M48 24 42 37 27 40'),
    ],
  ),
  smilingStar: createGlyph(
    createRoundedFill(PALETTE.paleYellow, 14, createStarPath(50, 53, 38, -8)),
    createFace(50, 52, PALETTE.pink),
  ),
  shootingStar: createGlyph(
    [
      createStroke(PALETTE.pink, 9, 'M50 32Q22 40 11 70'),
      createStroke(PALETTE.mint, 9, 'M55 40Q30 50 20 83'),
      createStroke(PALETTE.blue, 9, 'M61 47Q42 57 34 80'),
      ...createRoundedFill(PALETTE.yellow, 7, createStarPath(66, 35, 24, 14)),
    ],
    [createStroke(PALETTE.highlight, 3, 'M68 19 62 26 54 26')],
  ),
  threeStars: createGlyph(
    [
      ...createRoundedFill(PALETTE.blue, 6, createStarPath(35, 38, 26, -12)),
      ...createRoundedFill(PALETTE.pink, 5, createStarPath(71, 70, 20, 12)),
      ...createRoundedFill(PALETTE.yellow, 4, createStarPath(78, 27, 12, 20)),
    ],
    [
      createStroke(
        PALETTE.highlight,
        3,
        'M31 22 29 31 20 35',
        'M72 59 68 64 62 64',
      ),
    ],
  ),
  moon: createGlyph(
    [
      createFill(PALETTE.purple, 'M46 9A41 41 0 1 0 88 64 33 33 0 0 1 46 9Z'),
      ...createRoundedFill(PALETTE.yellow, 4, createStarPath(73, 32, 14, 12)),
    ],
    [
      createStroke(PALETTE.black, 2.4, 'M24 58q5 5 11 1', 'M41 73q5 4 10 0'),
      createFill(PALETTE.pink, createCirclePath(29, 70, 4.5)),
      createStroke(PALETTE.highlight, 3.5, 'M17 42Q19 29 29 22'),
    ],
  ),
  planet: createGlyph(
    [
      createStroke(
        PALETTE.yellow,
        6,
        'M9 66A44 12-22 1 1 91 34 44 12-22 1 1 9 66Z',
      ),
      createFill(PALETTE.darkPink, createCirclePath(50, 50, 28)),
    ],
    [
      createFill(PALETTE.pink, createCirclePath(48, 48, 25)),
      createStroke(
        PALETTE.yellow,
        6,
        'M9 66C12 74 34 70 54.5 61.5S94 42 91 34',
      ),
      createStroke(PALETTE.highlight, 3.5, 'M31 44Q33 33 44 30'),
      createFill(PALETTE.white, createSparklePath(60, 39, 6)),
    ],
  ),
  wand: createGlyph(
    [
      createStroke(PALETTE.darkPurple, 8, 'M16 88 54 44'),
      ...createRoundedFill(PALETTE.yellow, 6, createStarPath(62, 36, 26, 38)),
      createFill(PALETTE.pink, createSparklePath(21, 28, 12)),
      createFill(PALETTE.mint, createSparklePath(78, 78, 11)),
    ],
    [
      ...createRoundedFill(
        PALETTE.paleYellow,
        3,
        createStarPath(62, 36, 12, 38),
      ),
    ],
  ),
};
