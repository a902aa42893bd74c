import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';

interface Props {
  number: number;
  /** True for the cell that the next pick fills. */
  isNext: boolean;
}

export const EmptyCellNumber = ({ number, isNext }: Props): ReactElement => (
  <View
    className={`size-6 items-center justify-center rounded-full ${isNext ? 'bg-accent' : 'bg-outline'}`}
  >
    <AppText
      size="xs"
      weight="bold"
      color={isNext ? 'onAccent' : 'foreground'}
      allowFontScaling={false}
    >
      {number}
    </AppText>
  </View>
);
