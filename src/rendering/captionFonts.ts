import DancingScript from '@expo-google-fonts/dancing-script/700Bold/DancingScript_700Bold.ttf';
import MaShanZheng from '@expo-google-fonts/ma-shan-zheng/400Regular/MaShanZheng_400Regular.ttf';
import NanumPenScript from '@expo-google-fonts/nanum-pen-script/400Regular/NanumPenScript_400Regular.ttf';
import PlayfairDisplay from '@expo-google-fonts/playfair-display/600SemiBold/PlayfairDisplay_600SemiBold.ttf';
import PlusJakartaSans from '@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf';
import Yomogi from '@expo-google-fonts/yomogi/400Regular/Yomogi_400Regular.ttf';
import { Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { Mutex } from 'async-mutex';

import { runWithDisposal } from '@/helpers/disposal';
import { i18n } from '@/i18n/i18n';
import { type Caption, getCaptionText } from '@/models/caption';
import { detectCjkLanguages } from '@/models/cjkLanguage';
import type { Services } from '@/services/services';

import { createSkiaData } from './createSkiaData';

/** Asset modules by family name, in order of preference. */
type FontModules = Record<string, number>;

export interface CaptionFonts {
  /** The font choice that `families` was loaded for. */
  font: Caption['font'];
  provider: SkTypefaceFontProvider;
  families: string[];
  /** Selects the regional forms of Han characters in the system's fallback fonts. */
  locale: string;
}

export const WATERMARK_FAMILY = 'PlusJakartaSans';

const HANDWRITING_FONT = 2;

const LATIN_FONTS = {
  0: { PlusJakartaSans },
  1: { PlayfairDisplay },
  2: { DancingScript },
};

/** These take 3–6 MB each, so one loads only when a caption has its script. */
const CJK_HANDWRITING_FONTS = {
  ko: { NanumPenScript },
  ja: { Yomogi },
  zh: { MaShanZheng },
};

// One provider serves the whole process, so that each font is read and parsed once.
let sharedProvider: SkTypefaceFontProvider | undefined;
const registeredFamilies = new Set<string>();
const registrationMutex = new Mutex();

const registerFonts = async (
  { fonts }: Pick<Services, 'fonts'>,
  fontModules: FontModules,
): Promise<SkTypefaceFontProvider> => {
  const provider = (sharedProvider ??= Skia.TypefaceFontProvider.Make());
  for (const [family, assetModule] of Object.entries(fontModules)) {
    if (registeredFamilies.has(family)) continue;
    const bytes = await fonts.readFont(assetModule);
    runWithDisposal((track) => {
      const data = track(createSkiaData(bytes));
      const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
      if (!typeface) throw new Error(`Could not parse the font ${family}`);
      provider.registerFont(track(typeface), family);
    });
    registeredFamilies.add(family);
  }
  return provider;
};

/** Loads the fonts that `caption` and the watermark need. The result needs no disposal. */
export const loadCaptionFonts = async (
  services: Pick<Services, 'fonts'>,
  caption: Caption,
): Promise<CaptionFonts> => {
  const { font } = caption;
  const text = getCaptionText(caption);
  const languages = detectCjkLanguages(text, i18n.language);
  const fontModules: FontModules = { ...LATIN_FONTS[font] };
  if (font === HANDWRITING_FONT) {
    for (const language of languages) {
      Object.assign(fontModules, CJK_HANDWRITING_FONTS[language]);
    }
  }
  Object.assign(fontModules, services.fonts.getFallbackFonts(text), {
    [WATERMARK_FAMILY]: PlusJakartaSans,
  });

  return {
    font,
    provider: await registrationMutex.runExclusive(() =>
      registerFonts(services, fontModules),
    ),
    families: Object.keys(fontModules),
    locale: languages[0] ?? i18n.language,
  };
};
