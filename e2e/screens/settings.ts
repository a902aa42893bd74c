import type { Scenario } from '../support/scenario';
import { t } from '../support/translate';

export const scenarios: Scenario[] = [
  { name: 'settings', path: '/settings' },
  {
    name: 'settings-language',
    path: '/settings',
    prepare: async ({ page }) => {
      await page.getByRole('button', { name: t('settings.language') }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'tips', path: '/tips' },
  { name: 'about', path: '/about' },
  { name: 'stats', path: '/storage', strips: 4 },
  { name: 'stats-empty', path: '/storage' },
  {
    name: 'stats-error',
    prepare: async ({ page, app }) => {
      await app.addFault({ operation: 'read', effect: 'failAlways' });
      await app.navigate('/storage');
      await page.getByText(t('stats.storageFailed')).waitFor();
    },
  },
];
