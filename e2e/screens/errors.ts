import type { Scenario } from '../support/scenario';
import { t } from '../support/translate';

export const scenarios: Scenario[] = [
  { name: 'not-found', path: '/no-such-route' },
  {
    name: 'crash',
    strips: 1,
    prepare: async ({ page, app }) => {
      // The Viewer formats a date while it renders.
      await page.evaluate(() =>
        Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', {
          value: () => {
            throw new Error('Simulated render failure');
          },
        }),
      );
      await app.navigate('/viewer/sample-1');
      await page.getByText(t('crash.title')).waitFor();
    },
  },
];
