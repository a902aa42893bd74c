import { buildStrip } from '@test/buildStrip';

import { buildGridItems, computeColumnCount } from './stripGrid';

test.each([
  [320, 568, 3],
  [390, 844, 3],
  [750, 390, 6],
  [820, 1180, 4],
  [1180, 820, 5],
])('%i×%i points has %i columns', (width, height, expectedCount) => {
  expect(computeColumnCount({ width, height })).toBe(expectedCount);
});

test('starts a new row under each date header', () => {
  const strips = [10, 10, 10, 10, 8].map((day) =>
    buildStrip({ createdAt: new Date(2027, 0, day, 12).toISOString() }),
  );

  const items = buildGridItems(strips, 3);

  expect(items.map((item) => item.strips?.length ?? item.type)).toEqual([
    'header',
    3,
    1,
    'header',
    1,
  ]);
});
