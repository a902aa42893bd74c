import { createFill, createStroke, type GlyphLayer, PALETTE } from './glyph';

/** Path commands whose coordinates are relative to the shape's centre, in units of its radius. */
type UnitPath = [command: 'M' | 'L' | 'C' | 'Q', ...coordinates: number[]][];

/** Returns path data for a shape at (`x`, `y`), rotated clockwise by `degrees`. */
type ShapeFactory = (
  x: number,
  y: number,
  radius: number,
  degrees?: number,
) => string;

const createShapeFactory =
  (unitPath: UnitPath): ShapeFactory =>
  (x, y, radius, degrees = 0) => {
    const cosine = radius * Math.cos((degrees * Math.PI) / 180);
    const sine = radius * Math.sin((degrees * Math.PI) / 180);
    const commands = unitPath.map(([command, ...coordinates]) => {
      const transformed = coordinates.map((value, index) =>
        index % 2 === 0
          ? x + value * cosine - (coordinates[index + 1] ?? 0) * sine
          : y + value * cosine + (coordinates[index - 1] ?? 0) * sine,
      );
      return command + transformed.map((value) => value.toFixed(2)).join(' ');
    });
    return `${commands.join('')}Z`;
  };

const createStarFactory = (
  pointCount: number,
  innerRadius: number,
): ShapeFactory =>
  createShapeFactory(
    Array.from({ length: 2 * pointCount }, (_, index) => {
      const radius = index % 2 === 0 ? 1 : innerRadius;
      const angle = (index * Math.PI) / pointCount;
      const command = index === 0 ? 'M' : 'L';
      return [command, radius * Math.sin(angle), -radius * Math.cos(angle)];
    }),
  );

export const createStarPath = createStarFactory(5, 0.52);
export const createBurstPath = createStarFactory(12, 0.78);

export const createHeartPath = createShapeFactory([
  ['M', 0, -0.52],
  ['C', 0.25, -1.05, 1, -0.92, 1, -0.28],
  ['C', 1, 0.22, 0.45, 0.62, 0.08, 0.86],
  ['Q', 0, 0.91, -0.08, 0.86],
  ['C', -0.45, 0.62, -1, 0.22, -1, -0.28],
  ['C', -1, -0.92, -0.25, -1.05, 0, -0.52],
]);

/** The gloss on the left lobe of a heart with the same arguments. */
const createHeartGlossPath = createShapeFactory([
  ['M', -0.76, -0.2],
  ['C', -0.84, -0.48, -0.62, -0.7, -0.42, -0.64],
  ['C', -0.32, -0.6, -0.36, -0.5, -0.45, -0.47],
  ['C', -0.56, -0.43, -0.6, -0.35, -0.62, -0.22],
  ['C', -0.63, -0.12, -0.73, -0.11, -0.76, -0.2],
]);

export const createSparklePath = createShapeFactory([
  ['M', 0, -1],
  ['C', 0.12, -0.32, 0.26, -0.14, 0.86, 0],
  ['C', 0.26, 0.14, 0.12, 0.32, 0, 1],
  ['C', -0.12, 0.32, -0.26, 0.14, -0.86, 0],
  ['C', -0.26, -0.14, -0.12, -0.32, 0, -1],
]);

export const createTilePath = createShapeFactory([
  ['M', -1, -0.55],
  ['L', 1, -0.55],
  ['L', 1, 0.55],
  ['L', -1, 0.55],
]);

/** A leaf that grows upwards from (`x`, `y`). */
export const createLeafPath = createShapeFactory([
  ['M', 0, 0],
  ['C', -0.45, -0.3, -0.35, -0.75, 0, -1],
  ['C', 0.35, -0.75, 0.45, -0.3, 0, 0],
]);

export const createCirclePath = (
  x: number,
  y: number,
  radius: number,
): string =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

export const createGlossyHeart = (
  color: string,
  ...placement: Parameters<ShapeFactory>
): GlyphLayer[] => [
  createFill(color, createHeartPath(...placement)),
  createFill(PALETTE.highlight, createHeartGlossPath(...placement)),
];

/** Two eyes, two cheeks and a smile, centred between the eyes. */
export const createFace = (
  x: number,
  y: number,
  cheekColor: string,
): GlyphLayer[] => [
  createFill(
    cheekColor,
    createCirclePath(x - 16, y + 6, 4.4),
    createCirclePath(x + 16, y + 6, 4.4),
  ),
  createFill(
    PALETTE.black,
    createCirclePath(x - 10, y, 3.3),
    createCirclePath(x + 10, y, 3.3),
  ),
  createFill(
    PALETTE.white,
    createCirclePath(x - 9, y - 1.2, 1.1),
    createCirclePath(x + 11, y - 1.2, 1.1),
  ),
  createStroke(PALETTE.black, 2.4, `M${x - 4.5} ${y + 5}q4.5 5 9 0`),
];
