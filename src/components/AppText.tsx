import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

const SIZE_CLASSES = {
  xs: 'text-xs',
  sm: 'text-sm',
  base: 'text-base',
  lg: 'text-lg',
  xl: 'text-xl',
  '2xl': 'text-2xl',
} as const;

const WEIGHT_CLASSES = {
  medium: 'font-medium',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
} as const;

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  dangerText: 'text-dangerText',
  white: 'text-white',
} as const;

export type TextColor = keyof typeof COLOR_CLASSES;

interface Props extends TextProps {
  size?: keyof typeof SIZE_CLASSES;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: TextColor;
}

export const AppText = ({
  size = 'base',
  weight = 'medium',
  color = 'foreground',
  className = '',
  ...textProps
}: Props): ReactElement => (
  <Text
    maxFontSizeMultiplier={1.5}
    lineBreakStrategyIOS="hangul-word"
    className={`${SIZE_CLASSES[size]} ${WEIGHT_CLASSES[weight]} ${COLOR_CLASSES[color]} ${className}`}
    {...textProps}
  />
);
