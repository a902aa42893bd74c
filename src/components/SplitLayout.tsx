import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/hooks/useIsWide';

interface Props {
  header: ReactNode;
  /** Fills the space that the controls leave. */
  picture: ReactNode;
  /** The content of the controls panel, without horizontal padding. Put what can overflow in a ScrollView. */
  children: ReactNode;
}

/**
 * A picture above its controls, or beside them when the screen is wide.
 * Both arrangements are one tree, so that rotating the phone remounts nothing.
 */
export const SplitLayout = ({
  header,
  picture,
  children,
}: Props): ReactElement => {
  const isWide = useIsWide();
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, 8);
  return (
    <>
      {header}
      <View
        className={`flex-1 ${isWide ? 'flex-row' : 'flex-col'}`}
        style={{ paddingBottom: isWide ? bottomPadding : 0 }}
      >
        <View className="flex-1">{picture}</View>
        <View
          className={`overflow-hidden bg-surface ${isWide ? 'mr-4 max-h-full w-[360px] max-w-[55%] self-center rounded-panel' : 'max-h-[60%] rounded-t-panel'}`}
          style={{ paddingBottom: isWide ? 8 : bottomPadding }}
        >
          {children}
        </View>
      </View>
    </>
  );
};
