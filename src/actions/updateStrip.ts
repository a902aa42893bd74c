import type { Strip } from '@/models/strip';
import type { Services } from '@/services/services';
import { upsertSummaries } from '@/stores/library.store';

import { readStrip } from './readStrip';
import { runWithLibraryLock } from './storage/libraryLock';
import { getStripLocation } from './storage/locations';
import { writeRecord } from './storage/records';

/** Writes that strip's record only, then updates the store. Rejects when the write fails. */
export const updateStrip = (
  services: Services,
  stripId: string,
  patch: Partial<Pick<Strip, 'favourite' | 'note'>>,
): Promise<void> =>
  runWithLibraryLock(services, async (libraryId) => {
    const storedStrip = await readStrip(services, stripId);
    const { favourite = storedStrip.favourite, note = storedStrip.note } =
      patch;
    const strip = { ...storedStrip, favourite, note };
    await writeRecord(services, getStripLocation(libraryId, stripId), strip);
    upsertSummaries([strip]);
  });
