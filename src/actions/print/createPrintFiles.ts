import type { SkImage } from '@shopify/react-native-skia';

import { runWithDisposalAsync } from '@/helpers/disposal';
import { waitForNextFrame } from '@/helpers/waitForNextFrame';
import { type ExportFile, formatExportFileName } from '@/models/exportFileName';
import type { PrintTile } from '@/models/printTile';
import type { Strip } from '@/models/strip';
import {
  encodePrintSheet,
  type RenderedTile,
} from '@/rendering/print/encodePrintSheet';
import { renderPrintTile } from '@/rendering/print/renderPrintTile';
import type { Services } from '@/services/services';

import type { BatchOptions } from '../exportFiles';
import { deleteExportFiles, writeExportFile } from '../writeExportFile';
import { loadPrintTiles, loadTileAssets } from './loadPrintTiles';

const PRINT_RESOLUTION = 1;

export interface PrintRequest {
  /** The strip id of each tile of each sheet, from `splitIntoSheets`. */
  sheets: readonly (readonly string[])[];
  hasCutMarks: boolean;
}

const loadTileImage = (
  services: Services,
  tile: PrintTile<Strip>,
): Promise<SkImage> =>
  runWithDisposalAsync(async (track) => {
    const assets = track(await loadTileAssets(services, tile));
    // Lets the progress show, since cuts that the preview holds load without yielding.
    await waitForNextFrame();
    return renderPrintTile(tile, assets, PRINT_RESOLUTION);
  });

/** Returns null after an abort. */
const renderSheet = (
  services: Services,
  stripIds: readonly string[],
  hasCutMarks: boolean,
  { onProgress, signal }: BatchOptions,
): Promise<Uint8Array | null> =>
  runWithDisposalAsync(async (track) => {
    // The tiles of a sheet have one size, so those of the same strip share an image.
    const imageByStripId = new Map<string, SkImage>();
    const renderedTiles: RenderedTile[] = [];
    for (const tile of await loadPrintTiles(services, stripIds)) {
      const image =
        imageByStripId.get(tile.strip.id) ??
        track(await loadTileImage(services, tile));
      if (signal?.aborted) return null;
      imageByStripId.set(tile.strip.id, image);
      renderedTiles.push({ ...tile, image });
      onProgress?.(renderedTiles.length);
    }
    return encodePrintSheet(renderedTiles, hasCutMarks);
  });

/**
 * Writes each sheet to a temporary file before it starts the next, so memory does not grow with the
 * sheet count. Progress counts tiles. After an abort or a failure no file remains, and an abort
 * resolves with an empty list.
 */
export const createPrintFiles = async (
  services: Services,
  { sheets, hasCutMarks }: PrintRequest,
  { onProgress, signal }: BatchOptions = {},
): Promise<ExportFile[]> => {
  const fileName = formatExportFileName(new Date(), 'jpg', 'Print');
  const files: ExportFile[] = [];
  let isComplete = false;
  try {
    for (const stripIds of sheets) {
      const previousTileCount = files.length * stripIds.length;
      const bytes = await renderSheet(services, stripIds, hasCutMarks, {
        signal,
        onProgress: (tileCount) => onProgress?.(previousTileCount + tileCount),
      });
      if (!bytes) return [];
      files.push(await writeExportFile(services, fileName, bytes));
    }
    isComplete = true;
    return files;
  } finally {
    if (!isComplete) await deleteExportFiles(services, files);
  }
};
