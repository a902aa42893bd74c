import type { ZodType } from 'zod';

import { runForEach } from '@/helpers/runForEach';
import { splitIntoBatches } from '@/helpers/splitIntoBatches';
import { idSchema, type Strip, stripSchema } from '@/models/strip';
import type { Services } from '@/services/services';

import { parseRecord, readJsonFile } from './jsonFile';
import {
  getStripDirectory,
  getStripKey,
  getStripLocation,
  getStripsDirectory,
} from './locations';
import { readRecord } from './records';

/** AsyncStorage's `multiGet` is quadratic in its key count, and a batch is parsed without a pause. */
const KEY_BATCH_SIZE = 100;

/** Resolves with null when the strip's directory is absent or neither copy of its record is valid. */
export const findStrip = async (
  services: Services,
  libraryId: number,
  stripId: string,
): Promise<Strip | null> => {
  const isPresent =
    idSchema.safeParse(stripId).success &&
    (await services.files.exists(getStripDirectory(libraryId, stripId)));
  if (!isPresent) return null;
  return readRecord(
    services,
    getStripLocation(libraryId, stripId),
    stripSchema,
  );
};

export const writeStripKeys = (
  { keyValue }: Services,
  libraryId: number,
  strips: readonly Strip[],
): Promise<void> =>
  runForEach(splitIntoBatches(strips, KEY_BATCH_SIZE), (batch) =>
    keyValue.multiSet(
      batch.map((strip) => [
        getStripKey(libraryId, strip.id),
        JSON.stringify(strip),
      ]),
    ),
  );

export const removeKeys = async (
  { keyValue }: Services,
  keys: readonly string[],
): Promise<void> => {
  if (keys.length > 0) await keyValue.multiRemove(keys);
};

export interface LibraryContents<Value> {
  /** One for each readable strip, in no particular order. */
  records: Value[];
  /** The strips whose key is absent or invalid, as read from `strip.json`. */
  recoveredStrips: Strip[];
  /** The name of every strip directory, readable or not. */
  directoryIds: string[];
}

/**
 * Reads every strip of a library, and writes nothing. `schema` is the strip schema or a selection
 * of its fields. The directories decide which strips exist, and the keys make reading them fast.
 */
export const readLibraryContents = async <Value extends { id: string }>(
  services: Services,
  libraryId: number,
  schema: ZodType<Value>,
): Promise<LibraryContents<Value>> => {
  const names = await services.files.listDirectory(
    getStripsDirectory(libraryId),
  );
  const directoryIds = names.filter((name) => !name.startsWith('.'));

  const records: Value[] = [];
  const idsWithoutKey: string[] = [];
  await runForEach(
    splitIntoBatches(directoryIds, KEY_BATCH_SIZE),
    async (ids) => {
      const keys = ids.map((id) => getStripKey(libraryId, id));
      const textsByKey = new Map(await services.keyValue.multiGet(keys));
      for (const id of ids) {
        const text = textsByKey.get(getStripKey(libraryId, id)) ?? null;
        const record = parseRecord(text, schema);
        if (record?.id === id) records.push(record);
        else idsWithoutKey.push(id);
      }
    },
  );

  const recoveredStrips: Strip[] = [];
  await runForEach(idsWithoutKey, async (id) => {
    const { path } = getStripLocation(libraryId, id);
    const strip = await readJsonFile(services, path, stripSchema);
    if (strip?.id !== id) return;
    recoveredStrips.push(strip);
    records.push(schema.parse(strip));
  });

  return { records, recoveredStrips, directoryIds };
};
