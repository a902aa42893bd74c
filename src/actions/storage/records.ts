import type { ZodType } from 'zod';

import type { Services } from '@/services/services';

import { parseRecord, readJsonFile, writeJsonFile } from './jsonFile';
import type { RecordLocation } from './locations';

/** Resolves with null when neither copy is valid. Rejects when the key-value store cannot be read. */
export const readRecord = async <Value>(
  services: Services,
  { key, path }: RecordLocation,
  schema: ZodType<Value>,
): Promise<Value | null> =>
  parseRecord(await services.keyValue.getItem(key), schema) ??
  readJsonFile(services, path, schema);

/** The key write commits the change, so the file is never older than the key. */
export const writeRecord = async (
  services: Services,
  { key, path }: RecordLocation,
  value: unknown,
): Promise<void> => {
  await writeJsonFile(services, path, value);
  await services.keyValue.setItem(key, JSON.stringify(value));
};
