import { act, render, screen } from '@testing-library/react-native';

import { CameraPreview } from '@/services/device/camera/CameraPreview';

import { flushPromises } from './platform';
import { Camera, createDevice, VisionCamera } from './visionCameraMock';

export const onStatusChange = jest.fn();

export const createPreview = (props = {}) => (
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

export const getCamera = () => screen.UNSAFE_getByType(Camera);

export const emitEvent = (name) => act(() => getCamera().props[name]());

export const getStatus = () => onStatusChange.mock.lastCall[0];

export const renderPreview = async (
  props = {},
  positions = ['front', 'back'],
) => {
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: (position) =>
      positions.includes(position) ? createDevice(position) : undefined,
  });
  render(createPreview(props));
  await act(flushPromises);
};

export const startPreview = async (...args) => {
  await renderPreview(...args);
  emitEvent('onStarted');
  return getStatus().controller;
};
