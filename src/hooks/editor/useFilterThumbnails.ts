import { useEffect, useEffectEvent, useState } from 'react';

import { startAbortableTask } from '@/helpers/startAbortableTask';
import type { CellSource } from '@/models/cellSource';
import {
  type FilterThumbnailUris,
  renderFilterThumbnails,
} from '@/rendering/renderFilterThumbnails';

import { useServices } from '../useServices';

interface FilterThumbnails {
  /** Null until the first set is ready. A set stays until the next one replaces it. */
  uris: FilterThumbnailUris | null;
  hasFailed: boolean;
}

/** Renders `source` through every filter, for the Editor's picker. */
export const useFilterThumbnails = (
  source: CellSource | null,
): FilterThumbnails => {
  const services = useServices();
  const [thumbnails, setThumbnails] = useState<FilterThumbnails>({
    uris: null,
    hasFailed: false,
  });
  const sourceKey = JSON.stringify(source);
  const renderThumbnails = useEffectEvent(async (signal: AbortSignal) => {
    if (!source) return;
    const uris = await renderFilterThumbnails(services, source);
    if (!signal.aborted) setThumbnails({ uris, hasFailed: false });
  });

  useEffect(
    () =>
      startAbortableTask(
        (signal) => renderThumbnails(signal),
        () => setThumbnails({ uris: null, hasFailed: true }),
      ),
    [sourceKey],
  );

  return thumbnails;
};
