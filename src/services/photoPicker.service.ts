import type { ImageOutput, StoredImage } from './storedImage';

export interface PickedPhoto {
  /** Null when the system does not report it. */
  name: string | null;
  /**
   * Transparent pixels become white. Rejects when the photo cannot be decoded or written. Call it
   * once: it deletes the picker's copy.
   */
  saveAsJpeg: (output: ImageOutput) => Promise<StoredImage>;
}

export interface PhotoPickerService {
  /** Opens the system picker, which needs no permission. Resolves with [] when the user cancels. */
  pickPhotos: (maxCount: number) => Promise<PickedPhoto[]>;
}
