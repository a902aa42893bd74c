import { useEffect, useEffectEvent } from 'react';

import { startAbortableTask } from '@/helpers/startAbortableTask';
import { getCaptionText } from '@/models/caption';
import type { CellSource } from '@/models/cellSource';
import type { Design } from '@/models/design';
import { loadStripAssets, type StripAssets } from '@/rendering/loadStripAssets';

import { useDisposableState } from './useDisposableState';
import { useServices } from './useServices';

/** A phone shows a strip at about its 1× size. A fixed scale means that no resize decodes again. */
const PREVIEW_SCALE = 1;

interface Options {
  design: Design;
  sources: readonly (CellSource | null)[];
  onError: (error: unknown) => void;
}

/** Returns null until the first load ends. During a later load it returns the previous assets. */
export const useStripAssets = ({
  design,
  sources,
  onError,
}: Options): StripAssets | null => {
  const services = useServices();
  const [assets, replaceAssets] = useDisposableState<StripAssets>();
  const { layoutId, caption } = design;
  const requestKey = JSON.stringify([
    layoutId,
    sources,
    caption.font,
    getCaptionText(caption),
  ]);

  const loadAssets = useEffectEvent(async (signal: AbortSignal) => {
    const loadedAssets = await loadStripAssets(
      services,
      design,
      sources,
      PREVIEW_SCALE,
    );
    if (signal.aborted) loadedAssets.dispose();
    else replaceAssets(loadedAssets);
  });
  const handleError = useEffectEvent(onError);

  useEffect(
    () =>
      startAbortableTask(
        (signal) => loadAssets(signal),
        (error) => handleError(error),
      ),
    [requestKey],
  );

  return assets;
};
