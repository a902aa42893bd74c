import { useEffect, useState } from 'react';

import { loadLibrary } from '@/actions/loadLibrary';
import { readStrip } from '@/actions/readStrip';
import { startAbortableTask } from '@/helpers/startAbortableTask';
import type { Strip } from '@/models/strip';
import { useLibraryStore } from '@/stores/library.store';

import { useServices } from './useServices';

export type StripState =
  | { status: 'loading' }
  | { status: 'ready'; strip: Strip }
  | { status: 'notFound' }
  | { status: 'error'; retry: () => void };

interface ReadResult {
  stripId: string;
  /** Null when the read failed. */
  strip: Strip | null;
}

/** Reads a strip's whole record, and reads it again after each change to that strip. */
export const useStrip = (stripId: string): StripState => {
  const services = useServices();
  const libraryStatus = useLibraryStore((state) => state.status);
  const summary = useLibraryStore((state) =>
    state.summaries.find(({ id }) => id === stripId),
  );
  const [result, setResult] = useState<ReadResult | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!summary) return undefined;
    return startAbortableTask(
      async (signal) => {
        const strip = await readStrip(services, summary.id);
        if (!signal.aborted) setResult({ stripId: summary.id, strip });
      },
      () => setResult({ stripId: summary.id, strip: null }),
    );
  }, [services, summary, retryCount]);

  const retry = (): void => {
    if (libraryStatus === 'error') void loadLibrary(services);
    setResult(null);
    setRetryCount(retryCount + 1);
  };

  if (!summary && libraryStatus === 'ready') return { status: 'notFound' };
  if (!summary && libraryStatus === 'error') return { status: 'error', retry };
  if (result?.stripId !== stripId) return { status: 'loading' };
  return result.strip
    ? { status: 'ready', strip: result.strip }
    : { status: 'error', retry };
};
