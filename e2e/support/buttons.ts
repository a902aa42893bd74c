import type { Locator, Page } from '@playwright/test';

export const getButton = (container: Page | Locator, name: string): Locator =>
  container.getByRole('button', { name, exact: true });

export const pressButton = (
  container: Page | Locator,
  name: string,
): Promise<void> => getButton(container, name).click();
