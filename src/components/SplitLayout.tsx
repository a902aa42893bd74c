import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useIsWide } from '@/hooks/useIsWide';

/** The sidebar's share of the screen's width, and its limit in points. */
const SIDEBAR_WIDTH = { fraction: 0.6, max: 392 };
const SIDEBAR_MARGIN = 16;

const PANEL_CLASSES = {
  docked: 'max-h-[60%] rounded-t-panel',
  floating: 'mt-3 max-h-[60%] w-[700px] self-center rounded-panel',
  sidebar: 'max-h-[520px] flex-1 self-end rounded-panel',
};

interface Props {
  header: ReactNode;
  /** Fills the space that the controls leave. */
  picture: ReactNode;
  /** The content of the controls panel, without horizontal padding. Put what can overflow in a ScrollView. */
  children: ReactNode;
}

/**
 * A picture above its controls, whose panel floats on a tablet. In landscape the header and the panel
 * form a sidebar, and the picture takes the full height.
 * All arrangements are one tree, so that rotating the device remounts nothing.
 */
export const SplitLayout = ({
  header,
  picture,
  children,
}: Props): ReactElement => {
  const isWide = useIsWide();
  const isLandscape = useIsLandscape();
  const frame = useSafeAreaFrame();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, 8);
  const portraitPanel = isWide ? 'floating' : 'docked';
  const sidebarWidth = Math.min(
    frame.width * SIDEBAR_WIDTH.fraction,
    SIDEBAR_WIDTH.max,
  );

  return (
    <View
      className="flex-1 justify-center"
      style={{ marginBottom: isWide ? bottomInset : 0 }}
    >
      <View
        style={isLandscape && { width: sidebarWidth, alignSelf: 'flex-end' }}
      >
        {header}
      </View>
      <View
        className={isLandscape ? 'absolute bottom-0 left-0 top-2' : 'flex-1'}
        style={isLandscape && { right: sidebarWidth }}
      >
        {picture}
      </View>
      <View
        className={`overflow-hidden bg-surface ${PANEL_CLASSES[isLandscape ? 'sidebar' : portraitPanel]}`}
        style={[
          { paddingBottom: isWide ? 8 : bottomInset },
          isLandscape && {
            width: sidebarWidth - SIDEBAR_MARGIN,
            marginRight: SIDEBAR_MARGIN,
          },
        ]}
      >
        {children}
      </View>
    </View>
  );
};
