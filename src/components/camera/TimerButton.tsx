import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { useIsNarrow } from '@/hooks/camera/useIsNarrow';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useSettingsStore } from '@/stores/settings.store';

interface Props {
  onPress: () => void;
}

/** A chip with the lead-in and the interval in portrait, and an icon in landscape. */
export const TimerButton = ({ onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const isNarrow = useIsNarrow();
  const leadInSec = useSettingsStore((settings) => settings.leadInSec);
  const intervalSec = useSettingsStore((settings) => settings.intervalSec);
  const label = t('camera.options.summaryLabel', { leadInSec, intervalSec });

  return isLandscape ? (
    <IconButton icon="timer-outline" label={label} onPress={onPress} />
  ) : (
    <Chip
      icon={isNarrow ? undefined : 'timer-outline'}
      label={t('camera.options.summary', { leadInSec, intervalSec })}
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
};
