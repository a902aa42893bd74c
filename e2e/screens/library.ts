import type { Page } from '@playwright/test';

import { getButton, pressButton } from '../support/buttons';
import type { Scenario } from '../support/scenario';
import { STRIPS_DIRECTORY } from '../support/strips';
import { t } from '../support/translate';

const selectStrips = async (page: Page): Promise<void> => {
  await pressButton(page, t('library.select'));
  const tiles = page.getByRole('checkbox', { name: /\d{4}/ });
  await tiles.nth(0).click();
  await tiles.nth(1).click();
};

export const scenarios: Scenario[] = [
  { name: 'library-empty', path: '/library' },
  {
    name: 'library-grid',
    path: '/library',
    strips: 8,
    prepare: ({ page }) => getButton(page, t('library.select')).waitFor(),
  },
  {
    name: 'library-selection',
    path: '/library',
    strips: 5,
    prepare: ({ page }) => selectStrips(page),
  },
  {
    name: 'library-delete-confirmation',
    path: '/library',
    strips: 2,
    prepare: async ({ page }) => {
      await selectStrips(page);
      await pressButton(page, t('common.delete'));
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'library-save-progress',
    path: '/library',
    strips: 2,
    device: { faults: [{ operation: 'saveToGallery', effect: 'stall' }] },
    prepare: async ({ page }) => {
      await selectStrips(page);
      await pressButton(page, t('common.save'));
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'library-layout-filter',
    path: '/library',
    strips: 3,
    prepare: async ({ page }) => {
      await pressButton(page, t('library.layout'));
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'library-frame-filter',
    path: '/library',
    strips: 3,
    prepare: async ({ page }) => {
      await pressButton(page, t('library.frame'));
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'library-no-match',
    path: '/library',
    strips: 1,
    prepare: ({ page }) =>
      page.getByRole('checkbox', { name: t('library.favourites') }).click(),
  },
  {
    name: 'library-missing-file',
    strips: 2,
    prepare: async ({ page, app }) => {
      await app.callControl('deleteFile', `${STRIPS_DIRECTORY}/sample-2`);
      await app.navigate('/library');
      await page.getByText(t('library.missingFile')).waitFor();
    },
  },
  {
    name: 'library-error',
    strips: 1,
    prepare: async ({ page, app }) => {
      await app.addFault({ operation: 'readRecord', effect: 'failAlways' });
      await app.restart('/library');
      await page.getByText(t('library.errorTitle')).waitFor();
    },
  },
];
