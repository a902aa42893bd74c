import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { GifMaker } from '@/components/gif/GifMaker';
import { GifUnreadableState } from '@/components/gif/GifUnreadableState';
import { Header } from '@/components/Header';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { StripNotFoundState } from '@/components/StripNotFoundState';
import { useOpenCameraAction } from '@/components/useOpenCameraAction';
import { useStrip } from '@/hooks/useStrip';
import { MIN_GIF_CUT_COUNT } from '@/models/gif';

export const GifScreen = (): ReactElement => {
  const { t } = useTranslation();
  const openCameraAction = useOpenCameraAction();
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useStrip(id);

  if (
    state.status === 'ready' &&
    state.strip.cuts.length >= MIN_GIF_CUT_COUNT
  ) {
    return (
      <Screen>
        <GifMaker key={id} strip={state.strip} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={t('gif.title')} />
      {state.status === 'loading' && <LoadingState />}
      {state.status === 'notFound' && <StripNotFoundState />}
      {state.status === 'error' && <GifUnreadableState onRetry={state.retry} />}
      {state.status === 'ready' && (
        <EmptyState
          illustration="animation-play-outline"
          title={t('gif.oneCutTitle')}
          message={t('gif.oneCutMessage')}
          actions={[openCameraAction]}
        />
      )}
    </Screen>
  );
};
