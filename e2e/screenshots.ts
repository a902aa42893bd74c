import type { LanguageCode } from '@/models/language';

import { loadScenarios, openScenario, SMALL_PHONE } from './support/scenario';
import { test } from './support/test';
import { waitUntilDomIdle } from './support/waitUntilDomIdle';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';

const VARIANTS: Record<
  string,
  { width: number; height: number; language?: LanguageCode }
> = {
  '390x844': { width: 390, height: 844 },
  '844x390': { width: 844, height: 390 },
  '820x1180': { width: 820, height: 1180 },
  '320x568': SMALL_PHONE,
  '320x568-de': { ...SMALL_PHONE, language: 'de' },
  '320x568-ko': { ...SMALL_PHONE, language: 'ko' },
};

/** `SIZES=390x844,320x568-de` limits the variants. */
const selectedVariants = Object.entries(VARIANTS).filter(
  ([name]) => process.env.SIZES?.split(',').includes(name) ?? true,
);

for (const scenario of loadScenarios()) {
  test(scenario.name, async ({ page, app }) => {
    await openScenario(scenario, { page, app });
    for (const [variantName, { language, ...size }] of selectedVariants) {
      await page.setViewportSize(size);
      if (language) await app.callControl('setLanguage', language);
      await waitUntilDomIdle(page);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${scenario.name}.${variantName}.png`,
      });
    }
  });
}
