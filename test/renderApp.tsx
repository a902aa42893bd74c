import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/hooks/useServices';

/** Advances the fake clock, and lets React and pending promises follow it. */
export const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Launches the whole app at `initialUrl`. It switches Jest to fake timers. */
export const renderApp = async (services, initialUrl = '/') => {
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  const view = renderRouter('./app', { initialUrl, wrapper });
  await advanceTime(100);
  // The library starts to load only after the first screen has rendered.
  await advanceTime(100);
  return view;
};

/** Reports `size` to every view with an `onLayout` handler, since Jest computes no layout. */
export const reportLayout = async (size = { width: 390, height: 500 }) => {
  const views = screen.UNSAFE_root.findAll(
    (node) => node.type === 'View' && node.props.onLayout,
  );
  for (const view of views) {
    fireEvent(view, 'layout', {
      persist: () => {},
      nativeEvent: { layout: { x: 0, y: 0, ...size } },
    });
  }
  await advanceTime(0);
};

/** Moves a slider one step, as a screen reader's swipe does. */
export const adjustSlider = (name, actionName) =>
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
