import type { Locator, Page } from '@playwright/test';

import { t } from './translate';

export const getPrintPath = (stripCount: number): string =>
  `/print?ids=${Array.from({ length: stripCount }, (_, index) => `sample-${index + 1}`)}`;

export const getPrintSheet = (page: Page, position: number): Locator =>
  page.getByRole('img', { name: t('print.preview', { position }) });

/** Waits until the sheet at `position`, counted from 1, is the current one and has all its tiles. */
export const waitForPrintSheet = (page: Page, position = 1): Promise<void> =>
  getPrintSheet(page, position)
    .and(page.locator(':not([aria-busy=true])'))
    .waitFor();
