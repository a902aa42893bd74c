import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useAppStatus } from '../useAppStatus';
import { useServices } from '../useServices';

/** Holds full brightness while `isEnabled` and the screen is in front. iOS would not restore it by itself. */
export const useMaxBrightness = (isEnabled: boolean): void => {
  const { display } = useServices();
  const isFocused = useIsFocused();
  const isActive = useAppStatus() === 'active';
  const shouldMaximize = isEnabled && isFocused && isActive;

  useEffect(
    () => (shouldMaximize ? display.maximizeBrightness() : undefined),
    [display, shouldMaximize],
  );
};
