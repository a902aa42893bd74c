import { layOutSheet, type PrintTile } from '@/models/printTile';
import type { Strip } from '@/models/strip';
import { UnreadableCutError } from '@/rendering/loadCellImage';
import { loadStripAssets, type StripAssets } from '@/rendering/loadStripAssets';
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
 * Loads the cuts of a tile at their printed size, for the caller to dispose.
 * Rejects with `UnreadableStripError` for an unreadable cut.
 */
export const loadTileAssets = (
  services: Services,
  { strip, scale }: PrintTile<Strip>,
): Promise<StripAssets> =>
  loadStripAssets(services, strip, getStripCellSources(strip), scale).catch(
    (error: unknown) => {
      throw error instanceof UnreadableCutError
        ? new UnreadableStripError(strip.id, error)
        : error;
    },
  );
