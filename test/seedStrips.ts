import { addStrip } from '@/actions/addStrip';
import { startDraft } from '@/actions/draft';
import { createDraft, getShotPath } from '@/models/draft';
import { getCutCount } from '@/models/layout';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { getStripImageFiles } from '@/models/strip';

import { buildStrip } from './buildStrip';
import { CUT_COLORS, drawJpeg } from './images';

const SHOT_SIZE = { width: 160, height: 120 };
const THUMBNAIL_SIZE = { width: 20, height: 60 };

const getCutColor = (index) => CUT_COLORS[index % CUT_COLORS.length];

/**
 * Saves a strip without rendering it, and returns its record. Cut `n` is a JPEG in `CUT_COLORS[n]`.
 * The strip's own image is a small JPEG, whatever size and format the record states.
 */
export const seedStrip = async (services, overrides = {}) => {
  const strip = buildStrip(overrides);
  const images = [
    drawJpeg(THUMBNAIL_SIZE, '#ffffff', getCutColor(0)),
    drawJpeg(THUMBNAIL_SIZE, '#ffffff'),
    ...strip.cuts.map((cut) => drawJpeg(cut, getCutColor(cut.index))),
  ];
  const imageFiles = getStripImageFiles(strip);
  imageFiles.forEach((imageFile, index) => {
    imageFile.bytes = images[index].length;
  });
  await addStrip(services, strip, async (directoryPath) => {
    for (const [index, { filePath }] of imageFiles.entries()) {
      await services.files.writeBytes(
        `${directoryPath}/${filePath}`,
        images[index],
      );
    }
  });
  return strip;
};

/** Saves one strip for each overrides object. By default each is a minute older than the one before. */
export const seedStrips = async (services, overridesList) => {
  const strips = [];
  for (const [index, overrides] of overridesList.entries()) {
    const createdAt = new Date(Date.UTC(2027, 0, 10, 12, -index)).toISOString();
    strips.push(await seedStrip(services, { createdAt, ...overrides }));
  }
  return strips;
};

/** Starts a draft whose first `takenCount` shots are taken, shot `n` in `CUT_COLORS[n]`, and returns it. */
export const seedDraft = async (
  services,
  {
    layoutId = 'strip4',
    shotCount = getCutCount(layoutId),
    takenCount = shotCount,
    design = {},
    ...overrides
  } = {},
) => {
  const draft = createDraft({
    settings: DEFAULT_SETTINGS,
    layoutId,
    shotCount,
    locale: 'en-US',
  });
  Object.assign(
    draft,
    { stage: 'editing', design: { ...draft.design, ...design } },
    overrides,
  );
  for (let index = 0; index < takenCount; index++) {
    const filePath = `shot-${index}.jpg`;
    const bytes = drawJpeg(SHOT_SIZE, getCutColor(index));
    await services.files.writeBytes(getShotPath(draft.id, filePath), bytes);
    draft.shots[index] = {
      filePath,
      ...SHOT_SIZE,
      bytes: bytes.length,
      retaken: false,
    };
  }
  await startDraft(services, draft);
  return draft;
};
