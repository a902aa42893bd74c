import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { colors, fontFamilies, radii } from './src/theme/tokens';

const config: Config = {
  content: { relative: true, files: ['./src/**/*.tsx', './app/**/*.tsx'] },
  presets: [nativewindPreset],
  darkMode: 'class',
  // Android selects a bundled font's weight by family name, so `font-bold` names a family.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: fontFamilies,
    fontSize: {
      xs: ['12px', '16px'],
      sm: ['14px', '20px'],
      base: ['15px', '22px'],
      lg: ['20px', '26px'],
      xl: ['25px', '32px'],
      '2xl': ['36px', '44px'],
    },
    extend: {
      colors,
      borderRadius: {
        tile: `${radii.tile}px`,
        card: `${radii.card}px`,
        panel: `${radii.panel}px`,
      },
      maxWidth: { content: '600px' },
    },
  },
};

export default config;
