import '@test/device/mockFileSystem';

import {
  createPreview,
  emitEvent,
  getCamera,
  getStatus,
  renderPreview,
  startPreview,
} from '@test/device/cameraPreviewSupport';
import { flushPromises } from '@test/device/platform';
import { nativeMethods, photoOutput } from '@test/device/visionCameraMock';
import { act, screen } from '@testing-library/react-native';

jest.mock('react-native-vision-camera', () =>
  require('@test/device/visionCameraMock'),
);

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

  it('change no prop of the native view', async () => {
    await startPreview();
    const { props } = getCamera();

    screen.rerender(createPreview({ zoom: 2, exposure: 1 }));

    const changedNames = Object.keys(props).filter(
      (name) => getCamera().props[name] !== props[name],
    );
    expect(changedNames).toEqual([]);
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
