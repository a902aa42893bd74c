// Fast Refresh would rerun the effects with Skia objects that their clean-up has disposed.
// @refresh reset
import { SkiaPictureView, type SkPicture } from '@shopify/react-native-skia';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type ViewStyle } from 'react-native';

import { useDisposableState } from '@/hooks/useDisposableState';
import { useStripAssets } from '@/hooks/useStripAssets';
import type { CellSource } from '@/models/cellSource';
import type { Design, ExportOptions } from '@/models/design';
import { choosePreviewScale } from '@/models/previewScale';
import { computeStripGeometry } from '@/models/stripGeometry';
import { recordStripPicture } from '@/rendering/recordStripPicture';
import { colors } from '@/theme/tokens';

import { getRectStyle } from './getRectStyle';

/** In points. */
const CANVAS_SIZE_STEP = 128;

interface Props {
  design: Design;
  /** In cell order. Null draws an empty cell. */
  sources: readonly (CellSource | null)[];
  exportScale: ExportOptions['scale'];
  /** The strip's size on screen, in points, at the aspect ratio of its geometry. */
  width: number;
  height: number;
  /** A sticker to leave out, because the Editor shows it as an overlay. */
  hiddenStickerIndex?: number | null;
  /** Called once, when every cut has been drawn. */
  onLoad?: () => void;
  /** Called when a cut or font cannot be loaded. A new `key` retries. */
  onError: (error: unknown) => void;
}

/**
 * A resize recreates the canvas's GPU surface, and the margin and gap sliders change the strip's
 * size on every frame. So the canvas grows in large steps, and the part past the strip is clipped.
 */
const getCanvasStyle = (width: number, height: number): ViewStyle => ({
  position: 'absolute',
  left: 0,
  top: 0,
  width: Math.ceil(width / CANVAS_SIZE_STEP) * CANVAS_SIZE_STEP,
  height: Math.ceil(height / CANVAS_SIZE_STEP) * CANVAS_SIZE_STEP,
});

/** The live strip. Only a new photo, crop or layout decodes an image; other changes just redraw. */
export const StripPreview = ({
  design,
  sources,
  exportScale,
  width,
  height,
  hiddenStickerIndex,
  onLoad,
  onError,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const [picture, replacePicture] = useDisposableState<SkPicture>();
  const assets = useStripAssets({
    design,
    sources,
    scale: choosePreviewScale(design.layoutId, exportScale),
    onError: (error) => {
      setHasFailed(true);
      onError(error);
    },
  });
  const isLoaded = assets?.pendingCellIndex === null;
  const geometry = computeStripGeometry(design);
  const pendingCellRect = geometry.cellRects[assets?.pendingCellIndex ?? 0];

  // A layout effect updates the picture in the same frame as the overlays above it.
  useLayoutEffect(() => {
    if (!assets) return;
    const scene = { design, assets, hiddenStickerIndex };
    replacePicture(recordStripPicture(scene, { width, height }));
  }, [assets, design, hiddenStickerIndex, width, height, replacePicture]);

  const handleLoad = useEffectEvent(() => onLoad?.());
  useEffect(() => {
    if (isLoaded) handleLoad();
  }, [isLoaded]);

  return (
    <View
      className="overflow-hidden pointer-events-none"
      style={{ width, height }}
    >
      {picture && (
        <SkiaPictureView
          picture={picture}
          style={getCanvasStyle(width, height)}
        />
      )}
      {!isLoaded && !hasFailed && pendingCellRect && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.muted}
          style={getRectStyle(pendingCellRect, width / geometry.width)}
        />
      )}
    </View>
  );
};
