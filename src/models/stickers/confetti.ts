import {
  createFill,
  createGlyph,
  createRoundedFill,
  createStroke,
  PALETTE,
} from './glyph';
import { createCirclePath, createStarPath, createTilePath } from './shapes';

export const CONFETTI_GLYPHS = {
  popper: createGlyph(
    [
      createStroke(PALETTE.blue, 4.5, 'M48 44Q60 32 52 24T56 10'),
      createStroke(PALETTE.red, 4.5, 'M57 54Q68 43 76 50T91 46'),
      ...createRoundedFill(PALETTE.yellow, 5, 'M11 89 30 39 61 70Z'),
      ...createRoundedFill(PALETTE.mint, 2, createStarPath(78, 23, 11, 15)),
      createFill(
        PALETTE.purple,
        createCirclePath(30, 20, 5),
        createCirclePath(81, 72, 5),
      ),
    ],
    [
      createStroke(
        PALETTE.darkPink,
        5,
        'M24 55Q32 70 45 76',
        'M17.5 72Q21 79 28 82.5',
      ),
      createFill(PALETTE.darkYellow, 'M29 38Q53 45 62 71 37 63 29 38Z'),
    ],
  ),
  paperConfetti: createGlyph([
    ...createRoundedFill(PALETTE.red, 2, createTilePath(24, 22, 11, -30)),
    ...createRoundedFill(PALETTE.blue, 2, createTilePath(78, 52, 11, 55)),
    ...createRoundedFill(PALETTE.mint, 2, createTilePath(30, 78, 11, 25)),
    ...createRoundedFill(PALETTE.yellow, 3, createStarPath(47, 49, 13, 10)),
    createFill(
      PALETTE.purple,
      createCirclePath(63, 17, 7),
      createCirclePath(14, 52, 6),
    ),
    createFill(
      PALETTE.pink,
      createCirclePath(66, 82, 7),
      createCirclePath(86, 24, 4.5),
    ),
  ]),
  streamers: createGlyph([
    createStroke(
      PALETTE.darkPink,
      7,
      'M20 12C38 14 42 28 30 34S14 50 28 54 42 68 30 74 18 82 22 88',
    ),
    createStroke(
      PALETTE.mint,
      7,
      'M64 12C50 24 56 38 68 36S82 50 68 58 58 76 72 76 84 84 80 89',
    ),
    createFill(
      PALETTE.yellow,
      createCirclePath(87, 20, 5.5),
      createCirclePath(49, 86, 5.5),
    ),
  ]),
  balloons: createGlyph(
    [
      createStroke(
        PALETTE.black,
        1.8,
        'M34 62Q40 78 50 82T48 93',
        'M67 68Q60 76 50 82',
      ),
      createFill(
        PALETTE.blue,
        'M68 20C82 20 90 31 89 43 88 55 77 64 69 66L71 71H62L65 66C56 62 47 53 47 42 47 30 55 20 68 20Z',
      ),
      createFill(
        PALETTE.red,
        'M33 7C47 7 56 18 56 31 56 44 45 56 36 59L39 65H29L32 59C22 56 10 45 10 31 10 18 19 7 33 7Z',
      ),
    ],
    [
      createStroke(
        PALETTE.highlight,
        4,
        'M18 29Q19 18 29 15',
        'M73 28Q81 31 82 39',
      ),
    ],
  ),
  partyHat: createGlyph(
    [
      ...createRoundedFill(PALETTE.purple, 4, 'M50 20 78 82Q50 96 22 82Z'),
      createFill(PALETTE.yellow, createCirclePath(50, 17, 10)),
      createStroke(PALETTE.pink, 9, 'M21 82Q50 95 79 82'),
    ],
    [
      createFill(
        PALETTE.paleYellow,
        createCirclePath(47, 42, 4),
        createCirclePath(40, 71, 5),
      ),
      createFill(PALETTE.mint, createCirclePath(57, 56, 4.5)),
      createFill(
        PALETTE.white,
        createCirclePath(63, 74, 3.5),
        createCirclePath(41, 56, 2.6),
      ),
      createStroke(PALETTE.highlight, 2.5, 'M45 16Q46 12 50 12'),
    ],
  ),
  cake: createGlyph(
    [
      createStroke(PALETTE.blue, 6, 'M50 31V48'),
      createFill(PALETTE.orange, 'M50 7C58 16 59 25 50 25S42 16 50 7Z'),
      createFill(
        PALETTE.paleYellow,
        'M26 46H74Q84 46 84 56V86H16V56Q16 46 26 46Z',
      ),
      createStroke(PALETTE.purple, 7, 'M11 88H89'),
    ],
    [
      createStroke(PALETTE.darkYellow, 3, 'M18 77H82'),
      createFill(
        PALETTE.darkPink,
        'M26 46H74Q84 46 84 56V62Q78 72 70 62 63 74 56 63 50 70 44 63 37 74 30 62 22 72 16 62V56Q16 46 26 46Z',
      ),
      createFill(PALETTE.yellow, createCirclePath(50, 20, 3)),
      createStroke(PALETTE.highlight, 3, 'M23 55Q24 52 30 52'),
    ],
  ),
  crown: createGlyph(
    [
      ...createRoundedFill(
        PALETTE.yellow,
        5,
        'M20 76 14 36 34 52 50 26 66 52 86 36 80 76Z',
      ),
      createFill(
        PALETTE.yellow,
        createCirclePath(13, 32, 6.5),
        createCirclePath(50, 21, 7),
        createCirclePath(87, 32, 6.5),
      ),
      createStroke(PALETTE.darkYellow, 9, 'M21 78H79'),
    ],
    [
      ...createRoundedFill(PALETTE.red, 2, 'M50 50 57 59 50 68 43 59Z'),
      createFill(
        PALETTE.blue,
        createCirclePath(31, 64, 4),
        createCirclePath(69, 64, 4),
      ),
      createStroke(PALETTE.highlight, 3, 'M48 35 43 44'),
    ],
  ),
};
