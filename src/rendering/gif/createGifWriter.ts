import { GIFEncoder } from 'gifenc';

import type { GifPlayback } from '@/models/gif';

import type { GifFrame } from './createGifFrame';

interface GifWriter {
  writeFrame: (frame: GifFrame) => void;
  /** Returns the bytes of the file. */
  finish: () => Uint8Array;
}

const REPEAT_FOREVER = 0;
const REPEAT_NEVER = -1;

/** Where GIF89a keeps the delay in a frame's block, as a little-endian count of centiseconds. */
const DELAY_BYTE_OFFSET = 4;

/** Compression is half of the encoding time, so its result lives as long as the frame does. */
const blockByFrame = new WeakMap<GifFrame, Uint8Array>();

/** Returns `frame` as it appears in a file, in any position but the first. */
const getFrameBlock = (frame: GifFrame, delayMs: number): Uint8Array => {
  let block = blockByFrame.get(frame);
  if (!block) {
    const { indices, width, height, palette } = frame;
    const encoder = GIFEncoder({ auto: false });
    encoder.writeFrame(indices, width, height, { palette });
    block = encoder.bytes();
    blockByFrame.set(frame, block);
  }
  const delayCentiseconds = Math.round(delayMs / 10);
  new DataView(block.buffer).setUint16(
    DELAY_BYTE_OFFSET,
    delayCentiseconds,
    true,
  );
  return block;
};

export const createGifWriter = ({
  delayMs,
  isLooping,
}: GifPlayback): GifWriter => {
  const encoder = GIFEncoder();
  let hasHeader = false;

  return {
    writeFrame: (frame) => {
      if (hasHeader) {
        encoder.stream.writeBytes(getFrameBlock(frame, delayMs));
        return;
      }
      // gifenc writes the header and the loop extension together with the first frame.
      encoder.writeFrame(frame.indices, frame.width, frame.height, {
        palette: frame.palette,
        delay: delayMs,
        repeat: isLooping ? REPEAT_FOREVER : REPEAT_NEVER,
      });
      hasHeader = true;
    },
    finish: () => {
      encoder.finish();
      return encoder.bytes();
    },
  };
};
