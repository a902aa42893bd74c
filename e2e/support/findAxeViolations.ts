import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Describes each element with a serious or critical violation. */
export const findAxeViolations = async (page: Page): Promise<string[]> => {
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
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
