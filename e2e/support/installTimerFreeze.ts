import type { Page } from '@playwright/test';

/** Layout and list virtualisation use shorter timeouts, which must keep running. */
const MIN_FROZEN_DELAY_MS = 400;

/**
 * Call it before the page loads. The returned function stops every long timeout from then on,
 * so that a toast or a countdown stays on screen however late a test looks at it.
 * Playwright's clock does not fit, because it also stops the animation frames that layout needs.
 */
export const installTimerFreeze = async (
  page: Page,
): Promise<() => Promise<void>> => {
  await page.addInitScript((minDelayMs) => {
    let isFrozen = false;
    window.addEventListener('freeze-timers', () => (isFrozen = true));
    const setNativeTimeout = window.setTimeout;
    const setFreezableTimeout = (
      callback: (...callbackArguments: unknown[]) => void,
      delayMs = 0,
      ...callbackArguments: unknown[]
    ) =>
      setNativeTimeout(() => {
        if (!isFrozen || delayMs < minDelayMs) callback(...callbackArguments);
      }, delayMs);
    Object.assign(window, { setTimeout: setFreezableTimeout });
  }, MIN_FROZEN_DELAY_MS);
  return () =>
    page.evaluate(() => void window.dispatchEvent(new Event('freeze-timers')));
};
