import { type Arm, drawArm } from './drawArm';
import { drawFace, type Expression } from './drawFace';
import type { Friend } from './friends';
import {
  drawCircle,
  drawClipped,
  drawFill,
  drawGroup,
  drawLine,
  drawPair,
} from './shapes';

const FACE_PATH =
  'M-128-20C-128-105-72-145 0-145S128-105 128-20C128 20 128 52 112 80C90 116 46 134 0 134S-90 116-112 80C-128 52-128 20-128-20Z';
const TORSO_PATH =
  'M-46 160C-84 176-140 182-168 226C-204 286-212 520-218 800H218C212 520 204 286 168 226C140 182 84 176 46 160Z';

/** The head tilts about this point of the neck. */
const NECK_Y = 120;

export interface FriendPose extends Expression {
  /** The centre of the face, before the head tilts. */
  x: number;
  y: number;
  /** Of the head, clockwise in degrees. */
  tilt: number;
  /** Shifts the features horizontally, which turns the face. */
  turn?: number;
  /** Markup that moves with the head. */
  accessory?: string;
  arms?: Arm[];
}

const drawTorso = (friend: Friend): string =>
  drawClipped(
    `${friend.id}-torso`,
    TORSO_PATH,
    drawFill(TORSO_PATH, friend.sleeveColor),
    friend.outfit,
    drawPair(drawLine('M136 330Q144 520 140 800', friend.sleeveShadowColor, 5)),
    drawLine('M190 220Q222 420 226 800', friend.sleeveShadowColor, 64, 0.45),
  ) +
  drawFill('M-40 100V164Q0 226 40 164V100Z', friend.skinColor) +
  drawFill('M-40 100V146Q0 176 40 152V100Z', friend.skinShadowColor) +
  friend.collar;

const drawHead = (friend: Friend, pose: FriendPose): string =>
  [
    drawPair(
      drawCircle(127, 32, 23, friend.skinColor),
      drawLine('M132 24Q141 30 133 42', friend.skinShadowColor, 5),
    ),
    drawClipped(
      `${friend.id}-face`,
      FACE_PATH,
      drawFill(FACE_PATH, friend.skinColor),
      drawLine('M136-30C140 70 96 134 0 146', friend.skinShadowColor, 36, 0.3),
      drawGroup(
        { x: -2, y: 10 },
        drawFill(friend.fringePath, friend.skinShadowColor, 0.55),
      ),
      drawGroup({ x: pose.turn }, drawFace(friend, pose)),
    ),
    drawFill(friend.fringePath, friend.hairColor),
    friend.headDetails,
    pose.accessory ?? '',
  ].join('');

/** Returns separate layers, so that both friends' arms can be drawn in front of both bodies. */
export const drawFriend = (
  friend: Friend,
  pose: FriendPose,
): { body: string; arms: string } => {
  const { x, y, tilt, arms = [] } = pose;
  const drawTilted = (markup: string): string =>
    drawGroup({ y: NECK_Y, angle: tilt }, drawGroup({ y: -NECK_Y }, markup));
  const placement = { x, y, angle: tilt / 4 };
  return {
    body: drawGroup(
      placement,
      drawTilted(friend.backHair),
      drawTorso(friend),
      drawTilted(drawHead(friend, pose)),
    ),
    arms: drawGroup(placement, ...arms.map((arm) => drawArm(friend, arm))),
  };
};
