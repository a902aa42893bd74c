import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { DraftReview } from '@/components/review/DraftReview';
import { Screen } from '@/components/Screen';
import { useOpenCameraAction } from '@/components/useOpenCameraAction';
import { useDraftStore } from '@/stores/draft.store';

export const ReviewScreen = (): ReactElement => {
  const { t } = useTranslation();
  const openCameraAction = useOpenCameraAction();
  const isFocused = useIsFocused();
  // Out of focus it keeps its last draft, so that it does not redraw for each change in the Editor.
  const currentDraft = useDraftStore((state) =>
    isFocused ? state.draft : undefined,
  );
  const [draft, setDraft] = useState(currentDraft);
  if (isFocused && draft !== currentDraft) setDraft(currentDraft);

  if (draft?.shots.every(Boolean)) {
    return (
      <Screen>
        <DraftReview draft={draft} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header title={t('review.title')} />
      <EmptyState
        illustration="image-multiple-outline"
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage')}
        actions={[openCameraAction]}
      />
    </Screen>
  );
};
