import { pressButton } from '@test/controls';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

test('the back swipe starts only at the edge of the screen', async () => {
  await renderApp(createTestServices(), '/settings');

  const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);

  expect(topScreen.props.fullScreenSwipeEnabled).toBe(false);
});

test('opening a sheet dismisses the keyboard', async () => {
  await renderApp(createTestServices(), '/settings');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton(/Language/);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('an open sheet is modal for VoiceOver', async () => {
  await renderApp(createTestServices(), '/settings');

  await pressButton(/Language/);

  const { props } = screen.UNSAFE_getByProps({ role: 'dialog' });
  expect(props.accessibilityViewIsModal).toBe(true);
});
