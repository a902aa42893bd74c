import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore } from '@/stores/toast.store';

import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  success: { icon: 'check-circle', color: 'accent', durationMs: 2500 },
  info: { icon: 'information', color: 'muted', durationMs: 4000 },
  error: { icon: 'alert-circle', color: 'dangerText', durationMs: 6000 },
} as const;

/** Clears the toolbars and the shutter. */
const BOTTOM_OFFSET = 132;

/** Shows the current toast as a pill. Touches pass through it. */
export const ToastHost = (): ReactElement | null => {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, TONES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { icon, color } = TONES[toast.tone];
  return (
    <View
      className="absolute inset-x-4 items-center pointer-events-none"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <Animated.View
        key={toast.message}
        entering={FadeInDown.duration(180)}
        style={{ maxWidth: '100%' }}
      >
        <View
          role="status"
          className="max-w-md flex-row items-center gap-2.5 rounded-panel border border-outline bg-control py-3 pl-4 pr-5"
        >
          <Icon name={icon} size={20} color={color} />
          <AppText size="sm" className="shrink">
            {toast.message}
          </AppText>
        </View>
      </Animated.View>
    </View>
  );
};
