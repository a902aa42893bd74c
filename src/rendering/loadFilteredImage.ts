import type { SkImage } from '@shopify/react-native-skia';

import { runWithDisposalAsync } from '@/helpers/disposal';
import type { Size } from '@/helpers/rect';
import type { CellSource } from '@/models/cellSource';
import type { FilterId } from '@/models/filter';
import type { Services } from '@/services/services';

import { acquireCellImage } from './cellImageCache';
import { renderFilteredImage } from './drawPhoto';

/** Returns the crop of `source` at `size` with the filter applied. The caller disposes it. */
export const loadFilteredImage = (
  services: Pick<Services, 'files'>,
  source: CellSource,
  size: Size,
  filterId: FilterId,
): Promise<SkImage> =>
  runWithDisposalAsync(async (track) => {
    const { image } = track(await acquireCellImage(services, source, size));
    return renderFilteredImage(image, filterId);
  });
