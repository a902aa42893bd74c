import type { Page } from '@playwright/test';

/** Bounds the wait during a long animation. It counts frames, so that a slow machine waits longer. */
const MAX_FRAME_COUNT = 180;

/** Resolves once fonts and images have loaded and the DOM is unchanged for `idleFrameCount` frames. */
export const waitUntilDomIdle = (
  page: Page,
  idleFrameCount = 8,
): Promise<void> =>
  page.evaluate(
    async ([requiredFrameCount, maxFrameCount]) => {
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      for (let frameCount = 0; frameCount < maxFrameCount; frameCount += 1) {
        await new Promise(requestAnimationFrame);
        // react-native-web calls `onLayout` from a timeout, which a busy page runs frames later.
        await new Promise((resolve) => setTimeout(resolve));
        await document.fonts.ready;
        const isImageLoading = [...document.images].some(
          (image) => !image.complete && image.checkVisibility(),
        );
        unchangedFrameCount = isImageLoading ? 0 : unchangedFrameCount + 1;
        if (unchangedFrameCount >= requiredFrameCount) break;
      }
      observer.disconnect();
    },
    [idleFrameCount, MAX_FRAME_COUNT] as const,
  );
