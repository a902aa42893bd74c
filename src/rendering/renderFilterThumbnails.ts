import type { SkImage } from '@shopify/react-native-skia';

import { runWithDisposal, runWithDisposalAsync } from '@/helpers/disposal';
import { waitForNextFrame } from '@/helpers/waitForNextFrame';
import type { CellSource } from '@/models/cellSource';
import { FILTER_IDS, type FilterId } from '@/models/filter';
import type { Services } from '@/services/services';

import { renderFilteredImage } from './drawPhoto';
import { encodeDataUri } from './encodeDataUri';
import { loadCellImage } from './loadCellImage';

/** A 64-point swatch at 3 pixels a point. */
const THUMBNAIL_SIZE = { width: 192, height: 192 };

export type FilterThumbnailUris = Record<FilterId, string>;

const renderDataUri = (image: SkImage, filterId: FilterId): string =>
  runWithDisposal((track) =>
    encodeDataUri(track(renderFilteredImage(image, filterId))),
  );

/** Decodes `source` once, and returns a square data URI of it through each filter. */
export const renderFilterThumbnails = (
  services: Pick<Services, 'files'>,
  source: CellSource,
): Promise<FilterThumbnailUris> =>
  runWithDisposalAsync(async (track) => {
    const image = track(await loadCellImage(services, source, THUMBNAIL_SIZE));
    await waitForNextFrame();
    return Object.fromEntries(
      FILTER_IDS.map((filterId) => [filterId, renderDataUri(image, filterId)]),
    ) as FilterThumbnailUris;
  });
