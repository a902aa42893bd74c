/** Every function in this directory returns SVG markup. The origin is the centre of the picture. */

export const LINE_COLOR = '#33202A';

export const drawFill = (path: string, color: string, opacity = 1): string =>
  `<path d="${path}" fill="${color}" opacity="${opacity}"/>`;

export const drawLine = (
  path: string,
  color: string,
  width: number,
  opacity = 1,
): string =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" opacity="${opacity}"/>`;

export const drawCircle = (
  x: number,
  y: number,
  radius: number,
  color: string,
): string => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;

export interface Placement {
  x?: number;
  y?: number;
  /** Clockwise, in degrees. */
  angle?: number;
  scale?: number;
  isFlipped?: boolean;
}

export const drawGroup = (
  { x = 0, y = 0, angle = 0, scale = 1, isFlipped }: Placement,
  ...children: string[]
): string =>
  `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${isFlipped ? -scale : scale} ${scale})">${children.join('')}</g>`;

/** Draws `children`, and their reflection in the vertical axis. */
export const drawPair = (...children: string[]): string =>
  children.join('') + drawGroup({ isFlipped: true }, ...children);

/** `id` must be unique for each `path`. */
export const drawClipped = (
  id: string,
  path: string,
  ...children: string[]
): string =>
  `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${children.join('')}</g>`;

export const drawRepeated = (
  count: number,
  draw: (index: number) => string,
): string => Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Each is 100 units wide and centred on the origin. */
export const HEART_PATH =
  'M0 44C-14 33-50 10-50-16C-50-46-12-53 0-24C12-53 50-46 50-16C50 10 14 33 0 44Z';
export const SPARKLE_PATH = 'M0-56Q7-7 50 0Q7 7 0 56Q-7 7-50 0Q-7-7 0-56Z';
export const STAR_PATH =
  'M0-50L15-19L49-15L24 9L30 43L0 27L-30 43L-24 9L-49-15L-15-19Z';

export const drawHeart = (color: string): string =>
  drawFill(HEART_PATH, color) +
  drawLine('M-38-16Q-37-29-25-30', '#FFF', 6, 0.6);

export const drawFlower = (petalColor: string, centerColor: string): string =>
  drawRepeated(6, (index) =>
    drawGroup({ angle: index * 60 }, drawCircle(0, -31, 19, petalColor)),
  ) + drawCircle(0, 0, 18, centerColor);
