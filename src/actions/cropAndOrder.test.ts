import { createTestServices } from '@test/createTestServices';
import { CUT_COLORS, decodeImage, drawJpeg } from '@test/images';
import { identifyCut } from '@test/output/cutColors';
import { decodeGif } from '@test/output/decodeGif';
import { seedDraft } from '@test/seedStrips';
import { createBackupBytes, restoreBytes } from '@test/storage/backupFiles';

import { DEFAULT_CROP } from '@/models/crop';
import { getShotPath } from '@/models/draft';
import { DEFAULT_GIF_PLAYBACK } from '@/models/gif';
import { layOutSheet } from '@/models/printTile';
import { computeStripGeometry } from '@/models/stripGeometry';
import { exportStrip } from '@/rendering/exportStrip';

import { createGifFile } from './createGifFile';
import { deleteStrips } from './deleteStrips';
import { updateDraft } from './draft';
import { createPrintFiles } from './print/createPrintFiles';
import { readStrip } from './readStrip';
import { saveStrip } from './saveStrip';
import { getStripCellSources, getStripFilePath } from './stripPaths';

/** Fractions of a cell's width, on both sides of the band edge that the crop puts at 0.5. */
const SAMPLE_POSITIONS = [0.1, 0.45, 0.55, 0.9];

/** The first cell shows the last shot. The last shows the right half of the banded first shot. */
const EXPECTED_CELLS = [
  [2, 2, 2, 2],
  [1, 1, 1, 1],
  [6, 6, 7, 7],
];

const saveAdjustedStrip = async (services) => {
  const draft = await seedDraft(services, {
    layoutId: 'strip3',
    cells: [
      { shotIndex: 2, crop: DEFAULT_CROP },
      { shotIndex: 1, crop: DEFAULT_CROP },
      { shotIndex: 0, crop: { zoom: 2, centerX: 0.75, centerY: 0.5 } },
    ],
  });
  const [shot, ...otherShots] = draft.shots;
  const bandedJpeg = drawJpeg(shot, ...CUT_COLORS.slice(4, 8));
  await services.files.writeBytes(
    getShotPath(draft.id, shot.filePath),
    bandedJpeg,
  );
  await updateDraft(services, () => ({
    ...draft,
    shots: [{ ...shot, bytes: bandedJpeg.length }, ...otherShots],
  }));
  const { stripId } = await saveStrip(services, { mode: 'new' });
  return readStrip(services, stripId);
};

const sampleRect = (image, { x, y, width, height }) =>
  SAMPLE_POSITIONS.map((fraction) =>
    identifyCut(image.getPixel(x + fraction * width, y + height / 2)),
  );

/** Samples each cell of a strip that is drawn at `scale` around the centre of `image`. */
const sampleCells = (image, strip, scale) => {
  const geometry = computeStripGeometry(strip);
  return geometry.cellRects.map(({ x, y, width, height }) =>
    sampleRect(image, {
      x: image.width / 2 + (x - geometry.width / 2) * scale,
      y: image.height / 2 + (y - geometry.height / 2) * scale,
      width: width * scale,
      height: height * scale,
    }),
  );
};

describe('the crop and order of the cuts', () => {
  let services;
  let strip;

  beforeEach(async () => {
    services = createTestServices();
    strip = await saveAdjustedStrip(services);
  });

  it.each([
    ['export', () => strip.filePath],
    ['thumbnail', () => strip.thumbnail.filePath],
  ])('appear in the %s', async (_, getFilePath) => {
    const bytes = await services.files.readBytes(
      getStripFilePath(strip.id, getFilePath()),
    );

    const image = await decodeImage(bytes);

    expect(sampleCells(image, strip, image.height / strip.height)).toEqual(
      EXPECTED_CELLS,
    );
  });

  it.each(['merge', 'replace'])(
    'survive a backup and a restore with %s',
    async (mode) => {
      const bytes = await createBackupBytes(services);
      await deleteStrips(services, [strip.id]);

      await restoreBytes(services, bytes, mode);

      // A new export shows that the restored cuts and crops, not only the image, are intact.
      const restoredStrip = await readStrip(services, strip.id);
      const { image } = await exportStrip(
        services,
        restoredStrip,
        getStripCellSources(restoredStrip),
        { format: 'jpg', scale: 1 },
      );
      expect(sampleCells(await decodeImage(image.bytes), strip, 1)).toEqual(
        EXPECTED_CELLS,
      );
    },
  );

  it('appear in the GIF', async () => {
    const file = await createGifFile(services, {
      strip,
      filterId: 'none',
      playback: DEFAULT_GIF_PLAYBACK,
      frameCache: new Map(),
    });

    const { frames, width, height } = await decodeGif(
      await services.files.readBytes(file.path),
    );

    expect(
      frames.map((frame) => sampleRect(frame, { x: 0, y: 0, width, height })),
    ).toEqual(EXPECTED_CELLS);
  });

  it('appear in the print sheet', async () => {
    const [file] = await createPrintFiles(services, {
      sheets: [[strip.id]],
      hasCutMarks: false,
    });

    const sheet = await decodeImage(await services.files.readBytes(file.path));

    expect(sampleCells(sheet, strip, layOutSheet([strip])[0].scale)).toEqual(
      EXPECTED_CELLS,
    );
  });
});
