import type { Size } from '@/helpers/rect';
import type { FileService } from '@/services/file.service';
import type { StoredImage } from '@/services/storedImage';

const JPEG_QUALITY = 0.9;

export interface Jpeg extends Size {
  data: Uint8Array;
}

/** Calls `draw` on a white canvas of `size`, and encodes the result. */
export const drawJpeg = (
  size: Size,
  draw: (context: CanvasRenderingContext2D) => void,
): Jpeg => {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser provides no 2D canvas context');
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  draw(context);
  // `toBlob` waits for idle time, which can take seconds while the page animates.
  const dataUrl = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  const binaryText = atob(dataUrl.slice(dataUrl.indexOf(',') + 1));
  // `Uint8Array.from` iterates a string slowly enough to delay the countdown.
  const data = new Uint8Array(binaryText.length).map((_, index) =>
    binaryText.charCodeAt(index),
  );
  return { ...size, data };
};

export const writeJpeg = async (
  files: FileService,
  outputPath: string,
  { data, ...size }: Jpeg,
): Promise<StoredImage> => {
  await files.writeBytes(outputPath, data);
  return { ...size, bytes: data.length };
};
