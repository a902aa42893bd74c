import type { SkImage } from '@shopify/react-native-skia';

import { layOutSheet, type PrintTile } from '@/models/printTile';
import type { Strip } from '@/models/strip';
import { UnreadableCutError } from '@/rendering/loadCellImage';
import { renderPrintTile } from '@/rendering/print/renderPrintTile';
import type { Services } from '@/services/services';

import { readStrip } from '../readStrip';
import { getStripCellSources } from '../stripPaths';

export class UnreadableStripError extends Error {
  readonly stripId: string;

  constructor(stripId: string, cause: unknown) {
    super(`The record or a cut of strip "${stripId}" is unreadable`, { cause });
    this.name = 'UnreadableStripError';
    this.stripId = stripId;
  }
}

/** Lays out one sheet, with a tile for each of `stripIds`. Rejects with `UnreadableStripError`. */
export const loadPrintTiles = async (
  services: Services,
  stripIds: readonly string[],
): Promise<PrintTile<Strip>[]> => {
  const strips = await Promise.all(
    stripIds.map((stripId) =>
      readStrip(services, stripId).catch((error: unknown) => {
        throw new UnreadableStripError(stripId, error);
      }),
    ),
  );
  return layOutSheet(strips);
};

/**
 * Returns the picture of `tile`, which the caller disposes. The tiles of a sheet have one size, so
 * those of the same strip can share it. Rejects with `UnreadableStripError` for an unreadable cut.
 */
export const loadTileImage = (
  services: Services,
  tile: PrintTile<Strip>,
  resolution: number,
): Promise<SkImage> =>
  renderPrintTile(
    services,
    tile,
    getStripCellSources(tile.strip),
    resolution,
  ).catch((error: unknown) => {
    throw error instanceof UnreadableCutError
      ? new UnreadableStripError(tile.strip.id, error)
      : error;
  });
