import type { Page } from '@playwright/test';

/** Bounds the wait on a screen with an endless animation. */
const IDLE_TIMEOUT_MS = 3000;

/** Resolves once fonts and images have loaded and the DOM is unchanged for `idleFrameCount` frames. */
export const waitUntilDomIdle = (
  page: Page,
  idleFrameCount = 8,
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
    [idleFrameCount, IDLE_TIMEOUT_MS] as const,
  );
