import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Text, View } from 'react-native';

import { getPoseId } from '@/models/camera/poseIdea';
import { useDraftStore } from '@/stores/draft.store';
import { useSessionStore } from '@/stores/session.store';
import { useSettingsStore } from '@/stores/settings.store';

interface Props {
  /** Already as large as the viewfinder allows, so the system's text size does not apply. */
  fontSize: number;
}

/** The prompt for the next cut, when pose ideas are on. */
export const PoseIdea = ({ fontSize }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const isEnabled = useSettingsStore((settings) => settings.poseIdeas);
  const shotIndex = useSessionStore(
    ({ session }) => session?.pendingShotIndexes[0],
  );
  const poseId = useDraftStore(({ draft }) =>
    isEnabled && draft && shotIndex !== undefined
      ? getPoseId(draft, shotIndex)
      : null,
  );
  const poseText = poseId && t(`poses.${poseId}`);

  useEffect(() => {
    if (poseText) AccessibilityInfo.announceForAccessibility(poseText);
  }, [poseText]);

  if (!poseText) return null;
  return (
    <View className="mx-3 mb-4 self-center rounded-panel bg-black/65 px-5 py-2 pointer-events-none">
      <Text
        allowFontScaling={false}
        className="text-center font-extrabold text-white"
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {poseText}
      </Text>
    </View>
  );
};
