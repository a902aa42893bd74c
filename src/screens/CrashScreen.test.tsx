import { pressButtonAndWait } from '@test/controls';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

/** Launches the app with a service that throws while the root layout renders. */
const renderCrashedApp = async () => {
  const services = createTestServices();
  const getLocales = jest
    .spyOn(services.system, 'getLocales')
    .mockImplementation(() => {
      throw new Error('Simulated render failure');
    });
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp(services, '/settings');
  return { getLocales };
};

describe('CrashScreen', () => {
  it('replaces a screen that throws while it renders', async () => {
    await renderCrashedApp();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to the app on Retry once the error is gone', async () => {
    const { getLocales } = await renderCrashedApp();
    getLocales.mockImplementation(() => ['en-GB']);

    await pressButtonAndWait('Retry');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
