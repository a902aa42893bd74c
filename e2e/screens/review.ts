import { pressButton } from '../support/buttons';
import { drawQuadrantPhoto, importPhotos } from '../support/photos';
import type { Scenario } from '../support/scenario';
import { t } from '../support/translate';

export const scenarios: Scenario[] = [
  { name: 'review', path: '/review', draft: { stage: 'review' } },
  {
    name: 'review-extra-shots',
    path: '/review',
    draft: { stage: 'review', layoutId: 'grid9', extraShotCount: 4 },
    prepare: async ({ page }) => {
      for (const number of [3, 1, 4]) {
        const name = t('review.pickShot', { number });
        await page.getByRole('checkbox', { name, exact: true }).click();
      }
    },
  },
  {
    name: 'review-discard',
    path: '/review',
    draft: { stage: 'review', layoutId: 'polaroid' },
    prepare: async ({ page }) => {
      await pressButton(page, t('common.close'));
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'review-empty', path: '/review' },
  {
    name: 'import-progress',
    prepare: async ({ page, app }) => {
      const data = await drawQuadrantPhoto().jpeg().toBuffer();
      await app.addFault({
        operation: 'write',
        effect: 'stall',
        target: 'drafts',
      });
      await importPhotos(page, [{ fileName: 'IMG_0001.jpg', data }]);
      await page.getByText(t('import.progress')).waitFor();
    },
  },
  {
    name: 'import-too-few',
    prepare: async ({ page }) => {
      const data = await drawQuadrantPhoto().jpeg().toBuffer();
      const files = [
        { fileName: 'IMG_0001.jpg', data },
        { fileName: 'IMG_0002.jpg', data },
        { fileName: 'IMG_0003.jpg', data: Buffer.from('not a photo') },
      ];
      await importPhotos(page, files);
      await page.getByText(t('import.tooFewTitle', { count: 2 })).waitFor();
    },
  },
];
