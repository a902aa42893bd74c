import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RankedCount } from '@/models/rankCounts';

import { AppText } from '../AppText';
import { Card } from '../Card';

interface Props<Id> {
  title: string;
  ranking: RankedCount<Id>[];
  getLabel: (id: Id) => string;
  renderPicture: (id: Id) => ReactElement;
}

export const RankingCard = <Id extends string>({
  title,
  ranking,
  getLabel,
  renderPicture,
}: Props<Id>): ReactElement => {
  const { t } = useTranslation();
  const maxCount = Math.max(...ranking.map(({ count }) => count));
  return (
    <Card title={title}>
      {ranking.map(({ id, count }) => (
        <View
          key={id}
          accessible
          className="min-h-[52px] flex-row items-center gap-3"
        >
          <View className="w-8 items-center">{renderPicture(id)}</View>
          <View className="flex-1 gap-1.5 pb-2.5 pt-1.5">
            <View className="flex-row justify-between gap-3">
              <AppText className="shrink">{getLabel(id)}</AppText>
              <AppText color="muted">{t('stats.count', { count })}</AppText>
            </View>
            <View className="h-1 rounded-full bg-outline">
              <View
                className="h-1 min-w-1 rounded-full bg-accent"
                style={{ width: `${(100 * count) / maxCount}%` }}
              />
            </View>
          </View>
        </View>
      ))}
    </Card>
  );
};
