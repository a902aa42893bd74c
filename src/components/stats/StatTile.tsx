import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';

interface Props {
  label: string;
  count: number;
}

export const StatTile = ({ label, count }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-1 rounded-card bg-surface p-4">
      <AppText
        size={count < 10_000 ? '2xl' : 'xl'}
        weight="extrabold"
        maxFontSizeMultiplier={1}
      >
        {t('stats.count', { count })}
      </AppText>
      <AppText size="sm" color="muted">
        {label}
      </AppText>
    </View>
  );
};
