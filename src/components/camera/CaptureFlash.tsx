import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useLighting } from '@/hooks/camera/useLighting';
import { useMaxBrightness } from '@/hooks/camera/useMaxBrightness';
import { useSessionStore } from '@/stores/session.store';
import { colors } from '@/theme/tokens';

// A fade moves nothing, and with sound off it is the only sign of the capture.
const FADE_CONFIG = { duration: 320, reduceMotion: ReduceMotion.Never };

const WHITE_OVERLAY = {
  ...StyleSheet.absoluteFill,
  backgroundColor: colors.white,
  pointerEvents: 'none',
} as const;

const FadingFlash = (): ReactElement => {
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(
    () => ({ opacity: opacity.get() }),
    [opacity],
  );
  useEffect(() => opacity.set(withTiming(0, FADE_CONFIG)), [opacity]);
  return (
    <Animated.View testID="capture-flash" style={[WHITE_OVERLAY, fadeStyle]} />
  );
};

/** Whitens the screen after each capture event, and before it when the screen is the flash. */
export const CaptureFlash = (): ReactElement | null => {
  const { usesScreenFlash } = useLighting();
  const shutterCount = useSessionStore(
    ({ session }) => session?.shutterCount ?? 0,
  );
  const isScreenFlashOn = useSessionStore(
    ({ session }) => usesScreenFlash && session?.phase.type === 'capturing',
  );
  useMaxBrightness(isScreenFlashOn);

  return (
    <>
      {shutterCount > 0 && <FadingFlash key={shutterCount} />}
      {isScreenFlashOn && (
        <Animated.View testID="screen-flash" style={WHITE_OVERLAY} />
      )}
    </>
  );
};
