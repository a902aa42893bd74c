import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LayoutDiagram } from '@/components/LayoutDiagram';
import { getCutCount, type LayoutId } from '@/models/layout';
import { useSettingsStore } from '@/stores/settings.store';

interface Props {
  layoutId: LayoutId;
  isCompact: boolean;
}

/** The layout's diagram and cut count, along the top of the viewfinder. */
export const LayoutOverlay = ({ layoutId, isCompact }: Props): ReactElement => {
  const { t } = useTranslation();
  const extraShotCount = useSettingsStore(
    (settings) => settings.extraShotCount,
  );
  const cuts = t('common.cutCount', { count: getCutCount(layoutId) });
  return (
    <View className="absolute inset-x-3 top-3 flex-row items-start justify-between pointer-events-none">
      <LayoutDiagram
        layoutId={layoutId}
        maxWidth={isCompact ? 44 : 56}
        maxHeight={isCompact ? 64 : 88}
        frameColor="white"
        cellColor="outline"
        activeCellIndex={0}
      />
      <View className="min-h-9 justify-center rounded-full bg-control/90 px-3.5">
        <AppText size="sm">
          {extraShotCount > 0
            ? t('camera.cutsAndExtraShots', { cuts, extraShotCount })
            : cuts}
        </AppText>
      </View>
    </View>
  );
};
