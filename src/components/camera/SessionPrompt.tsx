import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getPoseId } from '@/models/poseIdea';
import { useDraftStore } from '@/stores/draft.store';
import { useSessionStore } from '@/stores/session.store';
import { useSettingsStore } from '@/stores/settings.store';

interface Props {
  isCompact: boolean;
}

/** The pose idea for the next cut, or else a hint while the session waits for its first press. */
export const SessionPrompt = ({ isCompact }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const hasPoseIdeas = useSettingsStore((settings) => settings.poseIdeas);
  const shotIndex = useSessionStore(
    ({ session }) => session?.pendingShotIndexes[0],
  );
  const needsHint = useSessionStore(
    ({ session }) =>
      session?.phase.type === 'waiting' &&
      (session.shutterCount === 0 || session.captureMode === 'auto'),
  );
  const poseId = useDraftStore(({ draft }) =>
    hasPoseIdeas && draft && shotIndex !== undefined
      ? getPoseId(draft, shotIndex)
      : null,
  );
  const poseText = poseId && t(`poses.${poseId}`);

  useEffect(() => {
    if (poseText) AccessibilityInfo.announceForAccessibility(poseText);
  }, [poseText]);

  if (!poseText && !needsHint) return null;
  return (
    <View className="mx-3 mb-4 items-center self-center rounded-panel bg-black/65 px-5 py-2 pointer-events-none">
      {poseText && (
        <AppText
          size={isCompact ? 'xl' : '2xl'}
          weight="extrabold"
          color="white"
          maxFontSizeMultiplier={1.2}
          className="text-center"
        >
          {poseText}
        </AppText>
      )}
      {needsHint && (
        <AppText size="sm" color="white" className="text-center">
          {t('session.waitingHint')}
        </AppText>
      )}
    </View>
  );
};
