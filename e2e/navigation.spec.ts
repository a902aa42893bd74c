import { getButton, pressButton } from './support/buttons';
import { expect, test } from './support/test';
import { t } from './support/translate';

/** Every route, with a missing or wrong id where it takes one. */
const DEEP_LINKS = [
  '/review',
  '/editor',
  '/library',
  '/viewer',
  '/viewer/no-such-strip',
  '/viewer/..%2F..%2Fdrafts',
  '/gif',
  '/gif/no-such-strip',
  '/print',
  '/print?ids=no-such-strip',
  '/settings',
  '/tips',
  '/storage',
  '/backup',
  '/about',
  '/no-such-route',
];

for (const deepLink of DEEP_LINKS) {
  test(`a deep link to ${deepLink} shows a screen whose Back leads to the Camera`, async ({
    page,
    app,
  }) => {
    await app.launch({ deepLink });
    await expect(page.getByRole('heading').first()).toBeVisible();

    await pressButton(page, t('common.back'));

    await expect(getButton(page, 'Shutter')).toBeEnabled();
  });
}
