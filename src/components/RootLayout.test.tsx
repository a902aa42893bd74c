import { createTestServices } from '@test/createTestServices';
import { advanceTime, renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

const openLanguageSheet = async () => {
  fireEvent.press(screen.getByRole('button', { name: /Language/ }));
  await advanceTime(0);
};

test('the back swipe starts only at the edge of the screen', async () => {
  await renderApp(createTestServices(), '/settings');

  const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);

  expect(topScreen.props.fullScreenSwipeEnabled).toBe(false);
});

test('opening a sheet dismisses the keyboard', async () => {
  await renderApp(createTestServices(), '/settings');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openLanguageSheet();

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('an open sheet is modal for VoiceOver', async () => {
  await renderApp(createTestServices(), '/settings');

  await openLanguageSheet();

  const { props } = screen.UNSAFE_getByProps({ role: 'dialog' });
  expect(props.accessibilityViewIsModal).toBe(true);
});
