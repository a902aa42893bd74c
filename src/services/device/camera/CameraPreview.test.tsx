import '@test/device/mockFileSystem';

import { flushPromises, setPlatform } from '@test/device/platform';
import {
  Camera,
  createDevice,
  nativeMethods,
  photoOutput,
  VisionCamera,
} from '@test/device/visionCameraMock';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { CameraPreview } from './CameraPreview';

jest.mock('react-native-vision-camera', () =>
  require('@test/device/visionCameraMock'),
);

const onStatusChange = jest.fn();

const createPreview = (props = {}) => (
  <CameraPreview
    isActive
    facing="front"
    mirrorFront
    zoom={1}
    exposure={0}
    isTorchOn={false}
    onStatusChange={onStatusChange}
    {...props}
  />
);

const getCamera = () => screen.UNSAFE_getByType(Camera);
const emitEvent = (name) => act(() => getCamera().props[name]());
const getStatus = () => onStatusChange.mock.lastCall[0];

const renderPreview = async (props = {}, positions = ['front', 'back']) => {
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: (position) =>
      positions.includes(position) ? createDevice(position) : undefined,
  });
  render(createPreview(props));
  await act(flushPromises);
};

const startPreview = async (...args) => {
  await renderPreview(...args);
  emitEvent('onStarted');
  return getStatus().controller;
};

const rotateWindow = () => {
  const { width, height, ...metrics } = Dimensions.get('window');
  act(() =>
    Dimensions.set({ window: { ...metrics, width: height, height: width } }),
  );
};

describe('status', () => {
  it('is unavailable without a camera', async () => {
    await renderPreview({}, []);

    expect(onStatusChange.mock.calls.flat()).toEqual([
      { type: 'starting' },
      { type: 'unavailable' },
    ]);
  });

  it('is failed when the cameras cannot be listed', async () => {
    VisionCamera.createDeviceFactory.mockRejectedValueOnce(
      new Error('No provider'),
    );

    await renderPreview();

    expect(getStatus()).toEqual({ type: 'failed' });
  });

  it('is failed after a session error', async () => {
    await renderPreview();

    emitEvent('onError');

    expect(getStatus()).toEqual({ type: 'failed' });
  });

  it('is not reported again for a new zoom or callback', async () => {
    await startPreview();
    const newCallback = jest.fn();

    screen.rerender(createPreview({ zoom: 2, onStatusChange: newCallback }));

    expect(newCallback).not.toHaveBeenCalled();
  });

  it('has the same controller after an interruption', async () => {
    const controller = await startPreview();

    emitEvent('onInterruptionStarted');
    expect(getStatus()).toEqual({ type: 'interrupted' });
    emitEvent('onStarted');

    expect(getStatus().controller).toBe(controller);
  });

  it('returns to starting when the facing changes', async () => {
    await startPreview();

    screen.rerender(createPreview({ facing: 'back' }));

    expect(getStatus()).toEqual({ type: 'starting' });
  });

  it.each([
    ['ios', 'starting'],
    ['android', 'running'],
  ])('after a rotation on %s is %s', async (os, expectedType) => {
    setPlatform(os);
    await startPreview();

    rotateWindow();

    expect(getStatus().type).toBe(expectedType);
  });
});

describe('capabilities', () => {
  it('describe the camera in use', async () => {
    const { capabilities } = await startPreview();

    expect(capabilities).toMatchObject({
      facing: 'front',
      canSwitchFacing: true,
      aspectRatio: 4 / 3,
      maxZoom: 4,
      hasFocus: true,
      hasFlash: false,
    });
  });

  it('name the only camera, whatever was requested', async () => {
    const { capabilities } = await startPreview({ facing: 'front' }, ['back']);

    expect(capabilities).toMatchObject({
      facing: 'back',
      canSwitchFacing: false,
    });
  });

  it.each([
    ['ios', '17.6', true],
    ['ios', '18.0', false],
    ['android', 34, false],
  ])(
    'on %s %s have hasSystemShutterSound %s',
    async (os, version, expected) => {
      setPlatform(os, version);

      const { capabilities } = await startPreview();

      expect(capabilities.hasSystemShutterSound).toBe(expected);
    },
  );
});

describe('mirror', () => {
  it.each([
    ['front', true, 'on'],
    ['front', false, 'off'],
    ['back', true, 'off'],
  ])(
    'for the %s camera with mirrorFront %s is %s',
    async (facing, mirrorFront, expectedMode) => {
      await renderPreview({ facing, mirrorFront });

      expect(getCamera().props.mirrorMode).toBe(expectedMode);
    },
  );

  it.each([
    [32, false, 290],
    [32, true, 10],
    [33, false, 10],
  ])(
    'on API level %i with mirrorFront %s focuses a tap at x 10 on x %i',
    async (apiLevel, mirrorFront, x) => {
      setPlatform('android', apiLevel);
      const controller = await startPreview({ mirrorFront });
      fireEvent(screen.root, 'layout', {
        nativeEvent: { layout: { width: 300 } },
      });

      await controller.setFocusPoint({ x: 10, y: 20 });

      expect(nativeMethods.focusTo).toHaveBeenCalledWith(
        { x, y: 20 },
        { autoResetAfter: null },
      );
    },
  );

  it('off flips the front preview back on Android 12', async () => {
    setPlatform('android', 32);

    await renderPreview({ mirrorFront: false });

    expect(screen.root).toHaveStyle({ transform: [{ scaleX: -1 }] });
  });
});

describe('controls', () => {
  it('wait until the session runs', async () => {
    await renderPreview({ zoom: 2 });

    expect(nativeMethods.setZoom).not.toHaveBeenCalled();
  });

  it("stay inside the camera's ranges", async () => {
    await startPreview({ zoom: 5, exposure: -1 });

    expect(nativeMethods.setZoom).toHaveBeenCalledWith(4);
    expect(nativeMethods.setExposureBias).toHaveBeenCalledWith(-2);
  });

  it('are applied again after a restart', async () => {
    await startPreview({ facing: 'back', isTorchOn: true });

    emitEvent('onStopped');
    emitEvent('onStarted');

    expect(nativeMethods.setTorchMode.mock.calls.flat()).toEqual(['on', 'on']);
  });

  it('leave out a torch and a flash that the camera lacks', async () => {
    const controller = await startPreview({ isTorchOn: true });

    controller.capturePhoto({ flash: 'on' });

    expect(nativeMethods.setTorchMode).not.toHaveBeenCalled();
    expect(photoOutput.capturePhoto.mock.lastCall[0].flashMode).toBe('off');
  });

  it('do not fail the camera when they are rejected', async () => {
    nativeMethods.setZoom.mockRejectedValueOnce(new Error('Cancelled'));

    await startPreview();
    await act(flushPromises);

    expect(getStatus().type).toBe('running');
  });

  it('resolve a focus request that the camera rejects', async () => {
    const controller = await startPreview();
    nativeMethods.focusTo.mockRejectedValueOnce(new Error('Cancelled'));

    await expect(
      controller.setFocusPoint({ x: 0, y: 0 }),
    ).resolves.toBeUndefined();
  });
});
