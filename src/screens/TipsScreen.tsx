import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScrollScreen } from '@/components/ScrollScreen';
import { TipIllustration } from '@/components/tips/TipIllustration';
import { useIsLandscape } from '@/hooks/useIsLandscape';

const TIP_IDS = ['propUp', 'interval', 'light'] as const;

export const TipsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  return (
    <ScrollScreen title={t('common.tips')}>
      {TIP_IDS.map((tipId) => (
        <View
          key={tipId}
          className={`overflow-hidden rounded-card bg-surface ${isLandscape ? 'flex-row' : 'flex-col'}`}
        >
          <View
            className={`justify-end bg-control ${isLandscape ? 'w-1/2' : 'w-full'}`}
          >
            <View className="aspect-[16/7] w-full">
              <TipIllustration tipId={tipId} />
            </View>
          </View>
          <View className="shrink justify-center gap-1 p-4">
            <AppText role="heading" weight="bold">
              {t(`tips.${tipId}.title`)}
            </AppText>
            <AppText size="sm" color="muted">
              {t(`tips.${tipId}.message`)}
            </AppText>
          </View>
        </View>
      ))}
    </ScrollScreen>
  );
};
