import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/helpers/rect';

/** Returns the size of a view, null until it is measured, and the view's `onLayout` handler. */
export const useElementSize = (): [
  Size | null,
  (event: LayoutChangeEvent) => void,
] => {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen can report an empty layout; its content keeps the last real size.
    if (width > 0 && height > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout];
};
