import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StorageUsage } from '@/actions/storageUsage';
import { useStorageUsage } from '@/hooks/useStorageUsage';
import { formatByteCount } from '@/i18n/formatByteCount';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { LoadingState } from '../LoadingState';

const StorageChart = ({
  stripByteCount,
  cutByteCount,
  freeByteCount,
}: StorageUsage): ReactElement => {
  const { t } = useTranslation();
  const totalByteCount = stripByteCount + cutByteCount;
  const series = [
    {
      labelKey: 'stats.stripBytes',
      byteCount: stripByteCount,
      colorClass: 'bg-accent',
    },
    {
      labelKey: 'stats.cutBytes',
      byteCount: cutByteCount,
      colorClass: 'bg-secondary',
    },
  ] as const;

  return (
    <>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText size="lg" weight="extrabold">
          {formatByteCount(totalByteCount)}
        </AppText>
        {freeByteCount !== null && (
          <AppText size="sm" color="muted">
            {t('stats.free', { size: formatByteCount(freeByteCount) })}
          </AppText>
        )}
      </View>
      <View className="h-2.5 flex-row gap-1">
        {totalByteCount === 0 ? (
          <View className="flex-1 rounded-full bg-outline" />
        ) : (
          series.map(({ labelKey, byteCount, colorClass }) => (
            <View
              key={labelKey}
              className={`min-w-2.5 rounded-full ${colorClass}`}
              style={{ flex: byteCount / totalByteCount }}
            />
          ))
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-4">
        {series.map(({ labelKey, byteCount, colorClass }) => (
          <View key={labelKey} className="flex-row items-center gap-1.5">
            <View className={`size-2 rounded-full ${colorClass}`} />
            <AppText size="sm" color="muted">
              {t(labelKey, { size: formatByteCount(byteCount) })}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
};

export const StorageCard = (): ReactElement => {
  const { t } = useTranslation();
  const [state, retry] = useStorageUsage();
  return (
    <Card title={t('stats.storage')}>
      <View className="min-h-[104px] gap-3 py-3">
        {state.status === 'loading' && <LoadingState />}
        {state.status === 'ready' && <StorageChart {...state.usage} />}
        {state.status === 'error' && (
          <>
            <AppText color="muted">{t('stats.storageFailed')}</AppText>
            <Button
              isCompact
              variant="secondary"
              icon="refresh"
              label={t('common.retry')}
              onPress={retry}
            />
          </>
        )}
      </View>
    </Card>
  );
};
