import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FrameSwatch } from '@/components/FrameSwatch';
import { LayoutDiagram } from '@/components/LayoutDiagram';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StateText } from '@/components/StateText';
import { RankingCard } from '@/components/stats/RankingCard';
import { StatTile } from '@/components/stats/StatTile';
import { StorageCard } from '@/components/stats/StorageCard';
import { useOpenCameraAction } from '@/components/useOpenCameraAction';
import { FRAME_IDS, resolveFrame } from '@/models/frame';
import { LAYOUT_IDS } from '@/models/layout';
import { rankCounts } from '@/models/rankCounts';
import { useStatsStore } from '@/stores/stats.store';

const EmptyRankings = (): ReactElement => {
  const { t } = useTranslation();
  const openCameraAction = useOpenCameraAction();
  return (
    <View className="items-center gap-2 rounded-card bg-surface p-6">
      <View className="mb-2 flex-row items-end gap-3">
        <LayoutDiagram layoutId="grid4" maxWidth={48} maxHeight={48} />
        <LayoutDiagram
          layoutId="strip4"
          maxWidth={48}
          maxHeight={72}
          frameColor="accent"
        />
        <LayoutDiagram layoutId="polaroid" maxWidth={48} maxHeight={40} />
      </View>
      <StateText
        title={t('stats.emptyTitle')}
        message={t('stats.emptyMessage')}
      />
      <Button {...openCameraAction} className="mt-3" />
    </View>
  );
};

export const StatsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const stats = useStatsStore();
  return (
    <ScrollScreen title={t('settings.storageAndStats')}>
      <View className="flex-row gap-3">
        <StatTile label={t('stats.stripsMade')} count={stats.stripsMade} />
        <StatTile label={t('stats.cutsTaken')} count={stats.cutsTaken} />
      </View>
      <StorageCard />
      {stats.stripsMade === 0 ? (
        <EmptyRankings />
      ) : (
        <>
          <RankingCard
            title={t('stats.topLayouts')}
            ranking={rankCounts(LAYOUT_IDS, stats.layoutCounts)}
            getLabel={(layoutId) => t(`layouts.${layoutId}`)}
            renderPicture={(layoutId) => (
              <LayoutDiagram layoutId={layoutId} maxWidth={32} maxHeight={38} />
            )}
          />
          <RankingCard
            title={t('stats.topFrames')}
            ranking={rankCounts(FRAME_IDS, stats.frameCounts)}
            getLabel={(frameId) => t(`frames.${frameId}`)}
            renderPicture={(frameId) => (
              <FrameSwatch
                frame={resolveFrame({ frameId, customFrame: null })}
                size={28}
              />
            )}
          />
        </>
      )}
    </ScrollScreen>
  );
};
