import { runWithDisposalAsync } from '@/helpers/disposal';
import { waitForNextFrame } from '@/helpers/waitForNextFrame';
import type { CellSource } from '@/models/cellSource';
import { type ExportFile, formatExportFileName } from '@/models/exportFileName';
import type { FilterId } from '@/models/filter';
import { computeGifSize, type GifPlayback, orderGifFrames } from '@/models/gif';
import type { Strip } from '@/models/strip';
import { createGifFrame, type GifFrame } from '@/rendering/gif/createGifFrame';
import { createGifWriter } from '@/rendering/gif/createGifWriter';
import { loadFilteredImage } from '@/rendering/loadFilteredImage';
import { readPixels } from '@/rendering/readPixels';
import type { Services } from '@/services/services';

import type { BatchOptions } from './exportFiles';
import { getStripCellSources } from './stripPaths';
import { writeExportFile } from './writeExportFile';

/** The encoded frames of one strip, about 0.6 MB each. */
export type GifFrameCache = Map<string, GifFrame>;

interface GifRequest {
  strip: Strip;
  filterId: FilterId;
  playback: GifPlayback;
  /** Pass the same cache with each request for `strip`, so that no frame is encoded twice. */
  frameCache: GifFrameCache;
}

const loadFrame = async (
  services: Services,
  source: CellSource,
  { strip, filterId, frameCache }: GifRequest,
): Promise<GifFrame> => {
  const cacheKey = `${filterId}:${source.path}`;
  const cachedFrame = frameCache.get(cacheKey);
  if (cachedFrame) return cachedFrame;

  const size = computeGifSize(strip.layoutId);
  const rgba = await runWithDisposalAsync(async (track) =>
    readPixels(
      track(await loadFilteredImage(services, source, size, filterId)),
    ),
  );
  const frame = createGifFrame(rgba, size);
  frameCache.set(cacheKey, frame);
  return frame;
};

/**
 * Writes the strip's cuts to a temporary GIF, and resolves with null after an abort.
 * Progress counts frames. Rejects with `UnreadableCutError` when a cut is missing or corrupt.
 */
export const createGifFile = async (
  services: Services,
  request: GifRequest,
  { onProgress, signal }: BatchOptions = {},
): Promise<ExportFile | null> => {
  const { strip, playback } = request;
  const sources = orderGifFrames(getStripCellSources(strip), playback);
  const writer = createGifWriter(playback);

  // Lets the busy state show, since a cut that the preview holds loads without yielding.
  await waitForNextFrame();
  for (const [index, source] of sources.entries()) {
    writer.writeFrame(await loadFrame(services, source, request));
    onProgress?.(index + 1);
    // Lets the progress show, and a tap on Cancel arrive.
    await waitForNextFrame();
    if (signal?.aborted) return null;
  }

  const fileName = formatExportFileName(new Date(strip.createdAt), 'gif');
  return writeExportFile(services, fileName, writer.finish());
};
