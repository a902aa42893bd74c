import type { Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';

import { pressButton } from './buttons';
import type { DownloadedFile } from './downloads';
import { pickFiles } from './pickFiles';
import { t } from './translate';

/** Top left, top right, bottom left and bottom right. */
export const QUADRANT_COLORS = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [255, 255, 0],
];

/** Draws a photo whose four quadrants differ, so that any rotation or mirroring shows. */
export const drawQuadrantPhoto = (width = 1200, height = 900): Sharp =>
  sharp(Buffer.from(QUADRANT_COLORS.flat()), {
    raw: { width: 2, height: 2, channels: 3 },
  }).resize(width, height, { fit: 'fill', kernel: 'nearest' });

export const importPhotos = (
  page: Page,
  files: DownloadedFile[],
): Promise<void> =>
  pickFiles(page, files, () => pressButton(page, t('common.importPhotos')));
