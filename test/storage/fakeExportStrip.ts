const createImage = (label, design) => ({
  bytes: new Uint8Array(Buffer.from(`${label} ${JSON.stringify(design)}`)),
  width: 60,
  height: 180,
});

/** Replaces rendering in tests that save hundreds of times. The bytes differ with the design. */
export const exportStrip = jest.fn(
  async (_services, design, _sources, { scale }) => ({
    image: createImage('image', design),
    thumbnail: createImage('thumbnail', design),
    scale,
  }),
);
