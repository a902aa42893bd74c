/** Design tokens. Tailwind's theme and every colour prop read these values. */
export const colors = {
  background: '#0A0A0A',
  surface: '#171717',
  control: '#262626',
  /** Slider tracks, outlines and the selected segment. */
  outline: '#404040',
  /** Inactive diagrams and icons. Too faint for text. */
  subtle: '#737373',
  foreground: '#FAFAFA',
  muted: '#A3A3A3',
  accent: '#4ADE80',
  /** Background of a selected chip. */
  accentSurface: '#1C3324',
  onAccent: '#052E16',
  /** Second series of a chart. */
  secondary: '#C9B8FF',
  danger: '#DC2626',
  dangerText: '#F87171',
  favourite: '#FB7185',
  black: '#000000',
  white: '#FFFFFF',
} as const;

export type ColorToken = keyof typeof colors;

export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
} as const;

export const radii = { tile: 14, card: 16, panel: 24 } as const;
