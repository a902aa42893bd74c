import { useEffect, useState } from 'react';
import { type CameraDevice, VisionCamera } from 'react-native-vision-camera';

interface CameraDevices {
  type: 'loading' | 'failed' | 'loaded';
  front?: CameraDevice;
  back?: CameraDevice;
}

const loadCameraDevices = async (): Promise<CameraDevices> => {
  try {
    const factory = await VisionCamera.createDeviceFactory();
    // The default is the main lens on both platforms, with zoom 1 as its normal field of view.
    return {
      type: 'loaded',
      front: factory.getDefaultCamera('front'),
      back: factory.getDefaultCamera('back'),
    };
  } catch {
    return { type: 'failed' };
  }
};

/** The library's own hooks give the same result for loading, for failure and for no camera. */
export const useCameraDevices = (): CameraDevices => {
  const [devices, setDevices] = useState<CameraDevices>({ type: 'loading' });

  useEffect(() => {
    void loadCameraDevices().then(setDevices);
  }, []);

  return devices;
};
