import type { ViewStyle } from 'react-native';

import type { Rect } from '@/helpers/rect';

export const getAbsoluteStyle = ({ x, y, width, height }: Rect): ViewStyle => ({
  position: 'absolute',
  left: x,
  top: y,
  width,
  height,
});
