import {
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useReducer,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Camera,
  type CameraController as NativeController,
  type CameraDevice,
  type CameraRef,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type {
  CameraController,
  CameraPreviewProps,
} from '../../camera.service';
import { isOsBelow } from '../isOsBelow';
import { createCameraController } from './createCameraController';
import {
  getStatusType,
  INITIAL_SESSION_STATE,
  reduceSessionState,
} from './sessionState';
import { useCameraControls } from './useCameraControls';

interface Props extends Omit<CameraPreviewProps, 'facing' | 'mirrorFront'> {
  device: CameraDevice;
  isMirrored: boolean;
  canSwitchFacing: boolean;
}

interface Controllers {
  nativeController: NativeController;
  controller: CameraController;
}

/** One camera session. `device` and `isMirrored` must not change while it is mounted. */
export const CameraSessionView = ({
  device,
  isMirrored,
  canSwitchFacing,
  isActive,
  onStatusChange,
  ...controls
}: Props): ReactElement => {
  const cameraRef = useRef<CameraRef>(null);
  const widthRef = useRef(0);
  const [state, dispatch] = useReducer(
    reduceSessionState,
    INITIAL_SESSION_STATE,
  );
  const [controllers, setControllers] = useState<Controllers>();
  const photoOutput = usePhotoOutput({
    // 4:3 is the whole sensor and the preview's shape. The next smaller size can be below 2400 px.
    targetResolution: CommonResolutions.UHD_4_3,
    containerFormat: 'jpeg',
    quality: 0.95,
  });

  // Before Android 13 (API level 33), CameraX mirrors the front preview whatever the mirror mode.
  const isPreviewFlipped =
    isOsBelow('android', 33) && device.position === 'front' && !isMirrored;

  // Every prop of `Camera` is stable, so that a zoom or exposure step does not render it. Each of
  // its renders sets the orientation of the native outputs again.
  const outputs = useMemo(() => [photoOutput], [photoOutput]);
  const stateListeners = useMemo(
    () => ({
      onStopped: () => dispatch('stopped'),
      onInterruptionStarted: () => dispatch('interruptionStarted'),
      onInterruptionEnded: () => dispatch('interruptionEnded'),
      onError: () => dispatch('error'),
    }),
    [],
  );
  const handleStarted = useCallback((): void => {
    const camera = cameraRef.current;
    const nativeController = camera?.controller;
    if (camera && nativeController && !controllers) {
      const controller = createCameraController({
        camera,
        nativeController,
        photoOutput,
        canSwitchFacing,
        getNativePoint: ({ x, y }) => ({
          x: isPreviewFlipped ? widthRef.current - x : x,
          y,
        }),
      });
      setControllers({ nativeController, controller });
    }
    dispatch('started');
  }, [controllers, photoOutput, canSwitchFacing, isPreviewFlipped]);

  const statusType = getStatusType(state, isActive);
  const reportStatus = useEffectEvent(onStatusChange);
  useEffect(() => {
    if (statusType !== 'running') {
      reportStatus({ type: statusType });
    } else if (controllers) {
      reportStatus({ type: 'running', controller: controllers.controller });
    }
  }, [statusType, controllers]);

  useCameraControls(
    statusType === 'running' ? controllers?.nativeController : undefined,
    controls,
  );

  return (
    <View
      pointerEvents="none"
      style={[
        StyleSheet.absoluteFill,
        isPreviewFlipped && { transform: [{ scaleX: -1 }] },
      ]}
      onLayout={({ nativeEvent }) => {
        widthRef.current = nativeEvent.layout.width;
      }}
    >
      <Camera
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        device={device}
        outputs={outputs}
        isActive={isActive}
        mirrorMode={isMirrored ? 'on' : 'off'}
        // The default follows the accelerometer, even while the interface is locked.
        orientationSource="interface"
        resizeMode="cover"
        // Android's default, a SurfaceView, ignores transforms and rounded corners.
        implementationMode="compatible"
        onStarted={handleStarted}
        {...stateListeners}
      />
    </View>
  );
};
