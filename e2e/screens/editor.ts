import type { Page } from '@playwright/test';

import type { DraftSample } from '../../dev/samples/sampleTypes';
import { pressButton } from '../support/buttons';
import { getCut, openEditAgain } from '../support/editor';
import type { Scenario } from '../support/scenario';
import { t } from '../support/translate';

const STRIP_DRAFT: DraftSample = {
  stage: 'editing',
  frameId: 'lavender',
  caption: { mode: 'text', text: 'best day ever', font: 2 },
};

const GRID_DRAFT: DraftSample = {
  ...STRIP_DRAFT,
  layoutId: 'grid4',
  frameId: 'blush',
  stickers: [
    {
      setId: 'hearts',
      glyphId: 'redHeart',
      x: 0.12,
      y: 0.38,
      scale: 1.6,
      rotation: -12,
    },
    {
      setId: 'hearts',
      glyphId: 'twoHearts',
      x: 0.56,
      y: 0.1,
      scale: 2,
      rotation: 12,
    },
  ],
};

const pressRadio = (page: Page, name: string): Promise<void> =>
  page.getByRole('radio', { name, exact: true }).click();

const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name }).click();

export const scenarios: Scenario[] = [
  { name: 'editor-frame', path: '/editor', draft: STRIP_DRAFT },
  {
    name: 'editor-custom-frame',
    path: '/editor',
    draft: STRIP_DRAFT,
    prepare: ({ page }) => pressRadio(page, t('frames.custom')),
  },
  {
    name: 'editor-filter',
    path: '/editor',
    draft: { ...STRIP_DRAFT, frameId: 'film', filterId: 'sepia' },
    prepare: async ({ page }) => {
      await openTab(page, t('editor.tabs.filter'));
      await page.getByRole('radiogroup').locator('img').first().waitFor();
    },
  },
  {
    name: 'editor-stickers',
    path: '/editor',
    draft: GRID_DRAFT,
    prepare: async ({ page }) => {
      await openTab(page, t('editor.tabs.stickers'));
      await page
        .getByRole('radio', { name: t('stickers.glyphs.twoHearts') })
        .click();
    },
  },
  {
    name: 'editor-sticker-buttons',
    path: '/editor',
    draft: GRID_DRAFT,
    prepare: async ({ page }) => {
      await openTab(page, t('editor.tabs.stickers'));
      await pressButton(page, t('editor.stickers.adjust'));
    },
  },
  {
    name: 'editor-caption',
    path: '/editor',
    draft: STRIP_DRAFT,
    prepare: ({ page }) => openTab(page, t('editor.tabs.caption')),
  },
  {
    name: 'editor-spacing',
    path: '/editor',
    draft: { ...STRIP_DRAFT, frameId: 'black' },
    prepare: ({ page }) => openTab(page, t('editor.tabs.layout')),
  },
  {
    name: 'editor-layouts',
    path: '/editor',
    draft: { ...STRIP_DRAFT, layoutId: 'polaroid', frameId: 'white' },
    prepare: async ({ page }) => {
      await openTab(page, t('editor.tabs.layout'));
      await pressRadio(page, t('editor.layout.sections.cuts'));
    },
  },
  {
    name: 'editor-export',
    path: '/editor',
    draft: { ...STRIP_DRAFT, layoutId: 'wide2', watermark: true },
    prepare: async ({ page }) => {
      await openTab(page, t('editor.tabs.layout'));
      await pressRadio(page, t('editor.layout.sections.export'));
    },
  },
  {
    name: 'editor-cut',
    path: '/editor',
    draft: { ...STRIP_DRAFT, filterId: 'warm' },
    prepare: ({ page }) => getCut(page, 2).click(),
  },
  {
    name: 'editor-saving',
    path: '/editor',
    draft: STRIP_DRAFT,
    prepare: async ({ page, app }) => {
      await app.addFault({ operation: 'write', effect: 'stall' });
      await pressButton(page, t('common.save'));
      await page.getByText(t('editor.save.saving')).waitFor();
    },
  },
  {
    name: 'editor-storage-full',
    path: '/editor',
    draft: STRIP_DRAFT,
    prepare: async ({ page, app }) => {
      await app.setDevice({ freeByteCount: 0 });
      await app.addFault({ operation: 'write', effect: 'failAlways' });
      await pressButton(page, t('common.save'));
      await page.getByText(t('editor.failures.storageFull.title')).waitFor();
    },
  },
  {
    name: 'editor-save-choice',
    path: '/viewer/sample-1',
    strips: 1,
    prepare: async ({ page }) => {
      await openEditAgain(page);
      await pressButton(page, t('common.save'));
      await page.getByText(t('editor.save.choiceTitle')).waitFor();
    },
  },
  {
    name: 'editor-unreadable-cut',
    draft: STRIP_DRAFT,
    prepare: async ({ page, app }) => {
      await app.addFault({
        operation: 'read',
        effect: 'failAlways',
        target: 'shot-0',
      });
      await app.navigate('/editor');
      await page.getByText(t('editor.failures.unreadableCut.title')).waitFor();
    },
  },
  { name: 'editor-empty', path: '/editor' },
];
