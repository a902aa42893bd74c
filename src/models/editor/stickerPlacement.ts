import type { Point, Rect } from '@/helpers/rect';

import type { Design } from '../design';
import { MAX_STICKER_COUNT, type Sticker } from '../sticker';
import { computeStripGeometry } from '../stripGeometry';
import { getStickerCenter } from './stickerGeometry';

const INITIAL_SCALE = 1.4;

/** As a fraction of the cell's size. It keeps new stickers off the faces in the middle. */
const CANDIDATE_RADIUS = 0.4;

/** Returns points on an ellipse inside `cellRect`, clockwise from its upper right. */
const getCandidatePoints = ({ x, y, width, height }: Rect): Point[] =>
  Array.from({ length: MAX_STICKER_COUNT }, (_, index) => {
    const angle = 2 * Math.PI * (index / MAX_STICKER_COUNT - 1 / 8);
    return {
      x: x + width * (0.5 + CANDIDATE_RADIUS * Math.cos(angle)),
      y: y + height * (0.5 + CANDIDATE_RADIUS * Math.sin(angle)),
    };
  });

/** Returns a sticker near the edge of a photo, as far as possible from the stickers of `design`. */
export const createSticker = (
  design: Design,
  glyph: Pick<Sticker, 'setId' | 'glyphId'>,
): Sticker => {
  const geometry = computeStripGeometry(design);
  const centers = design.stickers.map((sticker) =>
    getStickerCenter(sticker, { x: 0, y: 0, ...geometry }),
  );
  const { point } = geometry.cellRects
    .flatMap(getCandidatePoints)
    .map((candidate) => ({
      point: candidate,
      clearance: Math.min(
        ...centers.map(({ x, y }) =>
          Math.hypot(candidate.x - x, candidate.y - y),
        ),
      ),
    }))
    .reduce((best, next) => (next.clearance > best.clearance ? next : best));

  return {
    ...glyph,
    x: point.x / geometry.width,
    y: point.y / geometry.height,
    scale: INITIAL_SCALE,
    rotation: 0,
  };
};
