import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import type { Size } from '@/helpers/rect';
import type { Design } from '@/models/design';
import {
  computeStripViewport,
  getStickerCenter,
  getStickerTargetSize,
} from '@/models/editor/stickerGeometry';
import { computeStripGeometry } from '@/models/stripGeometry';
import {
  deselectSticker,
  openTool,
  selectSticker,
} from '@/stores/editor.store';

import { getStickerLabel } from './getStickerLabel';

const clearFocus = (): void => {
  deselectSticker();
  Keyboard.dismiss();
};

interface Props {
  design: Design;
  /** The size of the canvas around the strip. */
  size: Size;
  /** The cuts have no buttons until all are on screen. */
  areCutsDrawn: boolean;
  selectedStickerIndex: number | null;
}

/** Invisible buttons over the cuts and stickers, for taps and screen readers. */
export const StripTargets = memo(function StripTargets({
  design,
  size,
  areCutsDrawn,
  selectedStickerIndex,
}: Props): ReactElement {
  const { t } = useTranslation();
  const geometry = computeStripGeometry(design);
  const viewport = computeStripViewport(geometry, size);
  const { pointsPerPixel } = viewport;
  const cellRects = areCutsDrawn ? geometry.cellRects : [];

  const handleCellPress = (cellIndex: number): void => {
    if (selectedStickerIndex !== null || Keyboard.isVisible()) clearFocus();
    else openTool({ name: 'cut', cellIndex });
  };

  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={clearFocus}
        style={StyleSheet.absoluteFill}
      />
      {cellRects.map((rect, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={t('editor.cut.adjust', { number: index + 1 })}
          onPress={() => handleCellPress(index)}
          className="absolute bg-transparent active:bg-white/20"
          style={{
            left: viewport.x + rect.x * pointsPerPixel,
            top: viewport.y + rect.y * pointsPerPixel,
            width: rect.width * pointsPerPixel,
            height: rect.height * pointsPerPixel,
          }}
        />
      ))}
      {design.stickers.map((sticker, index) => {
        const { x, y } = getStickerCenter(sticker, viewport);
        const targetSize = getStickerTargetSize(sticker, viewport);
        return (
          <Pressable
            key={index}
            role="radio"
            aria-label={getStickerLabel(t, sticker, index)}
            aria-checked={index === selectedStickerIndex}
            onPress={() => selectSticker(index)}
            className="absolute"
            style={{
              left: x - targetSize / 2,
              top: y - targetSize / 2,
              width: targetSize,
              height: targetSize,
            }}
          />
        );
      })}
    </>
  );
});
