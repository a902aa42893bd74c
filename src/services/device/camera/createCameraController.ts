import type {
  CameraController as NativeController,
  CameraPhotoOutput,
  CameraRef,
} from 'react-native-vision-camera';

import type { Point } from '@/helpers/rect';
import { runBestEffort } from '@/helpers/runBestEffort';

import type { CameraController } from '../../camera.service';
import { isOsBelow } from '../isOsBelow';
import { computeAspectRatio, computeMaxZoom } from './cameraRanges';
import { capturePhoto } from './capturePhoto';

interface Options {
  camera: CameraRef;
  nativeController: NativeController;
  photoOutput: CameraPhotoOutput;
  canSwitchFacing: boolean;
  /** Converts a point that the user sees to the native view's coordinates. */
  getNativePoint: (point: Point) => Point;
}

/** Call it once the session runs: the resolution and the zoom range are unknown before. */
export const createCameraController = ({
  camera,
  nativeController: { device, maxZoom },
  photoOutput,
  canSwitchFacing,
  getNativePoint,
}: Options): CameraController => ({
  capabilities: {
    facing: device.position === 'front' ? 'front' : 'back',
    canSwitchFacing,
    aspectRatio: computeAspectRatio(photoOutput.currentResolution),
    maxZoom: computeMaxZoom(maxZoom),
    hasExposure: device.supportsExposureBias,
    // Many front cameras have a fixed focus, but a tap still meters their exposure.
    hasFocus: device.supportsFocusMetering || device.supportsExposureMetering,
    hasFlash: device.hasFlash,
    hasTorch: device.hasTorch,
    hasSystemShutterSound: isOsBelow('ios', 18),
  },
  capturePhoto: (request) =>
    capturePhoto(photoOutput, {
      ...request,
      flash: device.hasFlash ? request.flash : 'off',
    }),
  // Both reject when a later request replaces them, or when the camera stops.
  setFocusPoint: async (point) => {
    await runBestEffort(() =>
      // By default the point would expire after 5 s, in the middle of a session.
      camera.focusTo(getNativePoint(point), { autoResetAfter: null }),
    );
  },
  resetFocus: async () => {
    await runBestEffort(() => camera.resetFocus());
  },
});
