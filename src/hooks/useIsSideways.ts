import { useSafeAreaFrame } from 'react-native-safe-area-context';

export const useIsSideways = (): boolean => {
  const { width, height } = useSafeAreaFrame();
  return width > height;
};
