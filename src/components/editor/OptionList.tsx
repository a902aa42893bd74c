import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';

interface Props {
  /** Makes the list a radio group with this name. */
  label?: string;
  /** Where the row starts, from 0 to 1, so that the selected option is in view. */
  initialScrollFraction?: number;
  /** Keeps the one scrolling row on a wide screen too. */
  isSingleRow?: boolean;
  children: ReactNode;
}

/** How far from the leading edge the option at `initialScrollFraction` starts, in points. */
const LEADING_OFFSET = 180;

/** One row that scrolls, or wrapped rows on a wide screen. */
export const OptionList = ({
  label,
  initialScrollFraction = 0,
  isSingleRow = false,
  children,
}: Props): ReactElement => {
  const isWrapping = useIsWide() && !isSingleRow;
  const scrollViewRef = useRef<ScrollView>(null);

  const options = (
    <View
      role={label === undefined ? undefined : 'radiogroup'}
      aria-label={label}
      className={`flex-row items-center justify-center gap-x-1.5 ${isWrapping ? 'grow-0 flex-wrap px-3' : 'grow flex-nowrap px-4'}`}
    >
      {children}
    </View>
  );
  if (isWrapping) return options;

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      contentContainerClassName="grow"
      onContentSizeChange={(contentWidth) =>
        scrollViewRef.current?.scrollTo({
          x: Math.max(0, initialScrollFraction * contentWidth - LEADING_OFFSET),
          animated: false,
        })
      }
    >
      {options}
    </ScrollView>
  );
};
