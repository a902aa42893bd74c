import type { ViewStyle } from 'react-native';

import type { Rect } from '@/helpers/rect';

/** Positions a view on `rect`, whose unit is `scale` points long. */
export const getRectStyle = (
  { x, y, width, height }: Rect,
  scale = 1,
): ViewStyle => ({
  position: 'absolute',
  left: x * scale,
  top: y * scale,
  width: width * scale,
  height: height * scale,
});
