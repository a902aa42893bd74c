import type { Page } from '@playwright/test';

import { pressButton } from '../support/buttons';
import type { Scenario } from '../support/scenario';
import { t } from '../support/translate';

const waitForShot = (page: Page, number: number): Promise<void> =>
  page.getByLabel(t('session.takenSlot', { number })).waitFor();

export const scenarios: Scenario[] = [
  {
    name: 'camera-ready',
    strips: 1,
    prepare: ({ page }) => page.getByRole('slider').first().waitFor(),
  },
  {
    name: 'camera-timer-sheet',
    settings: { extraShotCount: 2 },
    prepare: async ({ page }) => {
      await pressButton(
        page,
        t('camera.options.summaryLabel', { leadInSec: 3, intervalSec: 2 }),
      );
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'camera-countdown',
    settings: { leadInSec: 0, intervalSec: 10, poseIdeas: true },
    prepare: async ({ page }) => {
      await pressButton(page, t('camera.shutter'));
      await waitForShot(page, 1);
    },
  },
  {
    name: 'camera-manual-13-shots',
    settings: {
      captureMode: 'manual',
      lastLayoutId: 'grid9',
      extraShotCount: 4,
      flash: 'torch',
    },
    prepare: async ({ page }) => {
      for (const number of [1, 2, 3]) {
        await pressButton(page, t('camera.shutter'));
        await waitForShot(page, number);
      }
    },
  },
  {
    name: 'camera-retake',
    draft: { stage: 'review', layoutId: 'grid4' },
    path: '/review',
    prepare: async ({ page }) => {
      await pressButton(page, 'Reshoot cut 3');
      await page.getByRole('slider').first().waitFor();
    },
  },
  {
    name: 'camera-resume',
    draft: { stage: 'shooting' },
    prepare: async ({ page, app }) => {
      await app.restart();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'camera-capture-failed',
    settings: { leadInSec: 0 },
    device: { faults: [{ operation: 'capture', effect: 'failOnce' }] },
    prepare: async ({ page }) => {
      await pressButton(page, t('camera.shutter'));
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'camera-low-storage',
    device: { freeByteCount: 64e6 },
    prepare: async ({ page }) => {
      await pressButton(page, t('camera.shutter'));
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'camera-starting', device: { cameraStatus: 'starting' } },
  { name: 'camera-interrupted', device: { cameraStatus: 'interrupted' } },
  {
    name: 'camera-permission-request',
    device: { cameraPermission: 'requestable' },
  },
  { name: 'camera-permission-denied', device: { cameraPermission: 'denied' } },
  { name: 'camera-unavailable', device: { cameraStatus: 'unavailable' } },
];
