import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme/tokens';

import { TipFigure } from './TipFigure';

const CREAM = '#F6EEDF';
const YELLOW = '#FFD84D';

const PropUpScene = (): ReactElement => (
  <>
    <Path d="M88 50 320 2V140Z" fill={colors.accent} opacity={0.1} />
    <Rect
      x={24}
      y={120}
      width={92}
      height={20}
      rx={4}
      fill={colors.secondary}
    />
    <Rect x={32} y={102} width={78} height={17} rx={4} fill={YELLOW} />
    <Path
      d="M36 130h56M44 110.5h44"
      stroke={colors.white}
      strokeOpacity={0.6}
      strokeWidth={3}
      strokeLinecap="round"
    />
    <Path
      d="M42 76h-4a8 8 0 0 0 0 17h4"
      stroke={CREAM}
      strokeWidth={5}
      fill="none"
    />
    <Rect x={41} y={68} width={29} height={33} rx={6} fill={CREAM} />
    <G transform="rotate(-10 88 101)">
      <Rect
        x={74}
        y={38}
        width={30}
        height={62}
        rx={7}
        fill={colors.background}
        stroke={colors.foreground}
        strokeWidth={3}
      />
      <Circle cx={89} cy={47} r={3} fill={colors.accent} />
      <Circle cx={89} cy={88} r={5} fill={colors.foreground} />
    </G>
    <TipFigure x={196} y={140} appearance="bob" pose="cheeks" />
    <TipFigure x={256} y={140} scale={1.1} appearance="curls" pose="wave" />
  </>
);

const IntervalScene = (): ReactElement => (
  <>
    <Rect x={20} y={26} width={92} height={88} rx={10} fill="#CFE5F7" />
    <TipFigure x={66} y={114} scale={0.85} appearance="bob" pose="cheeks" />
    <Circle
      cx={160}
      cy={72}
      r={29}
      stroke={colors.outline}
      strokeWidth={6}
      fill="none"
    />
    <G stroke={colors.accent} strokeWidth={6} strokeLinecap="round" fill="none">
      <Path d="M160 43a29 29 0 1 1-27.6 20M153 30h14" />
      <Path
        d="M160 57v15l10 7"
        stroke={colors.foreground}
        strokeWidth={4}
        strokeLinejoin="round"
      />
    </G>
    <Rect x={208} y={26} width={92} height={88} rx={10} fill={CREAM} />
    <TipFigure x={254} y={114} scale={0.85} appearance="bob" pose="cheer" />
  </>
);

const LightScene = (): ReactElement => (
  <>
    <Path d="M96 24 320 6V140H150L96 104Z" fill={YELLOW} opacity={0.16} />
    <Rect x={26} y={24} width={70} height={80} rx={8} fill="#CFE5F7" />
    <Circle cx={61} cy={64} r={21} fill={YELLOW} />
    <Path d="M61 24v80M26 64h70" stroke={CREAM} strokeWidth={4} />
    <Rect
      x={26}
      y={24}
      width={70}
      height={80}
      rx={8}
      stroke={CREAM}
      strokeWidth={5}
      fill="none"
    />
    <Path
      d="m146 116-12 24m12-24 12 24"
      stroke={colors.muted}
      strokeWidth={3}
      strokeLinecap="round"
    />
    <Rect
      x={134}
      y={72}
      width={24}
      height={44}
      rx={6}
      fill={colors.background}
      stroke={colors.foreground}
      strokeWidth={3}
    />
    <Circle cx={146} cy={80} r={2.5} fill={colors.accent} />
    <TipFigure x={240} y={140} scale={1.25} appearance="curls" pose="cheer" />
  </>
);

const SCENES = {
  propUp: PropUpScene,
  interval: IntervalScene,
  light: LightScene,
};

interface Props {
  tipId: keyof typeof SCENES;
}

/** Fills its parent, which must be 16:7. */
export const TipIllustration = ({ tipId }: Props): ReactElement => {
  const Scene = SCENES[tipId];
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 320 140">
      <Scene />
    </Svg>
  );
};
