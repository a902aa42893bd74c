import type { Size } from '@/helpers/rect';

import type { Crop } from './crop';

/** The photo behind one cell, from a draft or from a saved strip. The size is the whole photo's. */
export interface CellSource extends Size {
  /** A `FileService` path. */
  path: string;
  crop: Crop;
}
