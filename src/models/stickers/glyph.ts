/** Glyph paths are SVG path data in a square of this size. */
export const GLYPH_VIEWBOX_SIZE = 100;

const OUTLINE_WIDTH = 4;
const SHADOW_WIDTH = 0.9;

/** A path that is filled, or stroked with round caps and joins when it has a `strokeWidth`. */
export interface GlyphLayer {
  path: string;
  /** `#RRGGBB` or `#RRGGBBAA`. */
  color: string;
  strokeWidth?: number;
}

/** Layers in painting order. Skia and react-native-svg both draw this list. */
export type Glyph = readonly GlyphLayer[];

export const PALETTE = {
  red: '#FF4D6D',
  darkRed: '#D92850',
  pink: '#FF9EBB',
  darkPink: '#F56A96',
  palePink: '#FFD6E4',
  orange: '#FF9F43',
  yellow: '#FFD43B',
  darkYellow: '#F5A912',
  paleYellow: '#FFF0A8',
  mint: '#5EE0C0',
  darkMint: '#22B599',
  blue: '#62B8FF',
  darkBlue: '#3585E8',
  paleBlue: '#CDEBFF',
  purple: '#B79CFF',
  darkPurple: '#8A68F0',
  black: '#33263A',
  white: '#FFFFFF',
  highlight: '#FFFFFFB8',
} as const;

export const createFill = (color: string, ...paths: string[]): GlyphLayer => ({
  path: paths.join(''),
  color,
});

export const createStroke = (
  color: string,
  strokeWidth: number,
  ...paths: string[]
): GlyphLayer => ({ path: paths.join(''), color, strokeWidth });

/** A fill whose corners are rounded by a stroke of the same colour. */
export const createRoundedFill = (
  color: string,
  strokeWidth: number,
  path: string,
): GlyphLayer[] => [
  createFill(color, path),
  createStroke(color, strokeWidth, path),
];

const createBorder = (
  shapes: GlyphLayer[],
  color: string,
  borderWidth: number,
): GlyphLayer[] =>
  shapes.map(({ path, strokeWidth = 0 }) =>
    createStroke(color, strokeWidth + 2 * borderWidth, path),
  );

/**
 * Builds a die-cut sticker: a white border around `shapes`, with a grey edge that shows on white
 * frames, and then `details` on top. Shapes must stay 5 units inside the view box.
 */
export const createGlyph = (
  shapes: GlyphLayer[],
  details: GlyphLayer[] = [],
): Glyph => [
  ...createBorder(shapes, '#D9D5DD', OUTLINE_WIDTH + SHADOW_WIDTH),
  ...createBorder(shapes, PALETTE.white, OUTLINE_WIDTH),
  ...shapes,
  ...details,
];
