import { useFocusEffect, useRouter } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { discardDraft, setDraftStage, updateDraft } from '@/actions/draft';
import { startRetake } from '@/actions/session/startRetake';
import { useBackGuard } from '@/hooks/useBackGuard';
import { useServices } from '@/hooks/useServices';
import type { Draft } from '@/models/draft';
import {
  areAllCellsFilled,
  findCellIndex,
  hasExtraShots,
  toggleShotPick,
} from '@/models/shotPicking';
import { dismissResumePrompt } from '@/stores/draft.store';
import { showToast } from '@/stores/toast.store';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Header } from '../Header';
import { SplitLayout } from '../SplitLayout';
import { PickingHint } from './PickingHint';
import { ReviewStrip } from './ReviewStrip';
import { ShotRow } from './ShotRow';
import type { ShotAction } from './ShotTile';

interface Props {
  draft: Draft;
}

export const DraftReview = ({ draft }: Props): ReactElement => {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const [action, setAction] = useState<ShotAction>(
    hasExtraShots(draft) ? 'pick' : 'reshoot',
  );
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const openDiscardSheet = (): void => setIsDiscardSheetOpen(true);
  const closeDiscardSheet = (): void => setIsDiscardSheetOpen(false);

  useBackGuard(true, openDiscardSheet);
  useFocusEffect(
    useCallback(() => {
      dismissResumePrompt();
      void setDraftStage(services, 'review');
    }, [services]),
  );

  const handlePressShot = (shotIndex: number): void => {
    if (action === 'reshoot') {
      startRetake(shotIndex);
      router.dismissTo('/');
    } else if (
      areAllCellsFilled(draft) &&
      findCellIndex(draft, shotIndex) < 0
    ) {
      showToast('info', t('review.stripFull'));
    } else {
      void updateDraft(services, (current) =>
        toggleShotPick(current, shotIndex),
      );
    }
  };

  const handleFinish = (): void => {
    void setDraftStage(services, 'editing');
    router.navigate('/editor');
  };

  const handleDiscard = (): void => {
    router.dismissTo('/');
    void discardDraft(services);
  };

  return (
    <>
      <SplitLayout
        header={
          <Header
            title={t('review.title')}
            leading="close"
            onLeadingPress={openDiscardSheet}
          />
        }
        picture={<ReviewStrip draft={draft} onPressShot={handlePressShot} />}
      >
        {hasExtraShots(draft) ? (
          <PickingHint
            draft={draft}
            action={action}
            onActionChange={setAction}
          />
        ) : (
          <AppText color="muted" className="px-4 pb-3 pt-4 text-center">
            {t('review.reshootHint')}
          </AppText>
        )}
        <ShotRow draft={draft} action={action} onPressShot={handlePressShot} />
        <Button
          icon="check"
          label={t('review.finish')}
          disabled={!areAllCellsFilled(draft)}
          onPress={handleFinish}
          className="mx-4 mb-2 mt-4"
        />
      </SplitLayout>
      <ConfirmSheet
        isOpen={isDiscardSheetOpen}
        title={t('review.discardTitle')}
        message={t('review.discardMessage')}
        onClose={closeDiscardSheet}
        actions={[
          {
            label: t('common.discard'),
            icon: 'trash-can-outline',
            variant: 'danger',
            onPress: handleDiscard,
          },
          { label: t('review.keep'), onPress: closeDiscardSheet },
        ]}
      />
    </>
  );
};
