import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_TABLET_WIDTH = 700;

/** True in landscape and on tablets, where the picture goes beside its controls. */
export const useIsWide = (): boolean => {
  const { width, height } = useSafeAreaFrame();
  return width > height || width >= MIN_TABLET_WIDTH;
};
