/** react-native-vision-camera. A test sends session events through the props of `Camera`. */
import { useImperativeHandle, useMemo } from 'react';

export const createDevice = (position: 'front' | 'back') => ({
  id: position,
  position,
  hasFlash: position === 'back',
  hasTorch: position === 'back',
  supportsFocusMetering: position === 'back',
  supportsExposureMetering: true,
  supportsExposureBias: true,
  minExposureBias: -2,
  maxExposureBias: 2,
});

export const nativeMethods = {
  setZoom: jest.fn(async () => {}),
  setExposureBias: jest.fn(async () => {}),
  setTorchMode: jest.fn(async () => {}),
  focusTo: jest.fn(async () => {}),
  resetFocus: jest.fn(async () => {}),
};

export const photoOutput = {
  currentResolution: { width: 4032, height: 3024 },
  capturePhoto: jest.fn(() => new Promise(() => {})),
};

export const Camera = ({ ref, device }) => {
  const handle = useMemo(
    () => ({
      ...nativeMethods,
      controller: { ...nativeMethods, device, minZoom: 1, maxZoom: 4 },
    }),
    [device],
  );
  useImperativeHandle(ref, () => handle);
  return null;
};

export const VisionCamera = { createDeviceFactory: jest.fn() };
export const CommonResolutions = { UHD_4_3: { width: 3024, height: 4032 } };
export const usePhotoOutput = () => photoOutput;
export const useCameraPermission = jest.fn();
