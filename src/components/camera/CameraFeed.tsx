import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '@/helpers/clamp';
import type { Point, Rect } from '@/helpers/rect';
import { useLighting } from '@/hooks/camera/useLighting';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useServices } from '@/hooks/useServices';
import {
  getCameraController,
  setCameraStatus,
  setZoom,
  useCameraStore,
} from '@/stores/camera.store';
import { useSettingsStore } from '@/stores/settings.store';

import { FocusReticle } from './FocusReticle';
import { getAbsoluteStyle } from './getAbsoluteStyle';

const multiplyZoom = (factor: number): void => {
  const { zoom, capabilities } = useCameraStore.getState();
  setZoom(clamp(zoom * factor, 1, capabilities?.maxZoom ?? 1));
};

interface Props {
  /** Null until the viewfinder is measured. The camera starts meanwhile. */
  previewRect: Rect | null;
}

/** The live image, with pinch to zoom and tap to focus. */
export const CameraFeed = ({ previewRect }: Props): ReactElement => {
  const { CameraPreview } = useServices().camera;
  const isFocused = useIsFocused();
  const isInBackground = useAppStatus() === 'background';
  const facing = useSettingsStore((settings) => settings.cameraFacing);
  const mirrorFront = useSettingsStore((settings) => settings.mirrorFront);
  const zoom = useCameraStore((state) => state.zoom);
  const exposure = useCameraStore((state) => state.exposure);
  const { isTorchOn } = useLighting();
  const [focusPoint, setFocusPoint] = useState<Point | null>(null);

  useEffect(() => () => setCameraStatus({ type: 'starting' }), []);

  const handleTap = ({ x, y }: Point): void => {
    const controller = getCameraController();
    if (!controller?.capabilities.hasFocus) return;
    setFocusPoint({ x, y });
    void controller.setFocusPoint({ x, y });
  };

  const gesture = Gesture.Race(
    Gesture.Pinch()
      .withTestId('viewfinder-pinch')
      .runOnJS(true)
      .onChange(({ scaleChange }) => multiplyZoom(scaleChange)),
    Gesture.Tap().withTestId('viewfinder-tap').runOnJS(true).onStart(handleTap),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="camera-image"
        collapsable={false}
        style={
          previewRect ? getAbsoluteStyle(previewRect) : StyleSheet.absoluteFill
        }
      >
        <CameraPreview
          isActive={isFocused && !isInBackground}
          facing={facing}
          mirrorFront={mirrorFront}
          zoom={zoom}
          exposure={exposure}
          isTorchOn={isTorchOn}
          onStatusChange={setCameraStatus}
        />
        {focusPoint && (
          <FocusReticle
            key={`${focusPoint.x},${focusPoint.y}`}
            point={focusPoint}
          />
        )}
      </View>
    </GestureDetector>
  );
};
