import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PressableScale } from '@/components/PressableScale';

const BUTTONS = [
  { labelKey: 'viewer.previous', icon: 'chevron-left', offset: -1 },
  { labelKey: 'viewer.next', icon: 'chevron-right', offset: 1 },
] as const;

interface Props {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

/** Previous and Next, for screen readers and for anyone who cannot swipe. */
export const PageButtons = ({
  pageIndex,
  pageCount,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();

  const showPage = (index: number): void => {
    onChange(index);
    AccessibilityInfo.announceForAccessibility(
      t('viewer.position', { position: index + 1, totalCount: pageCount }),
    );
  };

  return (
    <View className="-mr-3 flex-row">
      {BUTTONS.map(({ labelKey, icon, offset }) => {
        const index = pageIndex + offset;
        return (
          <PressableScale
            key={labelKey}
            aria-label={t(labelKey)}
            disabled={index < 0 || index >= pageCount}
            pressedScale={0.85}
            onPress={() => showPage(index)}
            className="size-11 items-center justify-center"
          >
            <Icon name={icon} size={24} color="muted" />
          </PressableScale>
        );
      })}
    </View>
  );
};
