import { z } from 'zod';

import { type Settings, settingsSchema } from '@/models/settings';
import { type Stats, statsSchema } from '@/models/stats';
import { FORMAT_VERSION } from '@/models/strip';
import type { Services } from '@/services/services';

import { getLibraryRecordLocation, type RecordLocation } from './locations';
import { readRecord, writeRecord } from './records';

const versionShape = { formatVersion: z.literal(FORMAT_VERSION) };
const settingsRecordSchema = z.object({
  ...versionShape,
  value: settingsSchema,
});
const statsRecordSchema = z.object({ ...versionShape, value: statsSchema });

export const readSettings = async (
  services: Services,
  libraryId: number,
): Promise<Settings | undefined> => {
  const location = getLibraryRecordLocation(libraryId, 'settings');
  return (await readRecord(services, location, settingsRecordSchema))?.value;
};

export const readStats = async (
  services: Services,
  libraryId: number,
): Promise<Stats | undefined> => {
  const location = getLibraryRecordLocation(libraryId, 'stats');
  return (await readRecord(services, location, statsRecordSchema))?.value;
};

export const writeLibraryRecord = (
  services: Services,
  location: RecordLocation,
  value: Settings | Stats,
): Promise<void> =>
  writeRecord(services, location, { formatVersion: FORMAT_VERSION, value });
