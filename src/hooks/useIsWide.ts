import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_TABLET_WIDTH = 700;

/** True in landscape and on tablets, where content has room for more columns. */
export const useIsWide = (): boolean => {
  const { width, height } = useSafeAreaFrame();
  return width > height || width >= MIN_TABLET_WIDTH;
};
