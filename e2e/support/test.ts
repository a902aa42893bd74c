import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { disableHistoryTraversal } from './disableHistoryTraversal';

/** Notices from the browser and from dependencies. */
const IGNORED_MESSAGES = [
  /GL Driver Message|software WebGL/,
  /props\.pointerEvents is deprecated/,
  /Reduced motion setting is enabled/,
  // React logs the error that the crash scenario causes.
  /Simulated render failure/,
];

export const test = baseTest.extend<{ app: AppDriver }>({
  /** Fails the test on a console error or warning, an uncaught error, or a request to another origin. */
  page: async ({ page, baseURL }, provideFixture) => {
    const problems: string[] = [];
    page.on('console', (message) => {
      const text = message.text();
      const isProblem =
        ['error', 'warning'].includes(message.type()) &&
        !IGNORED_MESSAGES.some((pattern) => pattern.test(text));
      if (isProblem) problems.push(`console.${message.type()}: ${text}`);
    });
    page.on('pageerror', (error) => problems.push(`Uncaught ${error.stack}`));
    page.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== new URL(baseURL!).origin) {
        problems.push(`Request to another origin: ${url}`);
      }
    });
    // Leaves Metro's sockets unconnected, so that an edit does not reload the page during a test.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    await disableHistoryTraversal(page);

    await provideFixture(page);

    expect(problems).toEqual([]);
  },

  app: ({ page }, provideFixture) => provideFixture(new AppDriver(page)),
});

export { expect };
