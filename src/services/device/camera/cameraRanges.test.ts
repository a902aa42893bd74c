import { setPlatform } from '@test/device/platform';

import {
  computeAspectRatio,
  computeExposureBias,
  computeMaxZoom,
} from './cameraRanges';

it.each([
  ['ios', -1, [-8, 8], -2],
  ['ios', 0.25, [-8, 8], 0.5],
  ['ios', 1, [-1, 1], 1],
  ['android', -1, [-12, 6], -12],
  ['android', 0, [-12, 6], 0],
  ['android', 0.3, [-12, 6], 2],
])(
  'on %s maps exposure %d in range %j to bias %d',
  (os, exposure, [minExposureBias, maxExposureBias], expectedBias) => {
    setPlatform(os);

    expect(
      computeExposureBias(exposure, { minExposureBias, maxExposureBias }),
    ).toBe(expectedBias);
  },
);

it.each([
  [0, 1],
  [4, 4],
  [120, 5],
])('limits device zoom %d to %d', (deviceMaxZoom, expectedZoom) => {
  expect(computeMaxZoom(deviceMaxZoom)).toBe(expectedZoom);
});

it.each([
  [{ width: 1080, height: 1920 }, 16 / 9],
  [{ width: 0, height: 0 }, 4 / 3],
  [undefined, 4 / 3],
])('gives resolution %j the aspect ratio %d', (resolution, expectedRatio) => {
  expect(computeAspectRatio(resolution)).toBe(expectedRatio);
});
