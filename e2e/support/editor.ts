import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import type { Rect } from '@/helpers/rect';

import type { AppDriver } from './AppDriver';
import { getButton, pressButton } from './buttons';
import { getCellRect, readStrip } from './strips';
import { t } from './translate';
import { waitUntilDomIdle } from './waitUntilDomIdle';

export const getCut = (page: Page, number: number): Locator =>
  getButton(page, t('editor.cut.adjust', { number }));

/** Presses the buttons that save, and returns the strip that the Viewer then shows. */
export const saveStrip = async (
  page: Page,
  app: AppDriver,
  modeLabel?: string,
): ReturnType<typeof readStrip> => {
  await pressButton(page, t('common.save'));
  if (modeLabel) await pressButton(page, modeLabel);
  await page.waitForURL(/\/viewer\/.*saved=1/);
  return readStrip(app, new URL(page.url()).pathname.split('/').at(-1)!);
};

/** `image` is the default 4-cut strip at 1×. */
export const extractCell = (
  image: Buffer,
  cellIndex: number,
): Promise<Buffer> => {
  const { x: left, y: top, width, height } = getCellRect(cellIndex);
  return sharp(image).extract({ left, top, width, height }).png().toBuffer();
};

/** Captures `clip`, or the whole page, in points, once the page has drawn its last change. */
export const captureRect = async (page: Page, clip?: Rect): Promise<Buffer> => {
  await waitUntilDomIdle(page);
  return page.screenshot({ clip, scale: 'css' });
};

export const openEditAgain = async (page: Page): Promise<void> => {
  await pressButton(page, t('viewer.more'));
  await page.getByRole('button', { name: t('viewer.editAgain') }).click();
  await getCut(page, 1).waitFor();
};
