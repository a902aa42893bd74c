import type { FriendPose } from './drawFriend';
import {
  CONFETTI,
  CROWN,
  drawCatCostume,
  drawDoodles,
  drawPartyHat,
  FLOWER_CROWN,
  HEART_CUSHION,
  HEART_GLASSES,
  MOUSTACHE,
  ROUND_GLASSES,
} from './props';

export interface Pose {
  left: FriendPose;
  right: FriendPose;
  /** In front of the bodies and behind the hands. */
  props: string;
}

/** Both faces stay within x ±390 and y ±310, which the centre crop of every layout keeps. */
// prettier-ignore
export const POSES: [Pose, ...Pose[]] = [
  {
    left: { x: -178, y: -14, tilt: 7, eyes: 'wink', mouth: 'grin', arms: [{ side: -1, hand: 'peace', x: -160, y: 190, angle: -10 }] },
    right: { x: 184, y: -44, tilt: -6, eyes: 'open', mouth: 'grin', arms: [{ side: 1, hand: 'peace', x: 158, y: 226, angle: 12 }] },
    props: drawDoodles('sparkle', [-372, -212, 0.6], [-318, -262, 0.32], [400, -250, 0.4]),
  },
  {
    left: { x: -190, y: -40, tilt: -9, eyes: 'squeezed', mouth: 'laugh', arms: [{ side: -1, hand: 'fist', x: -96, y: 246, angle: 16 }] },
    right: { x: 176, y: -6, tilt: 8, eyes: 'happy', mouth: 'laugh', arms: [{ side: 1, hand: 'open', x: 170, y: 214, angle: 14 }] },
    props: drawDoodles('burst', [0, -236, 0.8]) + drawDoodles('note', [-400, -250, 0.5]),
  },
  {
    left: { x: -200, y: -8, tilt: -6, eyes: 'open', mouth: 'smirk', accessory: HEART_GLASSES, arms: [{ side: -1, hand: 'thumbUp', x: -140, y: 270, angle: -4 }] },
    right: { x: 190, y: -40, tilt: 7, eyes: 'open', mouth: 'smile', accessory: ROUND_GLASSES, arms: [{ side: 1, hand: 'thumbUp', x: 140, y: 290, angle: 4 }] },
    props: drawDoodles('star', [-30, -240, 0.6], [-384, -230, 0.42], [-92, -276, 0.26]),
  },
  {
    left: { x: -186, y: -34, tilt: 11, eyes: 'happy', mouth: 'smile', arms: [{ side: -1, hand: 'cupped', x: 50, y: 286, angle: 52 }] },
    right: { x: 190, y: -44, tilt: -10, eyes: 'heart', mouth: 'grin', arms: [{ side: 1, hand: 'cupped', x: -56, y: 296, angle: -52 }] },
    props: HEART_CUSHION + drawDoodles('heart', [-380, -190, 0.62], [-322, -262, 0.36], [398, -232, 0.46], [396, 90, 0.34]),
  },
  {
    left: { x: -200, y: -30, tilt: -3, eyes: 'wide', mouth: 'gasp', arms: [{ side: -1, hand: 'cupped', x: -88, y: 186, angle: -14 }, { side: 1, hand: 'cupped', x: 88, y: 186, angle: 14 }] },
    right: { x: 200, y: -20, tilt: 5, turn: -14, eyes: 'wide', mouth: 'gasp', arms: [{ side: 1, hand: 'open', x: 150, y: 250, angle: 16 }] },
    props: drawDoodles('burst', [-360, -226, 0.7], [-10, -230, 0.6]),
  },
  {
    left: { x: -184, y: 14, tilt: -5, eyes: 'wink', mouth: 'tongue', accessory: drawPartyHat('#8C7BFF', -16), arms: [{ side: -1, hand: 'open', x: -176, y: 170, angle: -12 }] },
    right: { x: 180, y: 6, tilt: 4, eyes: 'squeezed', mouth: 'laugh', accessory: drawPartyHat('#FF5C8A', 18), arms: [{ side: 1, hand: 'fist', x: 190, y: 130, angle: 8 }] },
    props: CONFETTI,
  },
  {
    left: { x: -192, y: -14, tilt: 8, eyes: 'open', mouth: 'cat', accessory: drawCatCostume('#FFFAF2'), arms: [{ side: -1, hand: 'fist', x: -104, y: 236, angle: 10 }, { side: 1, hand: 'fist', x: 96, y: 250, angle: -10 }] },
    right: { x: 186, y: -26, tilt: 7, eyes: 'wink', mouth: 'cat', accessory: drawCatCostume('#FFB259'), arms: [{ side: 1, hand: 'fist', x: 150, y: 210, angle: -6 }] },
    props: drawDoodles('sparkle', [-392, -200, 0.46], [10, -256, 0.4]),
  },
  {
    left: { x: -150, y: -4, tilt: 12, turn: 30, eyes: 'closed', mouth: 'kiss' },
    right: { x: 164, y: -34, tilt: 8, eyes: 'happy', mouth: 'grin', accessory: FLOWER_CROWN, arms: [{ side: 1, hand: 'cupped', x: 112, y: 196, angle: 18 }] },
    props: drawDoodles('heart', [-20, -238, 0.66], [-104, -262, 0.36], [-356, -120, 0.46]),
  },
  {
    left: { x: -186, y: -24, tilt: -4, eyes: 'wide', mouth: 'smile', accessory: MOUSTACHE, arms: [{ side: -1, hand: 'fist', x: -134, y: 250, angle: 14 }] },
    right: { x: 186, y: 0, tilt: 6, eyes: 'closed', mouth: 'smirk', accessory: CROWN, arms: [{ side: 1, hand: 'cupped', x: 180, y: 200, angle: 10 }] },
    props: drawDoodles('sparkle', [20, -240, 0.5], [392, -222, 0.56], [-390, -220, 0.3]),
  },
  {
    left: { x: -170, y: 36, tilt: 20, eyes: 'closed', mouth: 'smile' },
    right: { x: 170, y: -56, tilt: -4, turn: -10, eyes: 'open', mouth: 'tongue', arms: [{ side: 1, hand: 'peace', x: 160, y: 240, angle: 12 }] },
    props: drawDoodles('snore', [-270, -176, 0.42], [-326, -222, 0.56], [-390, -262, 0.7]),
  },
];
