import notoColorEmoji from '@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf';
import notoSansJp from '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf';
import notoSansKr from '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf';
import notoSansSc from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';

import type { FontService } from '@/services/font.service';

interface FallbackFont {
  family: string;
  assetModule: number;
  /** The inclusive code point ranges that need this font. */
  ranges: [first: number, last: number][];
}

/** They stand in for a phone's system fonts, in order of preference. Each is 6 to 25 MB. */
export const FALLBACK_FONTS: FallbackFont[] = [
  {
    family: 'Noto Sans KR',
    assetModule: notoSansKr,
    ranges: [
      [0x1100, 0x11ff],
      [0x3130, 0x318f],
      [0xac00, 0xd7af],
    ],
  },
  {
    family: 'Noto Sans JP',
    assetModule: notoSansJp,
    ranges: [[0x3040, 0x30ff]],
  },
  {
    family: 'Noto Sans SC',
    assetModule: notoSansSc,
    ranges: [
      [0x3000, 0x303f],
      [0x3400, 0x9fff],
      [0xff00, 0xffef],
    ],
  },
  {
    family: 'Noto Color Emoji',
    assetModule: notoColorEmoji,
    ranges: [
      [0x2300, 0x23ff],
      [0x2600, 0x27bf],
      [0x2b00, 0x2bff],
      [0x200d, 0x200d],
      [0xfe0f, 0xfe0f],
      [0x1f000, 0x1faff],
    ],
  },
];

const isFontNeeded = ({ ranges }: FallbackFont, text: string): boolean =>
  [...text].some((character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    return ranges.some(
      ([first, last]) => codePoint >= first && codePoint <= last,
    );
  });

/** It uses no DOM API, so Jest shares it with its own `readFont`. */
export const createFontService = (
  readFont: FontService['readFont'],
): FontService => ({
  readFont,
  getFallbackFonts: (text) =>
    Object.fromEntries(
      FALLBACK_FONTS.filter((font) => isFontNeeded(font, text)).map(
        ({ family, assetModule }) => [family, assetModule],
      ),
    ),
});
