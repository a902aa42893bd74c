import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props {
  children: ReactNode;
}

/** The rounded surface at the bottom of a screen. It pads the home bar. */
export const Panel = ({ children }: Props): ReactElement => {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="rounded-t-panel bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      {children}
    </View>
  );
};
