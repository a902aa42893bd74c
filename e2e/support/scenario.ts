import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { AppDriver, LaunchOptions } from './AppDriver';
import { installFixedDate } from './installFixedDate';
import { installTimerFreeze } from './installTimerFreeze';
import { waitUntilDomIdle } from './waitUntilDomIdle';

/** One state of one screen. Each file in `e2e/screens` exports a list of them as `scenarios`. */
export interface Scenario extends LaunchOptions {
  /** Unique, in kebab case, and starting with the screen: `library-empty`. */
  name: string;
  /** Brings the launched app to the state, in English, and waits until the state is visible. */
  prepare?: (fixtures: { page: Page; app: AppDriver }) => Promise<unknown>;
  /** Matches the user's own text that the screen truncates on purpose, such as a long note. */
  truncatedText?: RegExp;
}

export const SMALL_PHONE = { width: 320, height: 568 };

/** The time selects the dates on screen and the pose idea. This weekday and month have long names. */
const SCENARIO_DATE = new Date('2026-09-30T22:58:00+01:00');

const SCENARIO_DIRECTORY = path.join(__dirname, '../screens');

export const loadScenarios = (): Scenario[] => {
  const loadModule = createRequire(__filename);
  return readdirSync(SCENARIO_DIRECTORY).flatMap(
    (fileName) => loadModule(path.join(SCENARIO_DIRECTORY, fileName)).scenarios,
  );
};

/** Leaves the page in the scenario's state, with its countdowns and toasts stopped. */
export const openScenario = async (
  scenario: Scenario,
  fixtures: { page: Page; app: AppDriver },
): Promise<void> => {
  await installFixedDate(fixtures.page, SCENARIO_DATE);
  const freezeTimers = await installTimerFreeze(fixtures.page);
  await fixtures.app.launch(scenario);
  await scenario.prepare?.(fixtures);
  await freezeTimers();
  await waitUntilDomIdle(fixtures.page);
};
