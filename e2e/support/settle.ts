import type { Page } from '@playwright/test';

/** Layout and list virtualisation use shorter timeouts, which must keep running. */
const MIN_FROZEN_DELAY_MS = 400;

/** Bounds the wait on a screen with an endless animation. */
const SETTLE_TIMEOUT_MS = 3000;

/**
 * Call it before the page loads. The returned function stops every long timeout from then on.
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

/** Resolves once fonts and images have loaded and the DOM is unchanged for `quietFrameCount` frames. */
export const waitUntilSettled = (
  page: Page,
  quietFrameCount = 8,
): Promise<void> =>
  page.evaluate(
    async ([requiredFrameCount, timeoutMs]) => {
      let frameCount = 0;
      const observer = new MutationObserver(() => (frameCount = 0));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      const deadline = performance.now() + timeoutMs;
      while (frameCount < requiredFrameCount && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
        await document.fonts.ready;
        const isImageLoading = [...document.images].some(
          (image) => !image.complete && image.checkVisibility(),
        );
        frameCount = isImageLoading ? 0 : frameCount + 1;
      }
      observer.disconnect();
    },
    [quietFrameCount, SETTLE_TIMEOUT_MS] as const,
  );
