import { runWithDisposalAsync } from '@/helpers/disposal';
import { limitLongestEdge } from '@/helpers/rect';
import type { CellSource } from '@/models/cellSource';
import { DEFAULT_CROP } from '@/models/crop';
import type { FilterId } from '@/models/filter';
import type { Services } from '@/services/services';

import { encodeDataUri } from './encodeDataUri';
import { loadFilteredImage } from './loadFilteredImage';

/** About the width of a phone's screen. */
const MAX_EDGE_PX = 1080;

/** Returns a data URI of the uncropped `photo` with its filter, for choosing a crop. */
export const renderPhotoUri = (
  services: Pick<Services, 'files'>,
  photo: Omit<CellSource, 'crop'>,
  filterId: FilterId,
): Promise<string> =>
  runWithDisposalAsync(async (track) => {
    const source = { ...photo, crop: DEFAULT_CROP };
    const size = limitLongestEdge(photo, MAX_EDGE_PX);
    const image = await loadFilteredImage(services, source, size, filterId);
    return encodeDataUri(track(image));
  });
