import '@test/device/mockFileSystem';

import { useCameraPermission } from '@test/device/visionCameraMock';
import { renderHook } from '@testing-library/react-native';

import { cameraService } from './cameraService';

jest.mock('react-native-vision-camera', () =>
  require('@test/device/visionCameraMock'),
);

it.each([
  ['authorized', 'granted'],
  ['not-determined', 'requestable'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reports permission %s as %s', (status, expectedStatus) => {
  useCameraPermission.mockReturnValue({ status });

  expect(renderHook(cameraService.usePermission).result.current.status).toBe(
    expectedStatus,
  );
});
