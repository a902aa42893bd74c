import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const OPEN_SHEET_SELECTOR = '[aria-modal=true]';

/** Describes each element with a serious or critical violation. */
export const findAxeViolations = async (page: Page): Promise<string[]> => {
  // An open sheet covers the screen, whose contrast axe would measure against the sheet's colours.
  const hasOpenSheet = (await page.locator(OPEN_SHEET_SELECTOR).count()) > 0;
  const { violations } = await new AxeBuilder({ page })
    .include(hasOpenSheet ? OPEN_SHEET_SELECTOR : '#root')
    // The page has no frames, and this mode does not open a second page for each run.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) =>
        `${id}: ${failureSummary} in ${html.replaceAll(/ (class|style)="[^"]*"/g, '')}`.replaceAll(
          /\s+/g,
          ' ',
        ),
      ),
    );
};
