import type { CameraService } from '@/services/camera.service';

import { useDeviceStore } from '../../device/device.store';
import { StandInCameraPreview } from './StandInCameraPreview';

const requestPermission = (): Promise<void> => {
  const { cameraPermission } = useDeviceStore.getState();
  if (cameraPermission === 'requestable') {
    useDeviceStore.setState({ cameraPermission: 'granted' });
  }
  return Promise.resolve();
};

const usePermission: CameraService['usePermission'] = () => ({
  status: useDeviceStore((state) => state.cameraPermission),
  requestPermission,
});

export const createCameraService = (): CameraService => ({
  usePermission,
  CameraPreview: StandInCameraPreview,
});
