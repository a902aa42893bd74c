import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsLandscape } from '@/hooks/useIsLandscape';
import {
  LANGUAGE_CODES,
  LANGUAGE_NAMES,
  type LanguageCode,
} from '@/models/language';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';
import { Sheet } from '../Sheet';

interface Props {
  isOpen: boolean;
  language: LanguageCode;
  onSelect: (language: LanguageCode) => void;
  onClose: () => void;
}

export const LanguageSheet = ({
  isOpen,
  language,
  onSelect,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const widthClass = useIsLandscape() ? 'w-1/2' : 'w-full';
  return (
    <Sheet isOpen={isOpen} title={t('settings.language')} onClose={onClose}>
      <View
        role="radiogroup"
        aria-label={t('settings.language')}
        className="flex-row flex-wrap"
      >
        {LANGUAGE_CODES.map((code) => {
          const isSelected = code === language;
          return (
            <PressableScale
              key={code}
              role="radio"
              aria-checked={isSelected}
              accessibilityLanguage={code}
              pressedScale={0.99}
              onPress={() => onSelect(code)}
              className={`min-h-11 flex-row items-center justify-between rounded-tile px-4 ${widthClass} ${isSelected ? 'bg-accentSurface' : 'bg-transparent'}`}
            >
              <AppText color={isSelected ? 'accent' : 'foreground'}>
                {LANGUAGE_NAMES[code]}
              </AppText>
              {isSelected && <Icon name="check" size={20} color="accent" />}
            </PressableScale>
          );
        })}
      </View>
    </Sheet>
  );
};
