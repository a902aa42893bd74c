import { PortalProvider } from '@gorhom/portal';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useLanguageSync } from '@/hooks/useAppLanguage';
import { useLaunch } from '@/hooks/useLaunch';
import { useSheetStore } from '@/stores/sheet.store';
import { colors } from '@/theme/tokens';

import { ToastHost } from './ToastHost';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export const RootLayout = (): ReactElement | null => {
  const isLaunched = useLaunch();
  const isMotionReduced = useReducedMotion();
  const hasOpenSheet = useSheetStore((state) => state.openSheetCount > 0);
  useLanguageSync();

  if (!isLaunched) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <ThemeProvider value={NAVIGATION_THEME}>
        <StatusBar style="light" />
        <PortalProvider>
          {/* Android has no modal flag for screen readers; iOS uses the sheet's own. */}
          <View
            collapsable={false}
            className="flex-1"
            importantForAccessibility={
              hasOpenSheet ? 'no-hide-descendants' : 'auto'
            }
          >
            <Stack
              screenOptions={{
                headerShown: false,
                // iOS 26 would go back on any swipe to the right, such as on a slider or in the Viewer.
                fullScreenGestureEnabled: false,
                animation: isMotionReduced ? 'fade' : 'default',
              }}
            />
          </View>
        </PortalProvider>
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
};
