import type { Locator, Page } from '@playwright/test';

import type { Point } from '@/helpers/rect';

import { getSettledBox } from './getSettledBox';

export const getCenter = async (locator: Locator): Promise<Point> => {
  const { x, y, width, height } = await getSettledBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
};

/** Moves one touch point along each path at the same time. */
export const dragTouches = async (
  page: Page,
  paths: [start: Point, end: Point][],
): Promise<void> => {
  const session = await page.context().newCDPSession(page);
  const stepCount = 12;
  for (let step = 0; step <= stepCount; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([start, end], id) => ({
        id,
        x: start.x + ((end.x - start.x) * step) / stepCount,
        y: start.y + ((end.y - start.y) * step) / stepCount,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
};

export const offsetPoint = (point: Point, x: number, y: number): Point => ({
  x: point.x + x,
  y: point.y + y,
});
