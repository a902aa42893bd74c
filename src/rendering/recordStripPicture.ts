import { Skia, type SkPicture } from '@shopify/react-native-skia';

import { runWithDisposal } from '@/helpers/disposal';
import type { Size } from '@/helpers/rect';
import { computeStripGeometry } from '@/models/stripGeometry';

import { drawStrip, type StripScene } from './drawStrip';

/**
 * Records the strip at `size` for the GPU to draw. Recording touches no pixels. The picture holds
 * its own references to the images, and the caller disposes it.
 */
export const recordStripPicture = (
  scene: StripScene,
  { width, height }: Size,
): SkPicture =>
  runWithDisposal((track) => {
    const recorder = track(Skia.PictureRecorder());
    const canvas = recorder.beginRecording({ x: 0, y: 0, width, height });
    const scale = width / computeStripGeometry(scene.design).width;
    canvas.scale(scale, scale);
    drawStrip(canvas, scene);
    return recorder.finishRecordingAsPicture();
  });
