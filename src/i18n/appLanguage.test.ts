import { pressButton, pressControl } from '@test/controls';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';
import { resetStores } from '@test/zustandMock';
import { screen } from '@testing-library/react-native';

import { i18n } from './i18n';

const pickLanguage = async (languageName) => {
  await pressButton(/^Language/);
  await pressControl('radio', languageName);
};

describe('the language of the app', () => {
  it.each([
    ['ko-KR', '설정'],
    ['pt-PT', 'Ajustes'],
    ['zh-TW', '设置'],
    ['in-ID', 'Pengaturan'],
    ['sv-SE', 'Settings'],
  ])('follows a device set to %s', async (locale, expectedTitle) => {
    const services = createTestServices();
    services.system.getLocales.mockReturnValue([locale]);

    await renderApp(services, '/settings');

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  it('switches as soon as another is picked in Settings', async () => {
    await renderApp(createTestServices(), '/settings');

    await pickLanguage('Deutsch');

    expect(
      screen.getByRole('heading', { name: 'Einstellungen' }),
    ).toBeVisible();
  });

  it('stays as picked after a restart', async () => {
    const services = createTestServices();
    const view = await renderApp(services, '/settings');
    await pickLanguage('日本語');

    view.unmount();
    resetStores();
    await i18n.changeLanguage('en');
    await renderApp(services, '/settings');

    expect(screen.getByRole('heading', { name: '設定' })).toBeVisible();
  });
});
