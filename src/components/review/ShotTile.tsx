import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Size } from '@/helpers/rect';
import type { CellSource } from '@/models/cellSource';

import { AppText } from '../AppText';
import { CutThumbnail } from '../CutThumbnail';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';

export type ShotAction = 'reshoot' | 'pick';

interface Props {
  source: CellSource;
  size: Size;
  /** The tile's position in the row, from 1. */
  number: number;
  action: ShotAction;
  /** The cell that shows this shot, or -1. */
  cellIndex: number;
  isRetaken: boolean;
  onPress: () => void;
}

export const ShotTile = ({
  source,
  size,
  number,
  action,
  cellIndex,
  isRetaken,
  onPress,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const isPicked = action === 'pick' && cellIndex >= 0;
  const accessibilityProps =
    action === 'pick'
      ? ({
          role: 'checkbox',
          'aria-label': t('review.pickShot', { number }),
          'aria-checked': isPicked,
          accessibilityHint: isPicked
            ? t('review.pickedAsCut', { number: cellIndex + 1 })
            : undefined,
        } as const)
      : {
          'aria-label': t('review.reshootCut', { number }),
          accessibilityHint: isRetaken ? t('review.retaken') : undefined,
        };

  return (
    <PressableScale {...accessibilityProps} onPress={onPress}>
      <CutThumbnail source={source} {...size} borderRadius={10} />
      {isPicked && (
        <View className="absolute inset-0 rounded-[10px] border-2 border-accent" />
      )}
      {action === 'pick' && !isPicked ? (
        <View className="absolute left-1 top-1 size-5 rounded-full border-2 border-white bg-black/30" />
      ) : (
        <View
          className={`absolute left-1 top-1 h-5 min-w-5 flex-row items-center justify-center gap-0.5 rounded-full px-1 ${isPicked ? 'bg-accent' : 'bg-control'}`}
        >
          <AppText
            size="xs"
            weight="bold"
            color={isPicked ? 'onAccent' : 'foreground'}
            maxFontSizeMultiplier={1}
          >
            {isPicked ? cellIndex + 1 : number}
          </AppText>
          {isRetaken && (
            <Icon
              name="camera"
              size={12}
              color={isPicked ? 'onAccent' : 'accent'}
            />
          )}
        </View>
      )}
    </PressableScale>
  );
};
