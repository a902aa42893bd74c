import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useLighting } from '@/hooks/camera/useLighting';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useServices } from '@/hooks/useServices';
import { setCameraStatus, useCameraStore } from '@/stores/camera.store';
import { useSettingsStore } from '@/stores/settings.store';

/** Connects the camera service's preview to the stores. */
export const LiveImage = (): ReactElement => {
  const { CameraPreview } = useServices().camera;
  const isFocused = useIsFocused();
  const isInBackground = useAppStatus() === 'background';
  const facing = useSettingsStore((settings) => settings.cameraFacing);
  const mirrorFront = useSettingsStore((settings) => settings.mirrorFront);
  const zoom = useCameraStore((state) => state.zoom);
  const exposure = useCameraStore((state) => state.exposure);
  const { isTorchOn } = useLighting();

  useEffect(() => () => setCameraStatus({ type: 'starting' }), []);

  return (
    <CameraPreview
      isActive={isFocused && !isInBackground}
      facing={facing}
      mirrorFront={mirrorFront}
      zoom={zoom}
      exposure={exposure}
      isTorchOn={isTorchOn}
      onStatusChange={setCameraStatus}
    />
  );
};
