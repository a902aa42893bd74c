import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Rect, Size } from '@/helpers/rect';
import { colors } from '@/theme/tokens';

import { CropMask } from '../CropMask';
import { getRectStyle } from '../getRectStyle';

const THIRDS = [1 / 3, 2 / 3];

interface Props {
  size: Size;
  cellRect: Rect;
}

/** Dims everything outside `cellRect`, and draws thirds inside it. */
export const CropGrid = ({ size, cellRect }: Props): ReactElement => {
  const { x, y, width, height } = cellRect;
  const gridPath = THIRDS.map(
    (fraction) =>
      `M${x + width * fraction} ${y}v${height}M${x} ${y + height * fraction}h${width}`,
  ).join('');

  return (
    <View aria-hidden className="absolute inset-0 pointer-events-none">
      <CropMask
        size={size}
        cropRect={cellRect}
        color="background"
        opacity={0.7}
      />
      <Svg {...size}>
        <Path
          d={gridPath}
          fill="none"
          stroke={colors.white}
          strokeOpacity={0.35}
        />
      </Svg>
      <View
        testID="crop-cell"
        className="border-2 border-white"
        style={getRectStyle(cellRect)}
      />
    </View>
  );
};
