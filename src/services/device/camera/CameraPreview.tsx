import { type ReactElement, useEffect, useEffectEvent } from 'react';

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

  const reportStatus = useEffectEvent(sessionProps.onStatusChange);
  useEffect(() => {
    if (!device) reportStatus({ type: STATUS_WITHOUT_DEVICE[devices.type] });
  }, [device, devices.type]);

  if (!device) return null;

  const isMirrored = mirrorFront && device.position === 'front';
  return (
    <CameraSessionView
      // A reconfigured session does not reliably report that it runs again. A new one does.
      key={`${device.id}:${isMirrored}`}
      device={device}
      isMirrored={isMirrored}
      canSwitchFacing={Boolean(devices.front && devices.back)}
      {...sessionProps}
    />
  );
};
