const METRES_PER_INCH = 0.0254;

/** The 8-byte signature and the 25-byte IHDR chunk, which every PNG starts with. */
const PNG_HEADER_BYTE_COUNT = 33;
const PHYS_CHUNK_BYTE_COUNT = 21;
const PHYS_DATA_BYTE_COUNT = 9;
const PHYS_CHUNK_TYPE = 0x70485973;
const PHYS_UNIT_METRE = 1;

/** Skia starts a JPEG with a JFIF segment, whose unit and two densities are at this offset. */
const JFIF_UNIT_OFFSET = 13;
const JFIF_UNIT_INCH = 1;

const computeCrc32 = (bytes: Uint8Array): number => {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = crc & 1 ? (crc >>> 1) ^ 0xedb88320 : crc >>> 1;
    }
  }
  return ~crc >>> 0;
};

const createPhysChunk = (dpi: number): Uint8Array => {
  const pixelsPerMetre = Math.round(dpi / METRES_PER_INCH);
  const chunk = new Uint8Array(PHYS_CHUNK_BYTE_COUNT);
  const view = new DataView(chunk.buffer);
  view.setUint32(0, PHYS_DATA_BYTE_COUNT);
  view.setUint32(4, PHYS_CHUNK_TYPE);
  view.setUint32(8, pixelsPerMetre);
  view.setUint32(12, pixelsPerMetre);
  view.setUint8(16, PHYS_UNIT_METRE);
  view.setUint32(17, computeCrc32(chunk.subarray(4, 17)));
  return chunk;
};

/** Returns a copy of `png` with a pHYs chunk after its header. */
export const addPngDensity = (png: Uint8Array, dpi: number): Uint8Array => {
  const taggedPng = new Uint8Array(png.length + PHYS_CHUNK_BYTE_COUNT);
  taggedPng.set(png.subarray(0, PNG_HEADER_BYTE_COUNT));
  taggedPng.set(createPhysChunk(dpi), PNG_HEADER_BYTE_COUNT);
  taggedPng.set(
    png.subarray(PNG_HEADER_BYTE_COUNT),
    PNG_HEADER_BYTE_COUNT + PHYS_CHUNK_BYTE_COUNT,
  );
  return taggedPng;
};

/** Returns a copy of `jpeg` with `dpi` in its JFIF segment. */
export const addJpegDensity = (jpeg: Uint8Array, dpi: number): Uint8Array => {
  const taggedJpeg = new Uint8Array(jpeg);
  const view = new DataView(taggedJpeg.buffer, JFIF_UNIT_OFFSET);
  view.setUint8(0, JFIF_UNIT_INCH);
  view.setUint16(1, dpi);
  view.setUint16(3, dpi);
  return taggedJpeg;
};
