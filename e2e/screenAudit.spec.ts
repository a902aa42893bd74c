import { LANGUAGE_CODES } from '@/models/language';

import { findAxeViolations } from './support/findAxeViolations';
import { findTextOverflows, scaleText } from './support/findTextOverflows';
import { loadScenarios, openScenario, SMALL_PHONE } from './support/scenario';
import { expect, test } from './support/test';
import { waitUntilDomIdle } from './support/waitUntilDomIdle';

const LARGE_TEXT_SCALE = 1.3;

/** `npm test` audits these, to keep CI short. `npm run audit:screens` audits every scenario. */
const MAIN_SCENARIO_NAMES = [
  'camera-ready',
  'camera-countdown',
  'camera-timer-sheet',
  'review-extra-shots',
  'editor-caption',
  'editor-export',
  'library-selection',
  'viewer-strip',
  'gif-maker',
  'print-two-strips',
  'settings',
  'stats',
  'tips',
  'about',
  'backup-overview',
];

test.use({ viewport: SMALL_PHONE });

// The checks of one scenario share a test, because launching the app is most of their cost.
for (const scenario of loadScenarios()) {
  const tag = MAIN_SCENARIO_NAMES.includes(scenario.name)
    ? []
    : ['@full-audit'];
  test(
    `${scenario.name} is accessible and fits a small phone`,
    { tag },
    async ({ page, app }) => {
      const findOverflows = async () => {
        await waitUntilDomIdle(page, 3);
        const overflows = await findTextOverflows(page);
        return overflows.filter((text) => !scenario.truncatedText?.test(text));
      };
      await openScenario(scenario, { page, app });

      expect.soft(await findAxeViolations(page), 'axe violations').toEqual([]);

      for (const language of LANGUAGE_CODES) {
        await app.callControl('setLanguage', language);
        expect.soft(await findOverflows(), `text in ${language}`).toEqual([]);
      }

      await app.callControl('setLanguage', 'en');
      await waitUntilDomIdle(page, 3);
      await scaleText(page, LARGE_TEXT_SCALE);
      expect.soft(await findOverflows(), 'text at 130%').toEqual([]);
    },
  );
}
