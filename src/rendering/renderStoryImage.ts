import { BlurStyle, type SkCanvas, Skia } from '@shopify/react-native-skia';

import { runWithDisposal, runWithDisposalAsync } from '@/helpers/disposal';
import { computeContainedRect, type Rect } from '@/helpers/rect';
import { waitForNextFrame } from '@/helpers/waitForNextFrame';
import type { CellSource } from '@/models/cellSource';
import type { Design } from '@/models/design';
import { type Frame, resolveFrame } from '@/models/frame';
import { getStoryColors } from '@/models/storyColors';
import { computeStripGeometry } from '@/models/stripGeometry';

import { createColorPaint } from './createPaint';
import { drawGradient, drawSlantedHalf } from './drawFrame';
import { drawStrip } from './drawStrip';
import { type EncodedImage, encodeImage } from './encodeImage';
import { loadStripAssets, type RenderingServices } from './loadStripAssets';
import { renderImage } from './renderImage';

const STORY_RECT = { x: 0, y: 0, width: 1080, height: 1920 };

/** Story viewers cover about 250 pixels at the top and at the bottom with their controls. */
const SAFE_SIZE = { width: 900, height: 1420 };

/** A wide ambient shadow and a tight contact shadow. Lengths are pixels. */
const SHADOWS = [
  { offsetY: 28, sigma: 36, color: '#00000047' },
  { offsetY: 4, sigma: 5, color: '#00000033' },
];

const drawBackground = (canvas: SkCanvas, frame: Frame): void => {
  const colors = getStoryColors(frame);
  if (frame.style === 'duotone') {
    canvas.drawColor(Skia.Color(colors[0]));
    drawSlantedHalf(canvas, colors[1], STORY_RECT);
  } else {
    drawGradient(canvas, colors, STORY_RECT.height);
  }
};

const drawShadows = (canvas: SkCanvas, rect: Rect, radius: number): void =>
  runWithDisposal((track) => {
    for (const { offsetY, sigma, color } of SHADOWS) {
      const paint = createColorPaint(track, color);
      paint.setMaskFilter(
        track(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, sigma, true)),
      );
      canvas.drawRRect(
        { rect: { ...rect, y: rect.y + offsetY }, rx: radius, ry: radius },
        paint,
      );
    }
  });

/** Returns a 1080×1920 JPEG of the strip, centred on a background in the colours of its frame. */
export const renderStoryImage = (
  services: RenderingServices,
  design: Design,
  sources: readonly CellSource[],
): Promise<EncodedImage> =>
  runWithDisposalAsync(async (track) => {
    const geometry = computeStripGeometry(design);
    const { width, height } = computeContainedRect(geometry, SAFE_SIZE);
    const x = (STORY_RECT.width - width) / 2;
    const y = (STORY_RECT.height - height) / 2;
    const scale = width / geometry.width;
    const assets = track(
      await loadStripAssets(services, design, sources, scale),
    );
    await waitForNextFrame();

    const storyImage = renderImage(STORY_RECT, (canvas) => {
      drawBackground(canvas, resolveFrame(design));
      drawShadows(canvas, { x, y, width, height }, design.radius * scale);
      canvas.translate(x, y);
      canvas.scale(scale, scale);
      drawStrip(canvas, { design, assets });
    });
    return encodeImage(track(storyImage), 'jpg');
  });
