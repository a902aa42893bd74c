import { useEffect } from 'react';
import {
  type ComposedGesture,
  Gesture,
  type PanGesture,
} from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { replaceSticker } from '@/models/editor/edit';
import {
  computeResizeDelta,
  findStickerIndexAt,
  type StripViewport,
} from '@/models/editor/stickerGeometry';
import {
  convertToDegrees,
  transformSticker,
} from '@/models/editor/stickerTransform';
import type { Sticker } from '@/models/sticker';
import { selectSticker } from '@/stores/editor.store';

import { useCommitEdit } from './useCommitEdit';
import { useTransformGesture } from './useTransformGesture';

/** A sticker's transform on the UI thread. It outlives its gesture until the draft has caught up. */
export interface StickerDrag {
  index: number;
  startSticker: Sticker;
  sticker: Sticker;
  isActive: boolean;
}

interface StickerGestures {
  drag: SharedValue<StickerDrag | null>;
  /** Transforms the sticker under the first finger, or else the selected one. */
  canvasGesture: ComposedGesture;
  /** Scales and rotates the selected sticker with one finger. */
  resizeGesture: PanGesture;
}

export const useStickerGestures = (
  stickers: readonly Sticker[],
  selectedIndex: number | null,
  viewport: StripViewport,
): StickerGestures => {
  const commitEdit = useCommitEdit();
  const drag = useSharedValue<StickerDrag | null>(null);

  useEffect(() => {
    if (!drag.get()?.isActive) drag.set(null);
  }, [drag, stickers]);

  const commitSticker = (index: number, sticker: Sticker): void =>
    commitEdit(replaceSticker(index, sticker));

  const startDrag = (index: number | null): void => {
    'worklet';
    if (index === null) return;
    const previousDrag = drag.get();
    const sticker =
      previousDrag?.index === index ? previousDrag.sticker : stickers[index];
    if (!sticker) return;
    drag.set({ index, startSticker: sticker, sticker, isActive: true });
    scheduleOnRN(selectSticker, index);
  };

  const endDrag = (): void => {
    'worklet';
    const current = drag.get();
    if (!current?.isActive) return;
    drag.set({ ...current, isActive: false });
    scheduleOnRN(commitSticker, current.index, current.sticker);
  };

  const canvasGesture = useTransformGesture({
    testId: 'sticker-drag',
    onStart: (origin) => {
      'worklet';
      startDrag(
        findStickerIndexAt(stickers, origin, viewport) ?? selectedIndex,
      );
    },
    onChange: ({ x, y, scaleFactor, rotation }) => {
      'worklet';
      const current = drag.get();
      if (!current?.isActive) return;
      const sticker = transformSticker(current.sticker, {
        x: x / viewport.width,
        y: y / viewport.height,
        scaleFactor,
        rotation: convertToDegrees(rotation),
      });
      drag.set({ ...current, sticker });
    },
    onEnd: endDrag,
  });

  const resizeGesture = Gesture.Pan()
    .withTestId('sticker-resize')
    .minDistance(0)
    .onStart(() => startDrag(selectedIndex))
    .onUpdate(({ translationX, translationY }) => {
      const current = drag.get();
      if (!current?.isActive) return;
      const { startSticker } = current;
      const translation = { x: translationX, y: translationY };
      const delta = computeResizeDelta(startSticker, translation, viewport);
      drag.set({ ...current, sticker: transformSticker(startSticker, delta) });
    })
    .onEnd(endDrag);

  return { drag, canvasGesture, resizeGesture };
};
