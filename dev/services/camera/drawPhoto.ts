import type { Size } from '@/helpers/rect';
import { computeContainedRect, limitLongestEdge } from '@/helpers/rect';

import { drawJpeg, type Jpeg } from '../../browser/drawJpeg';

/** What the preview shows. The photo is drawn from the same values. */
export interface CameraView {
  /** The size of a full-resolution photo, in the interface's orientation. */
  sensorSize: Size;
  zoom: number;
  isMirrored: boolean;
  /** A multiplier: 1 leaves the picture unchanged. */
  brightness: number;
}

export type FrameSource = HTMLImageElement | HTMLVideoElement;

const getSourceSize = (source: FrameSource): Size =>
  source instanceof HTMLVideoElement
    ? { width: source.videoWidth, height: source.videoHeight }
    : { width: source.naturalWidth, height: source.naturalHeight };

/** Draws the centre of `source` at the sensor's aspect ratio, as `object-fit: cover` shows it. */
export const drawPhoto = (
  source: FrameSource,
  { sensorSize, zoom, isMirrored, brightness }: CameraView,
  maxEdgePx: number,
): Jpeg => {
  const sourceSize = getSourceSize(source);
  const visibleRect = computeContainedRect(sensorSize, sourceSize);
  const size = limitLongestEdge(visibleRect, maxEdgePx);
  const scale = (zoom * size.width) / visibleRect.width;
  return drawJpeg(size, (context) => {
    if (brightness !== 1) context.filter = `brightness(${brightness})`;
    context.translate(size.width / 2, size.height / 2);
    context.scale(isMirrored ? -scale : scale, scale);
    context.drawImage(source, -sourceSize.width / 2, -sourceSize.height / 2);
  });
};
