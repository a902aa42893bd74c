import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Size } from '@/helpers/rect';
import { useStickerGestures } from '@/hooks/editor/useStickerGestures';
import type { CellSource } from '@/models/cellSource';
import type { Design, ExportOptions } from '@/models/design';
import { computeStripViewport } from '@/models/editor/stickerGeometry';
import { computeStripGeometry } from '@/models/stripGeometry';
import { useEditorStore } from '@/stores/editor.store';

import { StripOutline } from '../StripOutline';
import { StripPreview } from '../StripPreview';
import { StickerSelection } from './StickerSelection';
import { StripTargets } from './StripTargets';

interface Props {
  /** Includes the drag in progress. */
  design: Design;
  committedDesign: Design;
  sources: readonly (CellSource | null)[];
  exportScale: ExportOptions['scale'];
  size: Size;
  /** False while another view covers the strip. */
  isInteractive: boolean;
  onError: () => void;
}

/** The live strip, whose cuts and stickers respond to touch. */
export const StripCanvas = ({
  design,
  committedDesign,
  sources,
  exportScale,
  size,
  isInteractive,
  onError,
}: Props): ReactElement => {
  const [areCutsDrawn, setAreCutsDrawn] = useState(false);
  const selectedIndex = useEditorStore((state) => state.selectedStickerIndex);
  const viewport = computeStripViewport(computeStripGeometry(design), size);
  const { drag, canvasGesture, resizeGesture } = useStickerGestures(
    design.stickers,
    selectedIndex,
    viewport,
  );
  const selectedSticker =
    selectedIndex !== null && design.stickers[selectedIndex];

  return (
    <>
      <View className="absolute" style={{ left: viewport.x, top: viewport.y }}>
        <StripPreview
          design={design}
          sources={sources}
          exportScale={exportScale}
          width={viewport.width}
          height={viewport.height}
          hiddenStickerIndex={selectedIndex}
          onLoad={() => setAreCutsDrawn(true)}
          onError={onError}
        />
        <StripOutline radius={design.radius * viewport.pointsPerPixel} />
      </View>
      {isInteractive && (
        <GestureDetector gesture={canvasGesture}>
          <View collapsable={false} className="absolute inset-0">
            <StripTargets
              // The targets are invisible, so they skip the renders of a slider's drag.
              design={committedDesign}
              size={size}
              areCutsDrawn={areCutsDrawn}
              selectedStickerIndex={selectedIndex}
            />
          </View>
        </GestureDetector>
      )}
      {selectedSticker && (
        <StickerSelection
          key={selectedIndex}
          sticker={selectedSticker}
          stickerIndex={selectedIndex}
          viewport={viewport}
          drag={drag}
          resizeGesture={resizeGesture}
        />
      )}
    </>
  );
};
