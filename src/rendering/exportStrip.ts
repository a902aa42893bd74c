import { type SkImage } from '@shopify/react-native-skia';

import { runWithDisposalAsync } from '@/helpers/disposal';
import { scaleSize } from '@/helpers/scaleSize';
import { waitForNextFrame } from '@/helpers/waitForNextFrame';
import type { CellSource } from '@/models/cellSource';
import type { Design, ExportOptions } from '@/models/design';
import { choosePreviewScale } from '@/models/previewScale';
import { computeStripGeometry } from '@/models/stripGeometry';

import { drawStrip } from './drawStrip';
import { BASE_DPI, type EncodedImage, encodeImage } from './encodeImage';
import { encodeThumbnail } from './encodeThumbnail';
import { UnreadableCutError } from './loadCellImage';
import { loadStripAssets, type RenderingServices } from './loadStripAssets';
import { renderImage } from './renderImage';

export interface StripExport {
  image: EncodedImage;
  /** Always a JPEG. */
  thumbnail: EncodedImage;
  /** The scale of `image`: 1 when a 2× export ran out of memory. */
  scale: ExportOptions['scale'];
}

interface RenderOptions extends ExportOptions {
  /** The size of the cell images, as a multiple of the layout's cell size. */
  cellScale: number;
}

const renderStrip = (
  services: RenderingServices,
  design: Design,
  sources: readonly CellSource[],
  { format, scale, cellScale }: RenderOptions,
): Promise<SkImage> =>
  runWithDisposalAsync(async (track) => {
    const assets = track(
      await loadStripAssets(services, design, sources, cellScale),
    );
    await waitForNextFrame();
    const { width, height } = computeStripGeometry(design);
    // JPEG has no transparency, so its corners take the frame's colour.
    const bleedRect =
      format === 'jpg' ? { x: 0, y: 0, width, height } : undefined;
    return renderImage(scaleSize({ width, height }, scale), (canvas) => {
      canvas.scale(scale, scale);
      drawStrip(canvas, { design, assets, bleedRect });
    });
  });

const exportAtScale = (
  services: RenderingServices,
  design: Design,
  sources: readonly CellSource[],
  options: RenderOptions,
): Promise<StripExport> =>
  runWithDisposalAsync(async (track) => {
    const { format, scale } = options;
    const stripImage = track(
      await renderStrip(services, design, sources, options),
    );
    await waitForNextFrame();
    return {
      // Both scales print at the same physical size.
      image: encodeImage(stripImage, format, BASE_DPI * scale),
      thumbnail: encodeThumbnail(stripImage, design),
      scale,
    };
  });

/**
 * Renders and encodes a strip and its thumbnail. Rejects with `UnreadableCutError` when a cut is
 * missing or corrupt. Any other failure at 2× is retried at 1×, because a surface, a snapshot and
 * an encoder each report exhausted memory in a different way.
 */
export const exportStrip = async (
  services: RenderingServices,
  design: Design,
  sources: readonly CellSource[],
  { format, scale }: ExportOptions,
): Promise<StripExport> => {
  try {
    const options = { format, scale, cellScale: scale };
    return await exportAtScale(services, design, sources, options);
  } catch (error) {
    if (scale === 1 || error instanceof UnreadableCutError) throw error;
    // The preview holds these cell images, so the retry needs no memory for decoding.
    const cellScale = choosePreviewScale(design.layoutId, scale);
    return exportAtScale(services, design, sources, {
      format,
      scale: 1,
      cellScale,
    });
  }
};
