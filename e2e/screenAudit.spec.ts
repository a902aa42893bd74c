import { LANGUAGE_CODES } from '@/models/language';

import { findAxeViolations } from './support/findAxeViolations';
import { findTextOverflows, scaleText } from './support/findTextOverflows';
import { loadScenarios, openScenario, SMALL_PHONE } from './support/scenario';
import { expect, test } from './support/test';
import { waitUntilDomIdle } from './support/waitUntilDomIdle';

const LARGE_TEXT_SCALE = 1.3;

test.use({ viewport: SMALL_PHONE });

// The checks of one scenario share a test, because launching the app is most of their cost.
for (const scenario of loadScenarios()) {
  test(`${scenario.name} is accessible and fits a small phone`, async ({
    page,
    app,
  }) => {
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
  });
}
