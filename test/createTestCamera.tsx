import { useEffect, useSyncExternalStore } from 'react';

import { CUT_COLORS, drawJpeg } from './images';

const PHOTO_SIZE = { width: 120, height: 160 };

const DEFAULT_CAPABILITIES = {
  canSwitchFacing: true,
  aspectRatio: 4 / 3,
  maxZoom: 5,
  hasExposure: true,
  hasFocus: true,
  hasFlash: true,
  hasTorch: true,
  hasSystemShutterSound: false,
};

const DEFAULT_STATE = {
  permission: 'granted',
  statusType: 'running',
  /** From the request to the capture event. */
  shutterLatencyMs: 0,
  /** From the capture event to the written file. */
  writeLatencyMs: 0,
  capabilities: {},
};

const waitForLatency = (durationMs) =>
  durationMs > 0
    ? new Promise((resolve) => setTimeout(resolve, durationMs))
    : undefined;

/**
 * A camera that takes one flat colour for each capture. `setState` changes the fields of
 * `DEFAULT_STATE`, and `getPreviewProps` returns what the app last asked of the preview.
 */
export const createTestCamera = (files) => {
  const listeners = new Set();
  const requestTimesMs = [];
  let state = DEFAULT_STATE;
  let previewProps = null;

  const setState = (patch) => {
    state = { ...state, ...patch };
    for (const listener of listeners) listener();
  };
  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const useCameraState = () => useSyncExternalStore(subscribe, () => state);

  const controller = {
    capturePhoto: jest.fn(async ({ outputPath, onShutter }) => {
      const color = CUT_COLORS[requestTimesMs.length % CUT_COLORS.length];
      requestTimesMs.push(performance.now());
      await waitForLatency(state.shutterLatencyMs);
      onShutter();
      await waitForLatency(state.writeLatencyMs);
      const bytes = drawJpeg(PHOTO_SIZE, color);
      await files.writeBytes(outputPath, bytes);
      return { ...PHOTO_SIZE, bytes: bytes.length };
    }),
    setFocusPoint: jest.fn(async () => {}),
    resetFocus: jest.fn(async () => {}),
  };

  const createRunningStatus = (facing = 'front') => ({
    type: 'running',
    controller: {
      ...controller,
      capabilities: { ...DEFAULT_CAPABILITIES, facing, ...state.capabilities },
    },
  });

  const onPreviewMount = jest.fn();
  const CameraPreview = (props) => {
    const { isActive, facing, onStatusChange } = props;
    const { statusType } = useCameraState();
    const type = isActive ? statusType : 'starting';

    useEffect(() => {
      onPreviewMount();
    }, []);
    useEffect(() => {
      previewProps = props;
    });
    useEffect(() => {
      onStatusChange(
        type === 'running' ? createRunningStatus(facing) : { type },
      );
    }, [type, facing, onStatusChange]);
    return null;
  };

  const requestPermission = jest.fn(async () =>
    setState({ permission: 'granted' }),
  );
  const usePermission = () => ({
    status: useCameraState().permission,
    requestPermission,
  });

  return {
    CameraPreview,
    usePermission,
    controller,
    onPreviewMount,
    requestTimesMs,
    setState,
    createRunningStatus,
    getPreviewProps: () => previewProps,
  };
};
