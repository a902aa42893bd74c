import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useAndroidBack } from './useAndroidBack';

/**
 * While `isEnabled`, Android's back button calls `onBack` and the iOS back swipe is off, so that the
 * screen's own back or close control decides. Navigation by the router is unaffected.
 */
export const useBackGuard = (isEnabled: boolean, onBack: () => void): void => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useAndroidBack(isEnabled && isFocused, onBack);
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isEnabled });
  }, [navigation, isEnabled]);
};
