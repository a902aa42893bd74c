import type { Page } from '@playwright/test';

import { getButton, pressButton } from '../support/buttons';
import type { Scenario } from '../support/scenario';
import { t } from '../support/translate';

const GIF_PATH = '/gif/sample-1';

const waitForFrames = (page: Page, frameCount: number): Promise<void> =>
  page
    .getByRole('button', { name: t('gif.pause') })
    .or(page.getByRole('button', { name: t('gif.play') }))
    .locator('img')
    .nth(frameCount - 1)
    .waitFor({ state: 'attached' });

export const scenarios: Scenario[] = [
  {
    name: 'gif-maker',
    path: GIF_PATH,
    strips: 1,
    prepare: ({ page }) => waitForFrames(page, 4),
  },
  {
    name: 'gif-nine-cuts-with-filter',
    path: GIF_PATH,
    strips: [{ layoutId: 'grid9', filterId: 'softFocus' }],
    prepare: ({ page }) => waitForFrames(page, 9),
  },
  {
    name: 'gif-encoding',
    path: GIF_PATH,
    strips: 1,
    device: {
      faults: [{ operation: 'read', effect: 'stall', target: 'cut-3' }],
    },
    prepare: async ({ page }) => {
      await waitForFrames(page, 3);
      await pressButton(page, t('gif.save'));
      await getButton(page, t('common.cancel')).waitFor();
    },
  },
  {
    name: 'gif-one-cut',
    path: GIF_PATH,
    strips: [{ layoutId: 'polaroid' }],
    prepare: ({ page }) => page.getByText(t('gif.oneCutTitle')).waitFor(),
  },
  {
    name: 'gif-unreadable',
    strips: 1,
    prepare: async ({ page, app }) => {
      await app.addFault({
        operation: 'read',
        effect: 'failAlways',
        target: 'cut-',
      });
      await app.navigate(GIF_PATH);
      await page.getByText(t('gif.unreadableTitle')).waitFor();
    },
  },
];
