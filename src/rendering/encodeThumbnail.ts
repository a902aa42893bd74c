import {
  FilterMode,
  MipmapMode,
  type SkImage,
} from '@shopify/react-native-skia';

import { runWithDisposal } from '@/helpers/disposal';
import { limitLongestEdge } from '@/helpers/rect';
import type { Design } from '@/models/design';
import { resolveFrame } from '@/models/frame';
import { computeStripGeometry } from '@/models/stripGeometry';

import { drawFrame } from './drawFrame';
import { type EncodedImage, encodeImage } from './encodeImage';
import { renderImage } from './renderImage';

/** A tile of the Library's three-column grid is up to 200 points tall, at 3 pixels a point. */
export const THUMBNAIL_EDGE_PX = 600;

/** Reduces an exported strip of either scale to a JPEG. The frame fills a PNG's transparent corners. */
export const encodeThumbnail = (
  stripImage: SkImage,
  design: Design,
): EncodedImage =>
  runWithDisposal((track) => {
    const geometry = computeStripGeometry(design);
    const { width, height } = geometry;
    const size = limitLongestEdge(geometry, THUMBNAIL_EDGE_PX);
    const thumbnail = renderImage(size, (canvas) => {
      canvas.scale(size.width / width, size.height / height);
      const bounds = { x: 0, y: 0, width, height };
      drawFrame(canvas, resolveFrame(design), geometry, bounds);
      canvas.scale(width / stripImage.width(), height / stripImage.height());
      canvas.drawImageOptions(
        stripImage,
        0,
        0,
        FilterMode.Linear,
        MipmapMode.Nearest,
      );
    });
    return encodeImage(track(thumbnail), 'jpg');
  });
