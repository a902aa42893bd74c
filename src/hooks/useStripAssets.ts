import { useEffect, useEffectEvent } from 'react';

import { startAbortableTask } from '@/helpers/startAbortableTask';
import { getCaptionText } from '@/models/caption';
import type { CellSource } from '@/models/cellSource';
import type { Design } from '@/models/design';
import { loadStripAssets, type StripAssets } from '@/rendering/loadStripAssets';

import { useDisposableState } from './useDisposableState';
import { useServices } from './useServices';

interface Options {
  design: Design;
  sources: readonly (CellSource | null)[];
  /** The size of the cell images, as a multiple of the layout's cell size. */
  scale: number;
  onError: (error: unknown) => void;
}

interface PreviewAssets extends StripAssets {
  /** The cell that the first load fills next, or null once it has filled them all. */
  pendingCellIndex: number | null;
}

/**
 * The first load returns null, then assets without a cut, and then one more cut at a time.
 * During a later load it returns the previous assets.
 */
export const useStripAssets = ({
  design,
  sources,
  scale,
  onError,
}: Options): PreviewAssets | null => {
  const services = useServices();
  const [assets, replaceAssets] = useDisposableState<PreviewAssets>();
  const { layoutId, caption } = design;
  const requestKey = JSON.stringify([
    layoutId,
    sources,
    scale,
    caption.font,
    getCaptionText(caption),
  ]);

  const loadAssets = useEffectEvent(async (signal: AbortSignal) => {
    const isFirstLoad = assets?.pendingCellIndex !== null;
    const initialCutCount = isFirstLoad ? 0 : sources.length;
    // Each pass shares the images of the previous one, so it decodes one cut.
    for (
      let cutCount = initialCutCount;
      cutCount <= sources.length;
      cutCount += 1
    ) {
      const loadedAssets = await loadStripAssets(
        services,
        design,
        sources.map((source, index) => (index < cutCount ? source : null)),
        scale,
      );
      if (signal.aborted) {
        loadedAssets.dispose();
        return;
      }
      const pendingCellIndex = cutCount < sources.length ? cutCount : null;
      replaceAssets({ ...loadedAssets, pendingCellIndex });
    }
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
