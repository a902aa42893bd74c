import { create } from 'zustand';

import type { Strip } from '@/models/strip';
import {
  sortNewestFirst,
  type StripSummary,
  stripSummarySchema,
} from '@/models/stripSummary';

export const FIRST_LIBRARY_ID = 1;

interface LibraryState {
  /** Null until the library is opened. Each restore with replace increments it. */
  libraryId: number | null;
  status: 'loading' | 'ready' | 'error';
  /** Newest first. A strip's summary is a new object after each change to that strip. */
  summaries: StripSummary[];
}

export const useLibraryStore = create<LibraryState>(() => ({
  libraryId: null,
  status: 'loading',
  summaries: [],
}));

/** Adds the summaries of `strips`, replacing any with the same id. */
export const upsertSummaries = (strips: readonly Strip[]): void => {
  const ids = new Set(strips.map((strip) => strip.id));
  useLibraryStore.setState(({ summaries }) => ({
    summaries: sortNewestFirst([
      ...strips.map((strip) => stripSummarySchema.parse(strip)),
      ...summaries.filter((summary) => !ids.has(summary.id)),
    ]),
  }));
};

export const removeSummaries = (stripIds: readonly string[]): void => {
  const ids = new Set(stripIds);
  useLibraryStore.setState(({ summaries }) => ({
    summaries: summaries.filter((summary) => !ids.has(summary.id)),
  }));
};
