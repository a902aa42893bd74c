import type { Page } from '@playwright/test';

import { pressButton } from '../support/buttons';
import type { Scenario } from '../support/scenario';
import { STRIPS_DIRECTORY } from '../support/strips';
import { t } from '../support/translate';

const NOTE =
  'First snow, after the noodle place. We missed the last train and found a photo booth instead.';

const openMenu = (page: Page): Promise<void> =>
  pressButton(page, t('viewer.more'));

export const scenarios: Scenario[] = [
  {
    name: 'viewer-strip',
    path: '/viewer/sample-1',
    strips: [{ favourite: true, note: NOTE }, {}],
    truncatedText: /First snow/,
    prepare: ({ page }) => page.getByText(NOTE).waitFor(),
  },
  {
    name: 'viewer-note-editor',
    path: '/viewer/sample-1',
    strips: [{ layoutId: 'grid4', frameId: 'black' }],
    prepare: ({ page }) => pressButton(page, t('note.add')),
  },
  {
    name: 'viewer-note-unsaved',
    path: '/viewer/sample-1',
    strips: [{ layoutId: 'wide2' }, {}],
    truncatedText: /First snow/,
    prepare: async ({ page, app }) => {
      await app.addFault({ operation: 'write', effect: 'failAlways' });
      await pressButton(page, t('note.add'));
      await page.getByRole('textbox').fill(NOTE);
      await pressButton(page, t('common.done'));
      await page.getByText(t('note.unsaved')).waitFor();
    },
  },
  {
    name: 'viewer-more',
    path: '/viewer/sample-1',
    strips: 1,
    prepare: async ({ page }) => {
      await openMenu(page);
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'viewer-story',
    path: '/viewer/sample-1',
    strips: 1,
    prepare: async ({ page }) => {
      await openMenu(page);
      await page.getByRole('button', { name: t('story.title') }).click();
      await page.getByRole('img', { name: t('story.preview') }).waitFor();
    },
  },
  {
    name: 'viewer-story-failed',
    path: '/viewer/sample-1',
    strips: 1,
    prepare: async ({ page, app }) => {
      await app.addFault({ operation: 'write', effect: 'failAlways' });
      await openMenu(page);
      await page.getByRole('button', { name: t('story.title') }).click();
      await page.getByText(t('story.failed')).waitFor();
    },
  },
  {
    name: 'viewer-gallery-denied',
    path: '/viewer/sample-1',
    strips: 1,
    device: { isGalleryAllowed: false },
    prepare: async ({ page }) => {
      await pressButton(page, t('common.save'));
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'viewer-missing-file',
    strips: 1,
    prepare: async ({ page, app }) => {
      await app.callControl('deleteFile', `${STRIPS_DIRECTORY}/sample-1`);
      await app.navigate('/viewer/sample-1');
      await page.getByText(t('viewer.missingTitle')).waitFor();
    },
  },
  {
    name: 'viewer-not-found',
    path: '/viewer/unknown',
    prepare: ({ page }) => page.getByText(t('viewer.notFoundTitle')).waitFor(),
  },
];
