import type { ZodType } from 'zod';

import { parseJson } from '@/helpers/parseJson';
import type { Services } from '@/services/services';

const getPendingPath = (path: string): string => `${path}.pending`;

/** Returns null when `text` is absent, is not JSON or does not match `schema`. */
export const parseRecord = <Value>(
  text: string | null,
  schema: ZodType<Value>,
): Value | null =>
  text === null ? null : (schema.safeParse(parseJson(text)).data ?? null);

/**
 * The file system has no atomic overwrite, so `value` goes to a pending file that then takes the
 * name. At every step one of the two files holds the whole old or the whole new value.
 */
export const writeJsonFile = async (
  { files }: Services,
  path: string,
  value: unknown,
): Promise<void> => {
  const pendingPath = getPendingPath(path);
  // After an interrupted rename the pending file is the only copy, and must not be overwritten.
  if (!(await files.exists(path)) && (await files.exists(pendingPath))) {
    await files.move(pendingPath, path);
  }
  await files.writeText(pendingPath, JSON.stringify(value));
  await files.delete(path);
  await files.move(pendingPath, path);
};

/** Reads what `writeJsonFile` wrote. Resolves with null when it is absent, unreadable or invalid. */
export const readJsonFile = async <Value>(
  { files }: Services,
  path: string,
  schema: ZodType<Value>,
): Promise<Value | null> => {
  const readValue = (filePath: string): Promise<Value | null> =>
    files.readText(filePath).then(
      (text) => parseRecord(text, schema),
      () => null,
    );
  return (await readValue(path)) ?? readValue(getPendingPath(path));
};

export const hasJsonFile = async (
  { files }: Services,
  path: string,
): Promise<boolean> =>
  (await files.exists(path)) || files.exists(getPendingPath(path));

export const deleteJsonFile = async (
  { files }: Services,
  path: string,
): Promise<void> => {
  await files.delete(getPendingPath(path));
  await files.delete(path);
};
