import DancingScript from '@expo-google-fonts/dancing-script/700Bold/DancingScript_700Bold.ttf';
import PlayfairDisplay from '@expo-google-fonts/playfair-display/600SemiBold/PlayfairDisplay_600SemiBold.ttf';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Caption, CAPTION_FONTS } from '@/models/caption';
import { fontFamilies } from '@/theme/tokens';

import { AppText } from '../AppText';
import { CaptionOption } from './CaptionOption';

const SAMPLE_FONTS = { PlayfairDisplay, DancingScript };
const SAMPLE_FAMILIES = [
  fontFamilies.bold,
  'PlayfairDisplay',
  'DancingScript',
] as const;

interface Props {
  value: Caption['font'];
  onChange: (font: Caption['font']) => void;
}

export const CaptionFontPicker = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const [areFontsLoaded] = useFonts(SAMPLE_FONTS);

  return (
    <View
      role="radiogroup"
      aria-label={t('editor.caption.font')}
      className="w-36 grow-[3] flex-row gap-1.5"
    >
      {CAPTION_FONTS.map((font) => (
        <CaptionOption
          key={font}
          label={t(`editor.caption.fonts.${font}`)}
          isSelected={font === value}
          onPress={() => onChange(font)}
        >
          <AppText
            size="lg"
            color={font === value ? 'accent' : 'foreground'}
            maxFontSizeMultiplier={1.2}

            style={{ fontFamily: SAMPLE_FAMILIES[areFontsLoaded ? font : 0] }}
          >
            {t('editor.caption.fontSample')}
          </AppText>
        </CaptionOption>
      ))}
    </View>
  );
};
