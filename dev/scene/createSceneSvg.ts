import { drawBackdrop } from './drawBackdrop';
import { drawFriend } from './drawFriend';
import { BOB_FRIEND, CURLY_FRIEND } from './friends';
import { POSES } from './poses';

/** The sizes of a 12-megapixel sensor. */
export const SCENE_SIZES = {
  portrait: { width: 3024, height: 4032 },
  landscape: { width: 4032, height: 3024 },
} as const;

const VIEW_BOXES = {
  portrait: '-450 -600 900 1200',
  landscape: '-740 -555 1480 1110',
} as const;

export interface Scene {
  /** From 0. Both indexes wrap around. */
  poseIndex: number;
  backdropIndex: number;
  orientation: keyof typeof SCENE_SIZES;
}

/** Returns an illustration of two friends in a photo booth, as an SVG document. */
export const createSceneSvg = ({
  poseIndex,
  backdropIndex,
  orientation,
}: Scene): string => {
  const { width, height } = SCENE_SIZES[orientation];
  const pose = POSES[poseIndex % POSES.length] ?? POSES[0];
  const left = drawFriend(BOB_FRIEND, pose.left);
  const right = drawFriend(CURLY_FRIEND, pose.right);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    viewBox="${VIEW_BOXES[orientation]}" stroke-linecap="round" stroke-linejoin="round">
    <radialGradient id="blush">
      <stop stop-color="#FF5F73" stop-opacity=".55"/><stop offset="1" stop-color="#FF5F73" stop-opacity="0"/>
    </radialGradient>
    ${drawBackdrop(backdropIndex)}
    ${right.body}${left.body}${pose.props}${right.arms}${left.arms}
  </svg>`;
};
