import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { pressShutter } from '@/actions/session/startSession';
import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';
import { useServices } from '@/hooks/useServices';
import { getProgress, isTimerRunning } from '@/models/camera/session';
import { useCameraStore } from '@/stores/camera.store';
import { useDraftStore } from '@/stores/draft.store';
import { useSessionStore } from '@/stores/session.store';
import { colors } from '@/theme/tokens';

import { ProgressRing } from './ProgressRing';

const DIAMETER = 76;
const DISC = { size: 62, radius: 31 };
const STOP_SQUARE = { size: 28, radius: 7 };
const MORPH_CONFIG = { duration: 180 };
/** The second tap of a double tap lands on the stop square, and must not stop the session. */
const DOUBLE_TAP_MS = 500;

interface Props {
  onStop: () => void;
}

/** A white disc inside the session's progress ring. It becomes a stop square while the timer runs. */
export const ShutterButton = ({ onStop }: Props): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const isCameraRunning = useCameraStore(
    ({ status }) => status.type === 'running',
  );
  const shotCount = useDraftStore(({ draft }) => draft?.shots.length ?? 1);
  const hasSession = useSessionStore(({ session }) => session !== null);
  const isStopButton = useSessionStore(
    ({ session }) => session !== null && isTimerRunning(session),
  );
  const progress = useSessionStore(({ session }) =>
    session ? getProgress(session, shotCount) : 0,
  );
  const lastShutterPressMs = useRef(-Infinity);

  const isComplete = progress === 1;
  const shape = isStopButton ? STOP_SQUARE : DISC;
  const ringProgress = useDerivedValue(() => withTiming(progress), [progress]);
  const shapeStyle = useAnimatedStyle(
    () => ({
      width: withTiming(shape.size, MORPH_CONFIG),
      height: withTiming(shape.size, MORPH_CONFIG),
      borderRadius: withTiming(shape.radius, MORPH_CONFIG),
    }),
    [shape],
  );

  // The event's own time counts, because rendering the session delays the second tap's handler.
  const handlePress = ({ timeStamp }: GestureResponderEvent): void => {
    if (!isStopButton) {
      lastShutterPressMs.current = timeStamp;
      void pressShutter(services);
      return;
    }
    // A touch and a screen reader's activation can have different clocks, so the sign is ignored.
    if (Math.abs(timeStamp - lastShutterPressMs.current) > DOUBLE_TAP_MS) {
      onStop();
    }
  };

  return (
    <PressableScale
      aria-label={isStopButton ? t('camera.stop') : t('camera.shutter')}
      disabled={!isCameraRunning && !isStopButton}
      pressedScale={0.92}
      onPress={handlePress}
      className="items-center justify-center"
      style={{ width: DIAMETER, height: DIAMETER }}
    >
      <ProgressRing
        diameter={DIAMETER}
        strokeWidth={4}
        trackColor={hasSession ? colors.outline : colors.white}
        progress={ringProgress}
      />
      {isComplete ? (
        <Icon name="check" size={36} color="accent" />
      ) : (
        <Animated.View
          style={[{ backgroundColor: colors.white }, shapeStyle]}
        />
      )}
    </PressableScale>
  );
};
