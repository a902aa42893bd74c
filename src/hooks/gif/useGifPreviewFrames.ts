import { useEffect, useState } from 'react';

import { getStripCellSources } from '@/actions/stripPaths';
import { runWithDisposal } from '@/helpers/disposal';
import { disposeOnAbort } from '@/helpers/disposeOnAbort';
import { startAbortableTask } from '@/helpers/startAbortableTask';
import type { FilterId } from '@/models/filter';
import { computeGifSize } from '@/models/gif';
import type { Strip } from '@/models/strip';
import { acquireCellImage } from '@/rendering/cellImageCache';
import { renderFilteredImage } from '@/rendering/drawPhoto';
import { encodeDataUri } from '@/rendering/encodeDataUri';

import { useServices } from '../useServices';

interface GifPreviewFrames {
  /** In cut order. The list grows as cuts load, and a new filter replaces its entries one by one. */
  uris: readonly string[];
  hasFailed: boolean;
  retry: () => void;
}

/** Renders each cut as the GIF shows it, without the cost of a palette. */
export const useGifPreviewFrames = (
  strip: Strip,
  filterId: FilterId,
): GifPreviewFrames => {
  const services = useServices();
  const [uris, setUris] = useState<readonly string[]>([]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return undefined;
    const size = computeGifSize(strip.layoutId);

    const loadFrames = async (signal: AbortSignal): Promise<void> => {
      for (const [index, source] of getStripCellSources(strip).entries()) {
        const cut = await acquireCellImage(services, source, size);
        // Held while the preview shows, so that encoding the GIF decodes no cut again.
        disposeOnAbort(signal, cut);
        if (signal.aborted) return;
        const uri = runWithDisposal((track) =>
          encodeDataUri(track(renderFilteredImage(cut.image, filterId))),
        );
        setUris((previousUris) => [
          ...previousUris.slice(0, index),
          uri,
          ...previousUris.slice(index + 1),
        ]);
      }
    };

    return startAbortableTask(loadFrames, () => setHasFailed(true));
  }, [services, strip, filterId, hasFailed]);

  return { uris, hasFailed, retry: () => setHasFailed(false) };
};
