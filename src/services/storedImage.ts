import type { Size } from '@/helpers/rect';

export interface ImageOutput {
  /** A `FileService` path whose directory exists. */
  outputPath: string;
  /** A larger image is scaled down to this longest edge. A smaller one is never upscaled. */
  maxEdgePx: number;
}

/** An upright, opaque JPEG without location data. */
export interface StoredImage extends Size {
  bytes: number;
}
