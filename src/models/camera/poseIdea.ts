import type { Draft } from '../draft';

/** Neighbours differ in mood, because a session takes consecutive ids. */
// prettier-ignore
export const POSE_IDS = [
  'bigSmile', 'peaceSign', 'surprised', 'handHeart', 'serious', 'wink',
  'laugh', 'chinOnHands', 'superhero', 'blowKiss', 'sillyFace', 'lookAway',
  'thumbsUp', 'sleepy', 'rockStar', 'flowerPose', 'thinking', 'wave',
  'puffCheeks', 'coverModel', 'catEars', 'secret', 'cheer', 'peekaboo',
  'fingerHeart', 'grumpy', 'closeUp', 'dance', 'frameFace', 'hug',
] as const;

export type PoseId = (typeof POSE_IDS)[number];

/** The creation time selects the first pose, so a resumed session continues without a repeat. */
export const getPoseId = (
  draft: Pick<Draft, 'createdAt'>,
  shotIndex: number,
): PoseId =>
  POSE_IDS[(Date.parse(draft.createdAt) + shotIndex) % POSE_IDS.length] ??
  POSE_IDS[0];
