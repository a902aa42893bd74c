import { create } from 'zustand';

import type {
  CameraCapabilities,
  CameraController,
  CameraStatus,
} from '@/services/camera.service';

interface CameraState {
  status: CameraStatus;
  /** The last running camera's. They outlast a restart, so that the controls do not flicker. */
  capabilities: CameraCapabilities | null;
  /** A factor from 1 to the camera's `maxZoom`. */
  zoom: number;
  /** From -1 (darkest) to 1 (brightest). */
  exposure: number;
}

export const useCameraStore = create<CameraState>(() => ({
  status: { type: 'starting' },
  capabilities: null,
  zoom: 1,
  exposure: 0,
}));

export const setCameraStatus = (status: CameraStatus): void =>
  useCameraStore.setState(
    status.type === 'running'
      ? { status, capabilities: status.controller.capabilities }
      : { status },
  );

export const setZoom = (zoom: number): void =>
  useCameraStore.setState({ zoom });

export const setExposure = (exposure: number): void =>
  useCameraStore.setState({ exposure });

/** Returns null unless the camera is running. */
export const getCameraController = (): CameraController | null => {
  const { status } = useCameraStore.getState();
  return status.type === 'running' ? status.controller : null;
};
