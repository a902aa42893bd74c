import { getButton, pressButton } from '../support/buttons';
import { getPrintPath, waitForPrintSheet } from '../support/print';
import type { Scenario } from '../support/scenario';
import { t } from '../support/translate';

export const scenarios: Scenario[] = [
  {
    name: 'print-two-strips',
    path: getPrintPath(2),
    strips: [{}, { layoutId: 'strip4', frameId: 'black', filterId: 'mono' }],
    prepare: ({ page }) => waitForPrintSheet(page),
  },
  {
    name: 'print-several-sheets',
    path: getPrintPath(6),
    strips: 6,
    prepare: async ({ page }) => {
      await page.getByRole('radio', { name: '4' }).click();
      await page.getByRole('switch', { name: t('print.cutMarks') }).click();
      await pressButton(page, t('print.next'));
      await waitForPrintSheet(page, 2);
    },
  },
  {
    name: 'print-picker',
    path: getPrintPath(2),
    strips: 5,
    prepare: async ({ page }) => {
      await pressButton(page, t('print.chooseStrips'));
      await page.getByRole('checkbox').first().waitFor();
    },
  },
  {
    name: 'print-unreadable',
    strips: 1,
    prepare: async ({ page, app }) => {
      await app.addFault({
        operation: 'read',
        effect: 'failAlways',
        target: 'cut-',
      });
      await app.navigate(getPrintPath(1));
      await getButton(page, t('print.remove')).waitFor();
    },
  },
  {
    name: 'print-nothing-picked',
    path: '/print',
    strips: 1,
    prepare: ({ page }) => page.getByText(t('print.emptyTitle')).waitFor(),
  },
];
