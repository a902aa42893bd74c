import type { z } from 'zod';

import { stripFieldsSchema } from './strip';

/** The fields that lists need. Validating only these keeps a large library quick to open. */
export const stripSummarySchema = stripFieldsSchema.pick({
  formatVersion: true,
  id: true,
  createdAt: true,
  layoutId: true,
  frameId: true,
  format: true,
  filePath: true,
  width: true,
  height: true,
  thumbnail: true,
  favourite: true,
  note: true,
});

export type StripSummary = z.infer<typeof stripSummarySchema>;

const compareNewestFirst = (a: StripSummary, b: StripSummary): number => {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  return a.id < b.id ? 1 : -1;
};

/** Returns a sorted copy. Ids break ties, so the order is the same after every launch. */
export const sortNewestFirst = (
  summaries: readonly StripSummary[],
): StripSummary[] => [...summaries].sort(compareNewestFirst);
