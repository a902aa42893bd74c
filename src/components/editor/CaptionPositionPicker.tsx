import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Caption, CAPTION_POSITIONS } from '@/models/caption';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { CaptionOption } from './CaptionOption';

interface Props {
  value: Caption['position'];
  onChange: (position: Caption['position']) => void;
}

export const CaptionPositionPicker = ({
  value,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('editor.caption.position')}
      className="w-32 grow-[2] flex-row gap-1.5"
    >
      {CAPTION_POSITIONS.map((position) => {
        const color = position === value ? 'accent' : 'foreground';
        return (
          <CaptionOption
            key={position}
            isSelected={position === value}
            onPress={() => onChange(position)}
          >
            <Icon name={`dock-${position}`} size={18} color={color} />
            <AppText size="xs" color={color}>
              {t(`editor.caption.positions.${position}`)}
            </AppText>
          </CaptionOption>
        );
      })}
    </View>
  );
};
