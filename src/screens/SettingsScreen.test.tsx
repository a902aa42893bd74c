import { pressControl } from '@test/controls';
import { createTestServices } from '@test/createTestServices';
import { adjustSlider, advanceTime, renderApp } from '@test/renderApp';
import { resetStores } from '@test/zustandMock';
import { screen } from '@testing-library/react-native';

import { useSettingsStore } from '@/stores/settings.store';

describe('SettingsScreen', () => {
  it.each([
    ['switch', 'Sounds', { sound: false }],
    ['switch', 'Vibration', { vibration: false }],
    ['switch', '2× export', { exportScale: 2 }],
    ['radio', 'High', { quality: 'high' }],
    ['radio', 'PNG', { format: 'png' }],
  ])(
    'changes the setting of the %s "%s"',
    async (role, name, expectedSettings) => {
      await renderApp(createTestServices(), '/settings');

      await pressControl(role, name);

      expect(useSettingsStore.getState()).toMatchObject(expectedSettings);
    },
  );

  it('lets a screen reader adjust the lead-in', async () => {
    await renderApp(createTestServices(), '/settings');

    adjustSlider('Lead-in', 'increment');
    await advanceTime(0);

    expect(
      screen.getByRole('adjustable', { name: 'Lead-in' }),
    ).toHaveAccessibilityValue({ text: '4 s' });
  });

  it('keeps a setting after a restart', async () => {
    const services = createTestServices();
    const view = await renderApp(services, '/settings');
    await pressControl('switch', 'Sounds');

    view.unmount();
    resetStores();
    await renderApp(services, '/settings');

    expect(screen.getByRole('switch', { name: 'Sounds' })).not.toBeChecked();
  });

  it('shows the version of the app', async () => {
    await renderApp(createTestServices(), '/settings');

    expect(screen.getByText('Version 1.0.0')).toBeVisible();
  });
});
