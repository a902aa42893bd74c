import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { PressableScale } from '../PressableScale';

/** The width and height of a tile's picture, in points. */
export const TILE_PICTURE_SIZE = 52;

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** One choice of a radio group: a picture above its name. */
export const OptionTile = ({
  label,
  isSelected,
  onPress,
  children,
}: Props): ReactElement => (
  <PressableScale
    role="radio"
    aria-checked={isSelected}
    onPress={onPress}
    className="items-center gap-0.5 pb-0.5"
  >
    <View
      aria-hidden
      className={`rounded-[17px] border-2 p-0.5 ${isSelected ? 'border-accent' : 'border-transparent'}`}
    >
      <View
        className="items-center justify-center overflow-hidden rounded-[13px] bg-control"
        style={{ width: TILE_PICTURE_SIZE, height: TILE_PICTURE_SIZE }}
      >
        {children}
      </View>
    </View>
    <AppText
      className="px-0.5"
      size="xs"
      color={isSelected ? 'accent' : 'muted'}
    >
      {label}
    </AppText>
  </PressableScale>
);
