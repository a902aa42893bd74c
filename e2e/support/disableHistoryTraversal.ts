import type { Page } from '@playwright/test';

/**
 * A phone has no browser history. expo-router mirrors each Back with `history.go`, and takes a
 * `popstate` that arrives more than 100 ms later for the browser's Back button, which reopens an
 * earlier screen. Without the traversal, the router still updates the address.
 */
export const disableHistoryTraversal = async (page: Page): Promise<void> => {
  await page.addInitScript(() => {
    window.history.go = () => {};
  });
};
