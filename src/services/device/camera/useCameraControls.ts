import { useEffect } from 'react';
import type { CameraController } from 'react-native-vision-camera';

import { clamp } from '@/helpers/clamp';
import { runBestEffort } from '@/helpers/runBestEffort';

import type { CameraPreviewProps } from '../../camera.service';
import { computeExposureBias } from './cameraRanges';

/**
 * Applies the controls while `controller` is defined, and again each time it returns, because a
 * stopped camera forgets them. The library's props for them would send harmless rejections, such
 * as a zoom request cancelled by the next one, to the same callback as fatal errors.
 */
export const useCameraControls = (
  controller: CameraController | undefined,
  {
    zoom,
    exposure,
    isTorchOn,
  }: Pick<CameraPreviewProps, 'zoom' | 'exposure' | 'isTorchOn'>,
): void => {
  useEffect(() => {
    if (!controller) return;
    void runBestEffort(() =>
      controller.setZoom(clamp(zoom, controller.minZoom, controller.maxZoom)),
    );
  }, [controller, zoom]);

  useEffect(() => {
    if (!controller?.device.supportsExposureBias) return;
    void runBestEffort(() =>
      controller.setExposureBias(
        computeExposureBias(exposure, controller.device),
      ),
    );
  }, [controller, exposure]);

  useEffect(() => {
    if (!controller?.device.hasTorch) return;
    void runBestEffort(() => controller.setTorchMode(isTorchOn ? 'on' : 'off'));
  }, [controller, isTorchOn]);
};
