import type { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';

import { loadPrintTiles, loadTileAssets } from '@/actions/print/loadPrintTiles';
import { runWithDisposal } from '@/helpers/disposal';
import { disposeOnAbort } from '@/helpers/disposeOnAbort';
import { startAbortableTask } from '@/helpers/startAbortableTask';
import type { PrintTile } from '@/models/printTile';
import type { Strip } from '@/models/strip';
import { encodeDataUri } from '@/rendering/encodeDataUri';
import { renderPrintTile } from '@/rendering/print/renderPrintTile';

import { useServices } from '../useServices';

/** 720 × 1080 pixels for a sheet, about its size on a phone's screen. */
const PREVIEW_RESOLUTION = 0.6;

interface PrintPreview {
  /** Empty until the records are read. */
  tiles: readonly PrintTile<Strip>[];
  /** Grows by one strip at a time. */
  uriByStripId: ReadonlyMap<string, string>;
  failure: { error: unknown } | null;
  retry: () => void;
}

/**
 * Renders the tiles of one sheet. `stripIds` is read once, so key the component by it.
 * Sheets that share `mutex` render in turn, and so do not slow the visible one.
 */
export const usePrintPreview = (
  stripIds: readonly string[],
  mutex: Mutex,
): PrintPreview => {
  const services = useServices();
  const [initialStripIds] = useState(stripIds);
  const [tiles, setTiles] = useState<PrintPreview['tiles']>([]);
  const [uriByStripId, setUriByStripId] = useState(new Map<string, string>());
  const [failure, setFailure] = useState<PrintPreview['failure']>(null);

  useEffect(() => {
    if (failure) return undefined;

    const renderTiles = async (signal: AbortSignal): Promise<void> => {
      if (signal.aborted) return;
      const loadedTiles = await loadPrintTiles(services, initialStripIds);
      setTiles(loadedTiles);
      const uris = new Map<string, string>();
      for (const tile of loadedTiles) {
        if (signal.aborted) return;
        if (uris.has(tile.strip.id)) continue;
        const assets = await loadTileAssets(services, tile);
        // Held while the sheet is mounted, so that saving it decodes no cut again.
        disposeOnAbort(signal, assets);
        if (signal.aborted) return;
        const uri = runWithDisposal((track) =>
          encodeDataUri(
            track(renderPrintTile(tile, assets, PREVIEW_RESOLUTION)),
          ),
        );
        uris.set(tile.strip.id, uri);
        setUriByStripId(new Map(uris));
      }
    };

    return startAbortableTask(
      (signal) => mutex.runExclusive(() => renderTiles(signal)),
      (error) => setFailure({ error }),
    );
  }, [services, initialStripIds, mutex, failure]);

  return { tiles, uriByStripId, failure, retry: () => setFailure(null) };
};
