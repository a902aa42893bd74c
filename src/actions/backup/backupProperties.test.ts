import { createTestServices } from '@test/createTestServices';
import { seedStrips } from '@test/seedStrips';
import { createBackupBytes, restoreBytes } from '@test/storage/backupFiles';
import { restartApp, snapshotLibrary } from '@test/storage/libraryState';
import fc from 'fast-check';

import { FILTER_IDS } from '@/models/filter';
import { FRAME_IDS } from '@/models/frame';
import { LANGUAGE_CODES } from '@/models/language';
import { LAYOUT_IDS } from '@/models/layout';
import { STICKER_SET_IDS } from '@/models/sticker';

import { updateStats } from '../recordStats';
import { updateSettings } from '../updateSettings';

const RUN_OPTIONS = { seed: 7, numRuns: 20 };

const fraction = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);

const stickerArbitrary = fc.record({
  setId: fc.constantFrom(...STICKER_SET_IDS),
  glyphId: fc.string(),
  x: fraction,
  y: fraction,
  scale: fc.double({ min: 0.3, max: 5, noNaN: true }),
  rotation: fc.integer({ min: -720, max: 720 }),
});

const stripArbitrary = fc.record({
  // Few ids, so that two libraries often share some.
  id: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
  createdAt: fc
    .date({
      min: new Date(0),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    })
    .map((date) => date.toISOString()),
  layoutId: fc.constantFrom(...LAYOUT_IDS),
  frameId: fc.constantFrom(...FRAME_IDS),
  filterId: fc.constantFrom(...FILTER_IDS),
  format: fc.constantFrom('jpg', 'png'),
  stickers: fc.array(stickerArbitrary, { maxLength: 3 }),
  favourite: fc.boolean(),
  note: fc.string({ unit: 'binary' }),
});

const libraryArbitrary = fc.record({
  strips: fc.uniqueArray(stripArbitrary, {
    maxLength: 4,
    selector: ({ id }) => id,
  }),
  settings: fc.record({
    leadInSec: fc.integer({ min: 0, max: 10 }),
    language: fc.constantFrom(null, ...LANGUAGE_CODES),
  }),
  counters: fc.record({ stripsMade: fc.nat(), cutsTaken: fc.nat() }),
});

const createPhone = async ({ strips, settings, counters }) => {
  const services = createTestServices();
  await restartApp(services);
  await seedStrips(services, strips);
  await updateSettings(services, settings);
  await updateStats(services, (stats) => ({ ...stats, ...counters }));
  return services;
};

it('any library survives backup and replace unchanged', () =>
  fc.assert(
    fc.asyncProperty(
      libraryArbitrary,
      libraryArbitrary,
      async (source, target) => {
        const oldPhone = await createPhone(source);
        const expectedLibrary = await snapshotLibrary(oldPhone);
        const bytes = await createBackupBytes(oldPhone);
        const newPhone = await createPhone(target);

        await restoreBytes(newPhone, bytes, 'replace');

        await restartApp(newPhone);
        expect(await snapshotLibrary(newPhone)).toEqual(expectedLibrary);
      },
    ),
    RUN_OPTIONS,
  ));

it('merging twice equals merging once', () =>
  fc.assert(
    fc.asyncProperty(
      libraryArbitrary,
      libraryArbitrary,
      async (source, target) => {
        const bytes = await createBackupBytes(await createPhone(source));
        const services = await createPhone(target);
        await restoreBytes(services, bytes, 'merge');
        const expectedLibrary = await snapshotLibrary(services);

        await restoreBytes(services, bytes, 'merge');

        expect(await snapshotLibrary(services)).toEqual(expectedLibrary);
      },
    ),
    RUN_OPTIONS,
  ));
