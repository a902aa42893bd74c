import type { Locator } from '@playwright/test';

import type { Rect } from '@/helpers/rect';

import { waitUntilDomIdle } from './waitUntilDomIdle';

/** Returns the box of `locator` after the layout passes that follow its mount. */
export const getSettledBox = async (locator: Locator): Promise<Rect> => {
  await locator.waitFor();
  await waitUntilDomIdle(locator.page());
  return (await locator.boundingBox())!;
};
