import type { ReactElement } from 'react';
import Svg, { G, Rect } from 'react-native-svg';

import { PRESET_FRAMES } from '@/models/frame';
import { colors } from '@/theme/tokens';

/** In drawing order, so that the middle strip is in front. */
const STRIPS = [
  { frameId: 'sky', transform: 'translate(24 16) rotate(-12 32 94)' },
  { frameId: 'cream', transform: 'translate(152 16) rotate(12 32 94)' },
  { frameId: 'blush', transform: 'translate(88 2)' },
] as const;

const CELL_YS = [4, 45, 86, 127];

/** Three fanned strips without photos. */
export const BlankStripsIllustration = (): ReactElement => (
  <Svg aria-hidden width={240} height={212}>
    {STRIPS.map(({ frameId, transform }) => (
      <G key={frameId} transform={transform}>
        <Rect
          x={-3}
          y={-2}
          width={70}
          height={192}
          rx={6}
          fill={colors.background}
        />
        <Rect
          width={64}
          height={188}
          rx={3}
          fill={PRESET_FRAMES[frameId].colors[0]}
        />
        {CELL_YS.map((y) => (
          <Rect
            key={y}
            x={4}
            y={y}
            width={56}
            height={38}
            rx={2}
            fill={colors.outline}
          />
        ))}
        <Rect
          x={20}
          y={175}
          width={24}
          height={3}
          rx={1.5}
          fill={colors.subtle}
        />
      </G>
    ))}
  </Svg>
);
