import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '@/helpers/clamp';
import type { Point, Rect } from '@/helpers/rect';
import {
  getCameraController,
  setZoom,
  useCameraStore,
} from '@/stores/camera.store';

import { getRectStyle } from '../getRectStyle';
import { FocusReticle } from './FocusReticle';
import { LiveImage } from './LiveImage';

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
  const [focusPoint, setFocusPoint] = useState<Point | null>(null);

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
          previewRect ? getRectStyle(previewRect) : StyleSheet.absoluteFill
        }
      >
        <LiveImage />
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
