import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView } from 'react-native';

import { updateSettings } from '@/actions/updateSettings';
import { AppText } from '@/components/AppText';
import { LayoutDiagram } from '@/components/LayoutDiagram';
import { PressableScale } from '@/components/PressableScale';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useServices } from '@/hooks/useServices';
import { LAYOUT_IDS } from '@/models/layout';
import { useSettingsStore } from '@/stores/settings.store';

/** How much of the list stays visible before the remembered layout, in points. */
const SCROLL_MARGIN = 120;

export const LayoutPicker = (): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const isLandscape = useIsLandscape();
  const selectedId = useSettingsStore((settings) => settings.lastLayoutId);
  const scrollRef = useRef<ScrollView>(null);

  const scrollIntoView = ({
    nativeEvent: { layout },
  }: LayoutChangeEvent): void =>
    scrollRef.current?.scrollTo({
      x: Math.max(0, layout.x - SCROLL_MARGIN),
      y: Math.max(0, layout.y - SCROLL_MARGIN),
      animated: false,
    });

  return (
    <ScrollView
      key={String(isLandscape)}
      ref={scrollRef}
      role="radiogroup"
      aria-label={t('camera.layout')}
      horizontal={!isLandscape}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      contentContainerClassName={`grow justify-center ${isLandscape ? 'gap-3 px-0' : 'gap-0 px-2'}`}
    >
      {LAYOUT_IDS.map((layoutId) => {
        const isSelected = layoutId === selectedId;
        return (
          <PressableScale
            key={layoutId}
            role="radio"
            aria-checked={isSelected}
            onLayout={(event) => isSelected && scrollIntoView(event)}
            onPress={() =>
              void updateSettings(services, { lastLayoutId: layoutId })
            }
            className={`min-w-16 items-center justify-end gap-1 ${isLandscape ? 'px-0' : 'px-2.5'}`}
          >
            <LayoutDiagram
              layoutId={layoutId}
              maxWidth={46}
              maxHeight={42}
              frameColor={isSelected ? 'accent' : 'subtle'}
            />
            <AppText
              size="xs"
              color={isSelected ? 'accent' : 'muted'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {t(`layouts.${layoutId}`)}
            </AppText>
          </PressableScale>
        );
      })}
    </ScrollView>
  );
};
