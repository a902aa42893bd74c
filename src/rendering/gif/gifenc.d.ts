/** gifenc ships no types. These cover the part of its API that the project calls. */
declare module 'gifenc' {
  /** Up to 256 entries of red, green and blue, each from 0 to 255. */
  type Palette = number[][];

  interface FrameOptions {
    palette: Palette;
    /** In milliseconds, rounded to 10. */
    delay?: number;
    /** 0 loops forever and -1 plays once. Only the first frame's value counts. */
    repeat?: number;
  }

  interface Encoder {
    writeFrame: (
      indices: Uint8Array,
      width: number,
      height: number,
      options: FrameOptions,
    ) => void;
    stream: { writeBytes: (bytes: Uint8Array) => void };
    finish: () => void;
    bytes: () => Uint8Array;
  }

  /** With `auto` false, `writeFrame` writes no file header before the first frame. */
  export const GIFEncoder: (options?: { auto: boolean }) => Encoder;
  export const quantize: (rgba: Uint8Array, maxColorCount: number) => Palette;
  export const applyPalette: (rgba: Uint8Array, palette: Palette) => Uint8Array;
}
