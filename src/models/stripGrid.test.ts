import { buildStrip } from '@test/buildStrip';

import { buildGridItems, computeColumnCount } from './stripGrid';

test.each([
  [320, 3],
  [390, 3],
  [750, 6],
  [1180, 9],
])('a width of %i points has %i columns', (width, expectedCount) => {
  expect(computeColumnCount(width)).toBe(expectedCount);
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
