import { openCamera, pressButton } from '@test/cameraScreenSupport';
import { adjustSlider, advanceTime } from '@test/renderApp';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { useSettingsStore } from '@/stores/settings.store';

const pressControl = async (role, name) => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
};

test('the picker offers 11 layouts', async () => {
  await openCamera();

  expect(screen.getAllByRole('radio')).toHaveLength(11);
});

test('a picked layout is remembered and shows its cut count', async () => {
  await openCamera();

  await pressControl('radio', '6-cut 2×3');

  expect(useSettingsStore.getState().lastLayoutId).toBe('grid6');
  expect(screen.getByText('6 cuts')).toBeOnTheScreen();
});

test('the mode button switches to manual', async () => {
  await openCamera();

  await pressButton('Auto');

  expect(useSettingsStore.getState().captureMode).toBe('manual');
});

test('the timer sheet changes the lead-in', async () => {
  await openCamera();
  await pressButton(/^Timer/);

  adjustSlider('Lead-in', 'increment');
  await pressButton('Done');
  await advanceTime(500);

  expect(screen.getByText('4 s · 2 s')).toBeOnTheScreen();
});

test('the timer sheet adds extra shots', async () => {
  await openCamera();
  await pressButton(/^Timer/);

  await pressControl('radio', '+4');

  expect(useSettingsStore.getState().extraShotCount).toBe(4);
});

test.each([
  ['Zoom', { zoom: 1.2 }],
  ['Exposure', { exposure: 0.1 }],
])('the %s slider reaches the camera', async (name, expectedProps) => {
  const services = await openCamera();

  adjustSlider(name, 'increment');

  expect(services.camera.getPreviewProps()).toMatchObject(expectedProps);
});

test('a pinch zooms no further than the camera can', async () => {
  const services = await openCamera();

  act(() =>
    fireGestureHandler(getByGestureTestId('viewfinder-pinch'), [
      { scale: 1 },
      { scale: 1 },
      { scale: 20 },
      { scale: 20 },
    ]),
  );

  expect(services.camera.getPreviewProps().zoom).toBe(5);
});

test('a tap focuses at that point and shows the reticle', async () => {
  const services = await openCamera();

  act(() =>
    fireGestureHandler(getByGestureTestId('viewfinder-tap'), [
      { state: State.ACTIVE, x: 120, y: 200 },
    ]),
  );

  expect(services.camera.controller.setFocusPoint).toHaveBeenCalledWith({
    x: 120,
    y: 200,
  });
  expect(screen.getByTestId('focus-reticle')).toBeOnTheScreen();
});

test('the third press of Flash turns the torch on', async () => {
  const services = await openCamera();

  for (let index = 0; index < 3; index++) await pressButton('Flash');

  expect(services.camera.getPreviewProps().isTorchOn).toBe(true);
});

test('Mirror reaches the camera', async () => {
  const services = await openCamera();

  await pressControl('switch', 'Mirror');

  expect(services.camera.getPreviewProps().mirrorFront).toBe(false);
});

test('Switch camera opens the back camera at zoom 1', async () => {
  const services = await openCamera();
  adjustSlider('Zoom', 'increment');

  await pressButton('Switch camera');

  expect(services.camera.getPreviewProps()).toMatchObject({
    facing: 'back',
    zoom: 1,
  });
});

test('controls that the camera lacks are hidden', async () => {
  const capabilities = {
    facing: 'back',
    canSwitchFacing: false,
    maxZoom: 1,
    hasExposure: false,
    hasFlash: false,
    hasTorch: false,
  };

  await openCamera({ camera: { capabilities } });

  expect(
    screen.queryAllByLabelText(/^(Flash|Mirror|Switch camera|Zoom|Exposure)$/),
  ).toEqual([]);
});
