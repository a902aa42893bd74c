import type { Page } from '@playwright/test';

/**
 * Call it before the page loads. It makes `date` the current time, and changes no timer.
 * Playwright's clock does not fit, because it also replaces animation frames with timeouts.
 */
export const installFixedDate = async (
  page: Page,
  date: Date,
): Promise<void> => {
  await page.addInitScript((nowMs) => {
    window.Date = new Proxy(Date, {
      construct: (NativeDate, dateArguments) =>
        Reflect.construct(
          NativeDate,
          dateArguments.length > 0 ? dateArguments : [nowMs],
        ),
    });
    Date.now = () => nowMs;
  }, date.getTime());
};
