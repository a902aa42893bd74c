import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { Frame } from '@/models/frame';

const PERFORATION_XS = [8, 80];
const PERFORATION_YS = [10, 32, 54, 76];

interface Props {
  frame: Frame;
  size: number;
}

export const FrameSwatch = ({ frame, size }: Props): ReactElement => {
  const [firstColor, secondColor] = frame.colors;
  const borderRadius = size / 4;
  return (
    <View
      aria-hidden
      className="overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor: firstColor,
      }}
    >
      {frame.style === 'gradient' && (
        <LinearGradient colors={frame.colors} style={StyleSheet.absoluteFill} />
      )}
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {frame.style === 'duotone' && (
          <Path d="M0 64 100 38V100H0Z" fill={secondColor} />
        )}
        {frame.style === 'sprocket' &&
          PERFORATION_XS.flatMap((x) =>
            PERFORATION_YS.map((y) => (
              <Rect
                key={`${x},${y}`}
                x={x}
                y={y}
                width={12}
                height={14}
                rx={3}
                fill={secondColor}
              />
            )),
          )}
      </Svg>
      <View
        className="absolute inset-0 border border-white/20"
        style={{ borderRadius }}
      />
    </View>
  );
};
