import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

import type { CameraPreviewProps } from '../../camera.service';
import { CameraSessionView } from './CameraSessionView';
import { useCameraDevices } from './useCameraDevices';

const STATUS_WITHOUT_DEVICE = {
  loading: 'starting',
  failed: 'failed',
  loaded: 'unavailable',
} as const;

export const CameraPreview = ({
  facing,
  mirrorFront,
  ...sessionProps
}: CameraPreviewProps): ReactElement | null => {
  const devices = useCameraDevices();
  const device = devices[facing] ?? devices.front ?? devices.back;

  // On iOS the library reads the interface's orientation only when the device turns. It misses a
  // later rotation, as when a session releases its lock, so each rotation starts a new session.
  const { width, height } = useWindowDimensions();
  const isIosLandscape = Platform.OS === 'ios' && width > height;

  const reportStatus = useEffectEvent(sessionProps.onStatusChange);
  useEffect(() => {
    if (!device) reportStatus({ type: STATUS_WITHOUT_DEVICE[devices.type] });
  }, [device, devices.type]);

  if (!device) return null;

  const isMirrored = mirrorFront && device.position === 'front';
  return (
    <CameraSessionView
      // A reconfigured session does not reliably report that it runs again. A new one does.
      key={`${device.id}:${isMirrored}:${isIosLandscape}`}
      device={device}
      isMirrored={isMirrored}
      canSwitchFacing={Boolean(devices.front && devices.back)}
      {...sessionProps}
    />
  );
};
