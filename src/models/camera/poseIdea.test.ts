import fc from 'fast-check';

import { getPoseId, POSE_IDS } from './poseIdea';

const MAX_SHOT_COUNT = 13;

test('there are at least 24 different poses', () => {
  expect(new Set(POSE_IDS).size).toBeGreaterThanOrEqual(24);
});

test('no pose repeats in a session', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4e12 }), (timeMs) => {
      const draft = { createdAt: new Date(timeMs).toISOString() };
      const poseIds = Array.from({ length: MAX_SHOT_COUNT }, (_, index) =>
        getPoseId(draft, index),
      );
      return new Set(poseIds).size === MAX_SHOT_COUNT;
    }),
    { seed: 1 },
  );
});
