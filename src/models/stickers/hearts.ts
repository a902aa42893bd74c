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
  createGlossyHeart,
  createHeartPath,
  createSparklePath,
} from './shapes';

export const HEART_GLYPHS = {
  redHeart: createGlyph(
    [createFill(PALETTE.darkRed, createHeartPath(50, 50, 43))],
    createGlossyHeart(PALETTE.red, 48, 47.6, 40.5),
  ),
  twoHearts: createGlyph(
    [
      createFill(PALETTE.pink, createHeartPath(40, 42, 32, -14)),
      createFill(PALETTE.red, createHeartPath(70, 68, 22, 16)),
    ],
    [
      ...createGlossyHeart(PALETTE.pink, 40, 42, 32, -14),
      createStroke(PALETTE.white, 6, createHeartPath(70, 68, 22, 16)),
      ...createGlossyHeart(PALETTE.red, 70, 68, 22, 16),
    ],
  ),
  smilingHeart: createGlyph(
    [createFill(PALETTE.darkPink, createHeartPath(50, 50, 43))],
    [
      ...createGlossyHeart(PALETTE.pink, 48.6, 48, 41),
      ...createFace(50, 49, PALETTE.darkPink),
    ],
  ),
  arrowHeart: createGlyph(
    [
      createStroke(PALETTE.darkYellow, 4.5, 'M12 82 84 22'),
      ...createRoundedFill(PALETTE.yellow, 3, 'M92 15 86 32 75 19Z'),
      ...createRoundedFill(
        PALETTE.mint,
        3,
        'M23 73 21 84 13 90 14 80 7 76 14 70Z',
      ),
      createFill(PALETTE.darkPurple, createHeartPath(50, 52, 32, -6)),
    ],
    [
      ...createGlossyHeart(PALETTE.purple, 48.8, 50.4, 30, -6),
      createFill(PALETTE.darkPurple, createCirclePath(58, 44, 4)),
      createStroke(PALETTE.darkYellow, 4.5, 'M58 44 80 25.5'),
    ],
  ),
  rainbowHeart: createGlyph(
    [createFill(PALETTE.blue, createHeartPath(50, 50, 43))],
    [
      createFill(PALETTE.mint, createHeartPath(50, 52, 34)),
      createFill(PALETTE.paleYellow, createHeartPath(50, 54, 25)),
      ...createGlossyHeart(PALETTE.darkPink, 50, 56, 15.5),
      createFill(PALETTE.white, createSparklePath(77, 28, 9)),
    ],
  ),
  heartBubble: createGlyph(
    [
      createFill(
        PALETTE.red,
        'M26 14H74Q92 14 92 32V56Q92 74 74 74H62L53 87Q50 91 47 87L38 74H26Q8 74 8 56V32Q8 14 26 14Z',
      ),
    ],
    [
      createFill(PALETTE.white, createHeartPath(50, 45, 21)),
      createStroke(PALETTE.highlight, 3.5, 'M16 35Q16 22 28 22'),
    ],
  ),
  heartGlasses: createGlyph(
    [
      createStroke(PALETTE.red, 5, 'M43 44Q50 38 57 44'),
      ...createRoundedFill(
        PALETTE.red,
        6,
        createHeartPath(27, 51, 18.5, -5) + createHeartPath(73, 51, 18.5, 5),
      ),
    ],
    [
      ...createGlossyHeart(PALETTE.black, 27, 51, 16, -5),
      ...createGlossyHeart(PALETTE.black, 73, 51, 16, 5),
    ],
  ),
};
