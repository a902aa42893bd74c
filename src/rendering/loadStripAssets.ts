import type { SkImage } from '@shopify/react-native-skia';

import { createDisposalScope } from '@/helpers/disposal';
import { scaleSize } from '@/helpers/scaleSize';
import type { CellSource } from '@/models/cellSource';
import type { Design } from '@/models/design';
import { LAYOUTS } from '@/models/layout';
import type { Services } from '@/services/services';

import { type CaptionFonts, loadCaptionFonts } from './captionFonts';
import { acquireCellImage } from './cellImageCache';

export type RenderingServices = Pick<Services, 'files' | 'fonts'>;

/** Everything that `drawStrip` needs from files. */
export interface StripAssets {
  /** Cropped and unfiltered, in cell order. Null is an empty cell. */
  cellImages: (SkImage | null)[];
  fonts: CaptionFonts;
  dispose: () => void;
}

/**
 * Loads the caption's fonts, and the cuts one at a time at `scale` times the layout's cell size.
 * Rejects with `UnreadableCutError` when a cut is missing or corrupt.
 */
export const loadStripAssets = async (
  services: RenderingServices,
  { layoutId, caption }: Pick<Design, 'layoutId' | 'caption'>,
  sources: readonly (CellSource | null)[],
  scale: number,
): Promise<StripAssets> => {
  const cellSize = scaleSize(LAYOUTS[layoutId].cell, scale);
  const { track, dispose } = createDisposalScope();
  try {
    const cellImages: StripAssets['cellImages'] = [];
    for (const source of sources) {
      cellImages.push(
        source &&
          track(await acquireCellImage(services, source, cellSize)).image,
      );
    }
    const fonts = await loadCaptionFonts(services, caption);
    return { cellImages, fonts, dispose };
  } catch (error) {
    dispose();
    throw error;
  }
};
