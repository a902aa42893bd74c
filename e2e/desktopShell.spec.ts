import { getButton } from './support/buttons';
import { expect, test } from './support/test';
import { t } from './support/translate';

test.use({ viewport: { width: 1440, height: 900 } });

test('the panel of a desktop window controls the phone beside it', async ({
  page,
}) => {
  await page.goto('/');

  await page
    .getByRole('group', { name: 'Camera access' })
    .getByRole('button', { name: 'Denied' })
    .click();

  await expect(
    page.frameLocator('iframe').getByText(t('camera.blocked.denied.title')),
  ).toBeVisible();
});

test('panel=off gives the app the whole desktop window', async ({ page }) => {
  await page.goto('/?panel=off');

  await expect(getButton(page, 'Shutter')).toBeVisible();
});
