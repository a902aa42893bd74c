import { openCamera } from '@test/cameraScreenSupport';
import { pressButton, pressControl } from '@test/controls';
import { adjustSlider, advanceTime, reportLayout } from '@test/renderApp';
import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import english from '@/i18n/locales/en.json';
import { useSettingsStore } from '@/stores/settings.store';

test('the picker offers 11 layouts', async () => {
  await openCamera();

  expect(screen.getAllByRole('radio')).toHaveLength(11);
});

test('a picked layout is stored in the settings', async () => {
  await openCamera();

  await pressControl('radio', '6-cut 2×3');

  expect(useSettingsStore.getState().lastLayoutId).toBe('grid6');
});

test('a picked layout shows its cut count', async () => {
  await openCamera();

  await pressControl('radio', '6-cut 2×3');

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

test('a lead-in step does not render the rest of the timer sheet again', async () => {
  await openCamera();
  await pressButton(/^Timer/);
  const { props } = screen.getByRole('button', { name: 'Done' });

  adjustSlider('Lead-in', 'increment');
  await advanceTime(0);

  expect(screen.getByRole('button', { name: 'Done' }).props).toBe(props);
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

test('a zoom step renders neither the gestures nor the other slider again', async () => {
  await openCamera();
  const getRenderedProps = () => [
    screen.getByTestId('camera-image').props,
    screen.getByRole('adjustable', { name: 'Exposure' }).props,
  ];
  const [imageProps, exposureProps] = getRenderedProps();

  adjustSlider('Zoom', 'increment');

  expect(getRenderedProps()[0]).toBe(imageProps);
  expect(getRenderedProps()[1]).toBe(exposureProps);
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

describe('during a session', () => {
  test('the counter and the slots follow the cuts', async () => {
    await openCamera();
    await pressButton('Shutter');
    await reportLayout();

    await advanceTime(3000);

    expect(
      screen.getByRole('heading', { name: 'Cut 2 of 4' }),
    ).toHaveTextContent('2/4');
    expect(screen.getByLabelText('Cut 1, taken')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cut 2, not taken yet')).toBeOnTheScreen();
  });

  test('the countdown is announced to screen readers', async () => {
    await openCamera();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

    await pressButton('Shutter');
    await advanceTime(1000);
    await advanceTime(1000);

    expect(announce.mock.calls.flat()).toEqual(['3', '2', '1']);
  });

  test('manual mode announces the next cut to screen readers', async () => {
    await openCamera({ settings: { captureMode: 'manual' } });
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

    await pressButton('Shutter');

    expect(announce).toHaveBeenLastCalledWith('Cut 2 of 4');
  });

  test('a countdown tick renders neither the viewfinder nor the controls again', async () => {
    const services = await openCamera();
    await pressButton('Shutter');
    const getRenderedProps = () => [
      services.camera.getPreviewProps(),
      screen.getByRole('button', { name: 'Cancel' }).props,
    ];
    const [previewProps, cancelProps] = getRenderedProps();

    await advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveTextContent('2');
    expect(getRenderedProps()[0]).toBe(previewProps);
    expect(getRenderedProps()[1]).toBe(cancelProps);
  });

  test('a cut does not render the slots of the other cuts again', async () => {
    await openCamera();
    await pressButton('Shutter');
    await reportLayout();
    await advanceTime(3000);
    const { props } = screen.getByLabelText('Cut 1, taken');

    await advanceTime(2000);

    expect(screen.getByLabelText('Cut 2, taken')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cut 1, taken').props).toBe(props);
  });

  test('pose ideas show a new prompt for each cut', async () => {
    await openCamera({ settings: { poseIdeas: true } });
    const getPose = () =>
      Object.values(english.poses).find((pose) => screen.queryByText(pose));
    await pressButton('Shutter');
    const firstPose = getPose();

    await advanceTime(3000);

    expect([firstPose, getPose()]).toEqual([
      expect.any(String),
      expect.any(String),
    ]);
    expect(getPose()).not.toBe(firstPose);
  });
});
