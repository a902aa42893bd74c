import { useEffect, useEffectEvent } from 'react';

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
  onLoad?: () => void;
  onError: (error: unknown) => void;
}

/** Returns null until the first load ends. During a later load it returns the previous assets. */
export const useStripAssets = ({
  design,
  sources,
  onLoad,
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

  const loadAssets = useEffectEvent(() =>
    loadStripAssets(services, design, sources, PREVIEW_SCALE),
  );
  const handleLoad = useEffectEvent((loadedAssets: StripAssets) => {
    replaceAssets(loadedAssets);
    onLoad?.();
  });
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    loadAssets().then(
      (loadedAssets) => {
        if (isCurrent) handleLoad(loadedAssets);
        else loadedAssets.dispose();
      },
      (error: unknown) => {
        if (isCurrent) handleError(error);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [requestKey]);

  return assets;
};
