import { updateStats } from '@/actions/recordStats';
import { runWithLibraryLock } from '@/actions/storage/libraryLock';
import {
  getStripDirectory,
  getStripLocation,
} from '@/actions/storage/locations';
import { writeRecord } from '@/actions/storage/records';
import { sumBy } from '@/helpers/sumBy';
import { addStripToStats } from '@/models/stats';
import { type Strip, stripSchema } from '@/models/strip';
import type { Services } from '@/services/services';
import { upsertSummaries, useLibraryStore } from '@/stores/library.store';

import { addSampleStrip } from './addSampleStrip';
import type { StripSample } from './sampleTypes';
import { STRIP_SAMPLES } from './stripSamples';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const STRIP_COUNT_PER_DAY = 3;

/** Today, yesterday, then every third day. */
const computeIdentity = (
  sampleIndex: number,
): Pick<Strip, 'id' | 'createdAt'> => {
  const dayIndex = Math.floor(sampleIndex / STRIP_COUNT_PER_DAY);
  const ageDays = Math.max(dayIndex, dayIndex * 3 - 2);
  const ageMinutes = sampleIndex % STRIP_COUNT_PER_DAY;
  const ageMs = ageDays * DAY_MS + ageMinutes * MINUTE_MS;
  return {
    id: `sample-${sampleIndex + 1}`,
    createdAt: new Date(Date.now() - ageMs).toISOString(),
  };
};

const getNextSampleIndex = (): number =>
  useLibraryStore
    .getState()
    .summaries.map(({ id }) => Number(/^sample-(\d+)$/.exec(id)?.[1] ?? 0))
    .reduce((largest, number) => Math.max(largest, number), 0);

/** Repeats `originals` under new ids and dates. Copies share their image bytes, so thousands fit. */
const addCopies = (
  services: Services,
  originals: Strip[],
  copyCount: number,
  firstSampleIndex: number,
): Promise<Strip[]> =>
  runWithLibraryLock(services, async (libraryId) => {
    const copies: Strip[] = [];
    for (let index = 0; index < copyCount; index++) {
      const original = originals[index % originals.length]!;
      const { id, createdAt } = computeIdentity(firstSampleIndex + index);
      const cuts = original.cuts.map((cut) => ({
        ...cut,
        id: `${id}-${cut.index}`,
        stripId: id,
      }));
      // Parsing orders the fields as a save does. A backup rewrites a record in any other order.
      const copy = stripSchema.parse({ ...original, id, createdAt, cuts });
      await services.files.copy(
        getStripDirectory(libraryId, original.id),
        getStripDirectory(libraryId, id),
      );
      await writeRecord(services, getStripLocation(libraryId, id), copy);
      copies.push(copy);
    }
    upsertSummaries(copies);
    return copies;
  });

/** Adds `request` varied strips, or one plain strip for each given sample, and counts them in the stats. */
export const seedStrips = async (
  services: Services,
  request: number | StripSample[],
): Promise<void> => {
  const isCount = typeof request === 'number';
  const samples = isCount ? STRIP_SAMPLES.slice(0, request) : request;
  const firstIndex = getNextSampleIndex();

  const originals: Strip[] = [];
  for (const [index, sample] of samples.entries()) {
    const identity = computeIdentity(firstIndex + index);
    originals.push(
      await addSampleStrip(services, { ...identity, ...sample }, index),
    );
  }
  const copyCount = isCount ? request - samples.length : 0;
  const strips = originals.concat(
    await addCopies(
      services,
      originals,
      copyCount,
      firstIndex + samples.length,
    ),
  );

  const cutCount = sumBy(strips, ({ cuts }) => cuts.length);
  await updateStats(services, (stats) => ({
    ...strips.reduce(addStripToStats, stats),
    cutsTaken: stats.cutsTaken + cutCount,
  }));
};
