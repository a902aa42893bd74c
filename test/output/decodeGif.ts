import sharp from 'sharp';

/** Decodes with libvips, a reader that is independent of gifenc. */
export const decodeGif = async (bytes) => {
  const file = Buffer.from(bytes);
  const image = sharp(file, { animated: true });
  const { width, pageHeight, height, pages, delay, loop } =
    await image.metadata();
  const frameHeight = pageHeight ?? height;
  const pixels = await image.ensureAlpha().raw().toBuffer();
  const frames = Array.from({ length: pages }, (_, frameIndex) => ({
    getPixel: (x, y) => {
      const row = frameIndex * frameHeight + Math.floor(y);
      const offset = (row * width + Math.floor(x)) * 4;
      return [...pixels.subarray(offset, offset + 4)];
    },
  }));
  return {
    width,
    height: frameHeight,
    frames,
    delaysMs: delay,
    /** 0 is forever. */
    playCount: loop,
    hasLoopExtension: file.includes('NETSCAPE2.0'),
  };
};
