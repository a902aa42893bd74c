import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime } from './renderApp';

/** Covers a sheet's animation, and the frames that rendering yields between cuts. */
const UI_UPDATE_DURATION_MS = 500;

export const waitForUiUpdate = () => advanceTime(UI_UPDATE_DURATION_MS);

/** Flushes pending promises, but leaves the fake clock where it is. */
export const pressControl = async (role, name, container = screen) => {
  fireEvent.press(container.getByRole(role, { name }), {
    timeStamp: performance.now(),
  });
  await advanceTime(0);
};

export const pressButton = (name, container) =>
  pressControl('button', name, container);

export const pressButtonAndWait = async (name, container) => {
  await pressButton(name, container);
  await waitForUiUpdate();
};

export const navigateTo = async (href) => {
  act(() => router.push(href));
  await advanceTime(100);
};
