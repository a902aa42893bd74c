import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme/tokens';

interface Props {
  children: ReactNode;
  background?: 'background' | 'surface' | 'black';
}

/** Keeps content clear of the top and side insets. The content pads the bottom, so that it can scroll under the home bar. */
export const Screen = ({
  children,
  background = 'background',
}: Props): ReactElement => {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1"
      style={{
        backgroundColor: colors[background],
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {children}
    </View>
  );
};
