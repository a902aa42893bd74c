import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useIsNarrow } from '@/hooks/camera/useIsNarrow';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useDraftStore } from '@/stores/draft.store';
import { useSessionStore } from '@/stores/session.store';

import { FlashButton } from './FlashButton';

const BAR_COUNTER_TEXT = { size: 'xl', weight: 'extrabold' } as const;
/** The rail is only as wide as "13/13" at this size. */
const RAIL_COUNTER_TEXT = {
  size: 'lg',
  weight: 'extrabold',
  allowFontScaling: false,
} as const;

interface Props {
  /** Shows the flash button. */
  isAdjustable: boolean;
  onCancel: () => void;
}

/** Replaces the tools during a session, with Cancel and the cut counter. */
export const SessionBar = ({ isAdjustable, onCancel }: Props): ReactElement => {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const isNarrow = useIsNarrow();
  const total = useDraftStore(({ draft }) => draft?.shots.length ?? 0);
  const retakeIndex = useSessionStore(
    ({ session }) => session?.retakeIndex ?? null,
  );
  const nextIndex = useSessionStore(
    ({ session }) => session?.pendingShotIndexes[0],
  );
  const isManual = useSessionStore(
    ({ session }) => session?.captureMode === 'manual',
  );
  const number = (retakeIndex ?? nextIndex ?? total - 1) + 1;

  const counterLabel = t('session.counterLabel', { number, total });
  const counterText = isLandscape ? RAIL_COUNTER_TEXT : BAR_COUNTER_TEXT;

  // In auto mode this would interrupt the spoken countdown.
  useEffect(() => {
    if (isManual) AccessibilityInfo.announceForAccessibility(counterLabel);
  }, [isManual, counterLabel]);

  return (
    <View
      className={`flex-1 items-center justify-between gap-2 ${isLandscape ? 'flex-col py-2' : 'flex-row py-0'}`}
    >
      <IconButton icon="close" label={t('common.cancel')} onPress={onCancel} />
      {retakeIndex !== null && !isLandscape ? (
        <AppText
          role="heading"
          size={isNarrow ? 'base' : 'lg'}
          weight="extrabold"
          maxFontSizeMultiplier={1}
          className="shrink text-center"
        >
          {t('session.retakeTitle', { number })}
        </AppText>
      ) : (
        <AppText
          role="heading"
          aria-label={counterLabel}
          color="muted"
          {...counterText}
        >
          <AppText {...counterText}>{number}</AppText>/{total}
        </AppText>
      )}
      <View className="size-11">{isAdjustable && <FlashButton />}</View>
    </View>
  );
};
