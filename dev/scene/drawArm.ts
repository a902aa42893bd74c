import type { Friend } from './friends';
import { drawGroup, drawLine } from './shapes';

/** A round-ended stroke: its path and its width. */
type Capsule = [path: string, width: number];

const WRIST: Capsule = ['M0 4V-20', 50];
const PALM: Capsule = ['M-4-42L4-42L0-34', 72];
const THUMB_ACROSS: Capsule = ['M-32-28Q-24-46-2-48', 23];

/** The wrist is at the origin and the fingers point up. Each layer has its own outline. */
const HANDS = {
  peace: [
    [WRIST, PALM, ['M-20-64L-38-136', 24], ['M2-66L12-144', 24]],
    [['M33-66L29-48', 20]],
    [['M16-74L13-50', 22]],
    [THUMB_ACROSS],
  ],
  open: [
    [
      WRIST,
      PALM,
      ['M-22-62L-34-124', 22],
      ['M-2-66L-5-136', 22],
      ['M16-64L23-128', 22],
      ['M29-52L47-104', 20],
      ['M-24-26Q-48-36-62-62', 24],
    ],
  ],
  cupped: [
    [WRIST, PALM],
    [['M28-50Q34-78 30-100', 20]],
    [['M12-56Q18-92 11-120', 22]],
    [['M-6-56Q-2-94-9-126', 22]],
    [['M-24-50Q-22-86-28-114', 22]],
  ],
  fist: [
    [WRIST, PALM],
    [['M30-68L28-50', 20]],
    [['M12-76L11-52', 22]],
    [['M-7-78L-7-54', 22]],
    [['M-26-74L-25-54', 22]],
    [['M-34-26Q-24-38-2-38', 22]],
  ],
  thumbUp: [
    [WRIST, PALM, ['M14-60Q8-96 14-122', 27]],
    [['M-32-12H-8', 20]],
    [['M-38-31H-8', 22]],
    [['M-40-51H-8', 22]],
    [['M-37-71H-6', 22]],
  ],
} satisfies Record<string, Capsule[][]>;

/** Near the bottom edge of the picture, which hides the joint. */
const ELBOW_Y = 610;

export interface Arm {
  /** -1 is the picture's left. */
  side: 1 | -1;
  hand: keyof typeof HANDS;
  /** The wrist, relative to the centre of the face. */
  x: number;
  y: number;
  /** Of the hand, clockwise in degrees. */
  angle: number;
}

const drawOutlined = (
  capsules: Capsule[],
  color: string,
  outlineColor: string,
): string =>
  [
    ...capsules.map(([path, width]) => drawLine(path, outlineColor, width + 7)),
    ...capsules.map(([path, width]) => drawLine(path, color, width)),
  ].join('');

export const drawArm = (
  friend: Friend,
  { side, hand, x, y, angle }: Arm,
): string => {
  const { skinColor, skinShadowColor, sleeveColor, sleeveShadowColor } = friend;
  const radians = (angle * Math.PI) / 180;
  /** Returns the point `length` units from the wrist, away from the fingers. */
  const getForearmPoint = (length: number): string =>
    `${x - Math.sin(radians) * length} ${y + Math.cos(radians) * length}`;
  const elbow = `${side * 164} ${ELBOW_Y}`;
  const forearm = `M${getForearmPoint(66)}Q${getForearmPoint(190)} ${elbow}`;

  return [
    drawOutlined([[forearm, 100]], sleeveColor, sleeveShadowColor),
    drawGroup(
      { x, y, angle, isFlipped: side < 0 },
      ...HANDS[hand].map((layer) =>
        drawOutlined(layer, skinColor, skinShadowColor),
      ),
      drawOutlined([['M-22 22H22', 36]], sleeveColor, sleeveShadowColor),
      drawLine('M-20 14V30M0 14V30M20 14V30', sleeveShadowColor, 3, 0.6),
    ),
  ].join('');
};
