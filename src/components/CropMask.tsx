import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Rect, Size } from '@/helpers/rect';
import { colors, type ColorToken } from '@/theme/tokens';

interface Props {
  /** The size of the parent. */
  size: Size;
  cropRect: Rect;
  color: ColorToken;
  opacity: number;
}

/** Covers everything in its parent that is outside `cropRect`. */
export const CropMask = ({
  size,
  cropRect: { x, y, width, height },
  color,
  opacity,
}: Props): ReactElement => (
  <View aria-hidden className="absolute inset-0 pointer-events-none">
    <Svg width={size.width} height={size.height}>
      <Path
        d={`M0 0H${size.width}V${size.height}H0ZM${x} ${y}h${width}v${height}h${-width}Z`}
        fill={colors[color]}
        fillOpacity={opacity}
        fillRule="evenodd"
      />
    </Svg>
  </View>
);
