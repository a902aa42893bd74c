import type { Scenario } from '../support/scenario';
import { t } from '../support/translate';

const GIF_PATH = '/gif/sample-1';

const waitForPreview: Scenario['prepare'] = async ({ page }) => {
  const preview = page.getByRole('button', { name: /the preview$/ });
  await preview.locator('img').nth(3).waitFor({ state: 'attached' });
};

export const scenarios: Scenario[] = [
  { name: 'gif-maker', path: GIF_PATH, strips: 1, prepare: waitForPreview },
  {
    name: 'gif-nine-cuts-with-filter',
    path: GIF_PATH,
    strips: [{ layoutId: 'grid9', filterId: 'softFocus' }],
    prepare: ({ page }) =>
      page
        .getByRole('button', { name: /the preview$/ })
        .locator('img')
        .nth(8)
        .waitFor({ state: 'attached' }),
  },
  {
    name: 'gif-encoding',
    path: GIF_PATH,
    strips: 1,
    prepare: async ({ page, app }) => {
      await waitForPreview({ page, app });
      await app.addFault({
        operation: 'read',
        effect: 'stall',
        target: 'cut-3',
      });
      await page.getByRole('button', { name: t('gif.save') }).click();
      await page.getByRole('button', { name: t('common.cancel') }).waitFor();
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
