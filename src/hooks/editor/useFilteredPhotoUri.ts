import { useEffect, useState } from 'react';

import { startAbortableTask } from '@/helpers/startAbortableTask';
import type { CellSource } from '@/models/cellSource';
import type { FilterId } from '@/models/filter';
import { renderPhotoUri } from '@/rendering/renderPhotoUri';

import { useServices } from '../useServices';

/** Returns the whole photo of `source` with its filter, or without it until that has been rendered. */
export const useFilteredPhotoUri = (
  { path, width, height }: CellSource,
  filterId: FilterId,
): string => {
  const services = useServices();
  const key = `${path}:${filterId}`;
  const [result, setResult] = useState<{ key: string; uri: string } | null>(
    null,
  );

  useEffect(() => {
    if (filterId === 'none') return undefined;
    return startAbortableTask(
      async (signal) => {
        const uri = await renderPhotoUri(
          services,
          { path, width, height },
          filterId,
        );
        if (!signal.aborted) setResult({ key, uri });
      },
      // The unfiltered photo is enough to choose a crop.
      () => setResult(null),
    );
  }, [services, key, path, width, height, filterId]);

  return result?.key === key ? result.uri : services.files.getUri(path);
};
