import type { ReactElement, ReactNode } from 'react';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {
  getHandleCenter,
  type StickerHandleName,
  type StripViewport,
  TOUCH_TARGET_SIZE,
} from '@/models/editor/stickerGeometry';
import type { Sticker } from '@/models/sticker';

interface Props {
  name: StickerHandleName;
  sticker: DerivedValue<Sticker>;
  viewport: StripViewport;
  children: ReactNode;
}

/** Keeps `children` on a corner of the sticker's outline. */
export const StickerHandle = ({
  name,
  sticker,
  viewport,
  children,
}: Props): ReactElement => {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getHandleCenter(sticker.get(), name, viewport);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const offset = -TOUCH_TARGET_SIZE / 2;
  return (
    <Animated.View
      style={[
        { position: 'absolute', left: offset, top: offset },
        positionStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
};
