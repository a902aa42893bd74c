import '@test/device/mockFileSystem';

import {
  createPreview,
  emitEvent,
  getCamera,
  getStatus,
  onStatusChange,
  renderPreview,
  startPreview,
} from '@test/device/cameraPreviewSupport';
import { setPlatform } from '@test/device/platform';
import { nativeMethods, VisionCamera } from '@test/device/visionCameraMock';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

jest.mock('react-native-vision-camera', () =>
  require('@test/device/visionCameraMock'),
);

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
