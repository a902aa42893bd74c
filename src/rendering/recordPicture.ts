import {
  type SkCanvas,
  Skia,
  type SkPicture,
} from '@shopify/react-native-skia';

import { runWithDisposal } from '@/helpers/disposal';
import type { Size } from '@/helpers/rect';

/**
 * Records what `draw` draws within `size`, and touches no pixels. The picture holds its own
 * references to images and paints, and the caller disposes it.
 */
export const recordPicture = (
  { width, height }: Size,
  draw: (canvas: SkCanvas) => void,
): SkPicture =>
  runWithDisposal((track) => {
    const recorder = track(Skia.PictureRecorder());
    draw(recorder.beginRecording({ x: 0, y: 0, width, height }));
    return recorder.finishRecordingAsPicture();
  });
