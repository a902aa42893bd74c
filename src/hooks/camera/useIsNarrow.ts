import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;

/** True on the smallest phones, whose top bar has no room for its longest text at the regular size. */
export const useIsNarrow = (): boolean =>
  useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
