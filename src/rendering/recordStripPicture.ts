import type { SkPicture } from '@shopify/react-native-skia';

import type { Size } from '@/helpers/rect';
import { computeStripGeometry } from '@/models/stripGeometry';

import { drawStrip, type StripScene } from './drawStrip';
import { recordPicture } from './recordPicture';

/** Records the strip at `size` for the GPU to draw. The caller disposes the picture. */
export const recordStripPicture = (scene: StripScene, size: Size): SkPicture =>
  recordPicture(size, (canvas) => {
    const scale = size.width / computeStripGeometry(scene.design).width;
    canvas.scale(scale, scale);
    drawStrip(canvas, scene);
  });
