import type {
  CameraCapabilities,
  CameraController,
} from '@/services/camera.service';
import type { FileService } from '@/services/file.service';

import { type Jpeg, writeJpeg } from '../../browser/drawJpeg';
import { useDeviceStore } from '../../device/device.store';
import { recordEvent } from '../../device/deviceEvents';
import { applyFault } from '../../device/faults';

export const createCameraController = (
  files: FileService,
  capabilities: CameraCapabilities,
  takePhoto: (maxEdgePx: number) => Promise<Jpeg>,
): CameraController => ({
  capabilities,
  capturePhoto: async ({ outputPath, maxEdgePx, onShutter }) => {
    recordEvent('captureRequest', outputPath);
    await applyFault('capture', [outputPath]);
    const pendingPhoto = takePhoto(maxEdgePx);
    useDeviceStore.setState(({ poseIndex }) => ({ poseIndex: poseIndex + 1 }));
    recordEvent('shutter', outputPath);
    onShutter();
    return writeJpeg(files, outputPath, await pendingPhoto);
  },
  setFocusPoint: ({ x, y }) => {
    recordEvent('focus', `${Math.round(x)},${Math.round(y)}`);
    return Promise.resolve();
  },
  resetFocus: () => {
    recordEvent('focus', 'continuous');
    return Promise.resolve();
  },
});
