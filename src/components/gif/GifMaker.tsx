import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createGifFile, type GifFrameCache } from '@/actions/createGifFile';
import { RenderedExportButtons } from '@/components/export/RenderedExportButtons';
import { Header } from '@/components/Header';
import { SliderRow } from '@/components/SliderRow';
import { SplitLayout } from '@/components/SplitLayout';
import { SwitchRow } from '@/components/SwitchRow';
import { useGifPreviewFrames } from '@/hooks/gif/useGifPreviewFrames';
import { useServices } from '@/hooks/useServices';
import {
  DEFAULT_GIF_PLAYBACK,
  GIF_DELAY_RANGE_MS,
  type GifPlayback,
  orderGifFrames,
} from '@/models/gif';
import type { Strip } from '@/models/strip';
import { UnreadableCutError } from '@/rendering/loadCellImage';

import { GifPreview } from './GifPreview';
import { GifUnreadableState } from './GifUnreadableState';

interface Props {
  /** Has two or more cuts. */
  strip: Strip;
}

export const GifMaker = ({ strip }: Props): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const [playback, setPlayback] = useState(DEFAULT_GIF_PLAYBACK);
  const [isFilterEnabled, setIsFilterEnabled] = useState(true);
  const [frameCache] = useState<GifFrameCache>(() => new Map());
  const filterId = isFilterEnabled ? strip.filterId : 'none';
  const { uris, hasFailed, retry } = useGifPreviewFrames(strip, filterId);

  const updatePlayback = (patch: Partial<GifPlayback>): void =>
    setPlayback((previous) => ({ ...previous, ...patch }));

  const header = <Header title={t('gif.title')} />;
  if (hasFailed) {
    return (
      <>
        {header}
        <GifUnreadableState onRetry={retry} />
      </>
    );
  }
  return (
    <SplitLayout
      header={header}
      picture={
        <GifPreview layoutId={strip.layoutId} uris={uris} playback={playback} />
      }
    >
      <ScrollView alwaysBounceVertical={false} indicatorStyle="white">
        <View className="px-4 pt-1">
          <SliderRow
            icon="timer-outline"
            label={t('gif.delay')}
            value={playback.delayMs}
            valueText={t('gif.milliseconds', { value: playback.delayMs })}
            {...GIF_DELAY_RANGE_MS}
            onChange={(delayMs) => updatePlayback({ delayMs })}
          />
          <SwitchRow
            icon="repeat"
            label={t('gif.loop')}
            value={playback.isLooping}
            onChange={(isLooping) => updatePlayback({ isLooping })}
          />
          <SwitchRow
            icon="swap-horizontal"
            label={t('gif.backAndForth')}
            value={playback.isBackAndForth}
            onChange={(isBackAndForth) => updatePlayback({ isBackAndForth })}
          />
          {strip.filterId !== 'none' && (
            <SwitchRow
              icon="auto-fix"
              label={t('gif.filter', { name: t(`filters.${strip.filterId}`) })}
              value={isFilterEnabled}
              onChange={setIsFilterEnabled}
            />
          )}
        </View>
      </ScrollView>
      <RenderedExportButtons
        saveLabel={t('gif.save')}
        progressTitle={t('gif.encoding')}
        stepCount={orderGifFrames(strip.cuts, playback).length}
        createFiles={async (options) => {
          const request = { strip, filterId, playback, frameCache };
          const file = await createGifFile(services, request, options);
          return file ? [file] : [];
        }}
        getErrorMessage={(error) =>
          t(
            error instanceof UnreadableCutError
              ? 'gif.cutFailed'
              : 'gif.failed',
          )
        }
      />
    </SplitLayout>
  );
};
