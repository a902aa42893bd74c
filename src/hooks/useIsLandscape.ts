import { useSafeAreaFrame } from 'react-native-safe-area-context';

export const useIsLandscape = (): boolean => {
  const { width, height } = useSafeAreaFrame();
  return width > height;
};
