import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/theme/tokens';

const APPEARANCES = {
  bob: {
    skin: '#F3C5A5',
    shirt: '#FF8FB8',
    hair: '#6B4234',
    backHairPath: 'M-25-48C-30-88 30-88 25-48Q26-36 14-37H-14Q-26-36-25-48Z',
    fringePath: 'M-20-58C-20-82 20-82 20-58Q6-61 2-69-6-59-20-58Z',
  },
  curls: {
    skin: '#B9794F',
    shirt: '#62B8FF',
    hair: '#4A3138',
    backHairPath:
      'M-19-50A10 10 0 0 1-23-68 11 11 0 0 1-9-80 12 12 0 0 1 9-80 11 11 0 0 1 23-68 10 10 0 0 1 19-50Z',
    fringePath: 'M-19-62C-14-82 14-82 19-62Q0-74-19-62Z',
  },
} as const;

/** Each path is the arms from the shoulders; `hands` are their end points. */
const POSES = {
  cheer: {
    armsPath: 'M-17-24-34-38-38-60M17-24 34-38 38-60',
    hands: [
      [-38, -63],
      [38, -63],
    ],
  },
  wave: {
    armsPath: 'M-17-24-29-6M17-24 34-30 40-50',
    hands: [
      [-30, -5],
      [41, -53],
    ],
  },
  cheeks: {
    armsPath: 'M-17-24-27-14-19-38M17-24 27-14 19-38',
    hands: [
      [-18, -42],
      [18, -42],
    ],
  },
} as const;

interface Props {
  /** The centre of the figure's bottom edge. */
  x: number;
  y: number;
  scale?: number;
  appearance: keyof typeof APPEARANCES;
  pose: keyof typeof POSES;
}

/** A smiling person from the waist up, about 90 units high. */
export const TipFigure = ({
  x,
  y,
  scale = 1,
  appearance,
  pose,
}: Props): ReactElement => {
  const { skin, shirt, hair, backHairPath, fringePath } =
    APPEARANCES[appearance];
  const { armsPath, hands } = POSES[pose];
  return (
    <G
      transform={`translate(${x} ${y}) scale(${scale})`}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={backHairPath} fill={hair} />
      <Path d="M-22 0V-16Q-22-33 0-33T22-16V0Z" fill={shirt} />
      <Path d="M0-42V-32" stroke={skin} strokeWidth={11} />
      <Circle cy={-56} r={19} fill={skin} />
      <Path d={fringePath} fill={hair} />
      <Path
        d="M-10-54q3-4 6 0M4-54q3-4 6 0"
        stroke={colors.background}
        strokeWidth={2}
        fill="none"
      />
      <Path d="M-5-48h10a5 5 0 0 1-10 0Z" fill={colors.white} />
      <Path d={armsPath} stroke={shirt} strokeWidth={10} fill="none" />
      {hands.map(([handX, handY]) => (
        <Circle key={handX} cx={handX} cy={handY} r={6} fill={skin} />
      ))}
    </G>
  );
};
