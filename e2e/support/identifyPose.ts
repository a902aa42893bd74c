import sharp, { type Sharp } from 'sharp';

import type { Rect } from '@/helpers/rect';

import { createSceneSvg } from '../../dev/scene/createSceneSvg';
import { POSES } from '../../dev/scene/poses';

const SIGNATURE_WIDTH = 48;

/** A small, contrast-normalised grey copy, which a colour filter changes little. */
const computeSignature = (image: Sharp, cell: Rect): Promise<Buffer> =>
  image
    .resize(
      SIGNATURE_WIDTH,
      Math.round((SIGNATURE_WIDTH * cell.height) / cell.width),
    )
    .removeAlpha()
    .greyscale()
    .normalise()
    .raw()
    .toBuffer();

const computeDistance = (first: Buffer, second: Buffer): number =>
  first.reduce((sum, value, index) => sum + (value - second[index]!) ** 2, 0);

/** Returns which pose of the upright scene `cell` of `strip` is closest to, and whether it is mirrored. */
export const identifyPose = async (
  strip: Buffer,
  cell: Rect,
): Promise<{ poseIndex: number; isMirrored: boolean }> => {
  const { x: left, y: top, width, height } = cell;
  const signature = await computeSignature(
    sharp(strip).extract({ left, top, width, height }),
    cell,
  );
  const candidates = POSES.flatMap((_, poseIndex) => [
    { poseIndex, isMirrored: false },
    { poseIndex, isMirrored: true },
  ]);
  const distances = await Promise.all(
    candidates.map(async ({ poseIndex, isMirrored }) => {
      const svg = createSceneSvg({
        poseIndex,
        backdropIndex: 0,
        orientation: 'portrait',
      });
      const scene = sharp(Buffer.from(svg)).flop(isMirrored);
      return computeDistance(signature, await computeSignature(scene, cell));
    }),
  );
  return candidates[distances.indexOf(Math.min(...distances))]!;
};
