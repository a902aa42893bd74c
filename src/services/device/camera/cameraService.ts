import {
  type PermissionStatus,
  useCameraPermission,
} from 'react-native-vision-camera';

import type { CameraPermission, CameraService } from '../../camera.service';
import { CameraPreview } from './CameraPreview';

const STATUSES: Record<PermissionStatus, CameraPermission['status']> = {
  authorized: 'granted',
  'not-determined': 'requestable',
  denied: 'denied',
  // Parental controls or device management forbid the camera.
  restricted: 'denied',
};

const usePermission = (): CameraPermission => {
  const { status, requestPermission } = useCameraPermission();
  return {
    status: STATUSES[status],
    requestPermission: async () => {
      await requestPermission();
    },
  };
};

export const cameraService: CameraService = { usePermission, CameraPreview };
