import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { resumeSession } from '@/actions/session/startSession';
import { discardSession } from '@/actions/session/stopSession';
import type { ButtonProps } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useServices } from '@/hooks/useServices';
import { isRetake } from '@/models/camera/session';
import type { Draft } from '@/models/draft';
import { dismissResumePrompt, useDraftStore } from '@/stores/draft.store';
import { useSessionStore } from '@/stores/session.store';

import { ShotSlots } from './ShotSlots';

/** Opens the screens that the draft had reached, so that Back leads where it did before. */
const reopenDraft = ({ stage, sourceStripId }: Draft): void => {
  dismissResumePrompt();
  if (sourceStripId === null) router.push('/review');
  if (stage === 'editing') router.push('/editor');
};

interface Props {
  onCancelRetake: () => void;
}

/** Offers Resume or Discard for a paused session, and for a draft found at launch. */
export const ResumeSheet = ({ onCancelRetake }: Props): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const stage = useDraftStore(({ draft }) => draft?.stage);
  const isResumePending = useDraftStore((state) => state.isResumePending);
  const isRetaking = useSessionStore(({ session }) => isRetake(session));
  const pauseReason = useSessionStore(({ session }) =>
    session?.phase.type === 'paused' ? session.phase.reason : null,
  );

  const isShooting = pauseReason !== null || stage === 'shooting';
  const messageId =
    pauseReason ?? (stage && stage !== 'shooting' ? stage : 'interrupted');
  const hasFailed =
    messageId === 'captureFailed' || messageId === 'storageFull';

  const handleResume = (): void => {
    const { draft } = useDraftStore.getState();
    if (!draft) return;
    if (isShooting) resumeSession(draft);
    else reopenDraft(draft);
  };

  const declineAction: ButtonProps = isRetaking
    ? { label: t('session.resume.keepOldCut'), onPress: onCancelRetake }
    : {
        label: t('common.discard'),
        icon: 'trash-can-outline',
        onPress: () => void discardSession(services),
      };

  return (
    <ConfirmSheet
      isOpen={stage !== undefined && (isResumePending || pauseReason !== null)}
      title={t(`session.resume.title.${messageId}`)}
      message={t(`session.resume.message.${messageId}`)}
      actions={[
        {
          label: hasFailed ? t('common.retry') : t('session.resume.resume'),
          icon: hasFailed ? 'refresh' : 'play',
          onPress: handleResume,
        },
        declineAction,
      ]}
    >
      <View className="mb-5 h-[76px]">
        <ShotSlots />
      </View>
    </ConfirmSheet>
  );
};
