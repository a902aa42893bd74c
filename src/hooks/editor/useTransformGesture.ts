import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { Point } from '@/helpers/rect';

/** Below this distance, in points, a touch stays a tap. */
const MIN_DRAG_DISTANCE = 6;

/** The movement since the previous event. */
interface TransformChange {
  /** In points. */
  x: number;
  y: number;
  scaleFactor: number;
  /** Clockwise, in radians. */
  rotation: number;
}

const NO_CHANGE: TransformChange = { x: 0, y: 0, scaleFactor: 1, rotation: 0 };

/** Each callback must be a worklet. */
interface Options {
  /** The pan's test ID, for `getByGestureTestId`. */
  testId: string;
  /** `origin` is where the first finger went down, relative to the view. */
  onStart?: (origin: Point) => void;
  onChange: (change: TransformChange) => void;
  onEnd: () => void;
}

/** Joins pan, pinch and rotation into one gesture on the UI thread, with one start and one end. */
export const useTransformGesture = ({
  testId,
  onStart,
  onChange,
  onEnd,
}: Options): ComposedGesture => {
  const origin = useSharedValue<Point>({ x: 0, y: 0 });
  const activeCount = useSharedValue(0);

  const handleStart = (): void => {
    'worklet';
    activeCount.set(activeCount.get() + 1);
    if (activeCount.get() === 1) onStart?.(origin.get());
  };
  const handleEnd = (): void => {
    'worklet';
    activeCount.set(activeCount.get() - 1);
    if (activeCount.get() === 0) onEnd();
  };

  return Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId(testId)
      .minDistance(MIN_DRAG_DISTANCE)
      .averageTouches(true)
      .onBegin(({ x, y }) => origin.set({ x, y }))
      .onStart(handleStart)
      .onChange(({ changeX, changeY }) =>
        onChange({ ...NO_CHANGE, x: changeX, y: changeY }),
      )
      .onEnd(handleEnd),
    Gesture.Pinch()
      .onStart(handleStart)
      .onChange(({ scaleChange }) =>
        onChange({ ...NO_CHANGE, scaleFactor: scaleChange }),
      )
      .onEnd(handleEnd),
    Gesture.Rotation()
      .onStart(handleStart)
      .onChange(({ rotationChange }) =>
        onChange({ ...NO_CHANGE, rotation: rotationChange }),
      )
      .onEnd(handleEnd),
  );
};
