import { Asset } from 'expo-asset';

import { fontFamilies } from '@/theme/tokens';

import { FALLBACK_FONTS } from '../services/createFontService';

/**
 * Extends the interface font with CJK and emoji glyphs, which a phone has and a bare Linux system
 * lacks. The browser fetches a font only when the page shows a character in its range.
 */
export const registerFallbackFonts = (): void => {
  for (const { assetModule, ranges } of FALLBACK_FONTS) {
    const source = `url("${Asset.fromModule(assetModule).uri}")`;
    const unicodeRange = ranges
      .map(([first, last]) => `U+${first.toString(16)}-${last.toString(16)}`)
      .join(',');
    for (const family of Object.values(fontFamilies)) {
      document.fonts.add(
        new FontFace(family, source, { unicodeRange, display: 'swap' }),
      );
    }
  }
};
