import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from './Header';
import { Screen } from './Screen';

interface Props {
  title: string;
  children: ReactNode;
}

/** A header above a scrolling column of cards, centred on wide screens. */
export const ScrollScreen = ({ title, children }: Props): ReactElement => {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <Header title={title} />
      {/* Focusable, so that a hardware keyboard can scroll a screen without controls. */}
      <ScrollView tabIndex={0}>
        <View
          className="w-full max-w-content gap-5 self-center px-4 pt-2"
          style={{ paddingBottom: insets.bottom + 24 }}
        >
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
};
