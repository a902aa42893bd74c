import { useMemo, useState } from 'react';

import {
  getDefaultTileCount,
  splitIntoSheets,
  type TileCount,
} from '@/models/printSheet';
import type { StripSummary } from '@/models/stripSummary';
import { useLibraryStore } from '@/stores/library.store';

export interface PrintJob {
  /** The picked strips in print order, without ids that the library lacks. */
  summaries: readonly StripSummary[];
  /** The strip id of each tile of each sheet. */
  sheets: readonly (readonly string[])[];
  /** Follows the picked strips until the user sets it. */
  tileCount: TileCount;
  hasCutMarks: boolean;
  setStripIds: (stripIds: readonly string[]) => void;
  removeStrip: (stripId: string) => void;
  setTileCount: (tileCount: TileCount) => void;
  setHasCutMarks: (hasCutMarks: boolean) => void;
}

/** Holds the choices of the print sheet screen. */
export const usePrintJob = (initialStripIds: readonly string[]): PrintJob => {
  const library = useLibraryStore((state) => state.summaries);
  const [stripIds, setStripIds] = useState(initialStripIds);
  const [chosenTileCount, setTileCount] = useState<TileCount | null>(null);
  const [hasCutMarks, setHasCutMarks] = useState(false);

  const summaries = useMemo(() => {
    const summaryById = new Map(library.map((strip) => [strip.id, strip]));
    return [...new Set(stripIds)].flatMap((id) => summaryById.get(id) ?? []);
  }, [library, stripIds]);

  const tileCount =
    chosenTileCount ??
    getDefaultTileCount(summaries.map(({ layoutId }) => layoutId));

  const sheets = useMemo(
    () =>
      splitIntoSheets(
        summaries.map(({ id }) => id),
        tileCount,
      ),
    [summaries, tileCount],
  );

  return {
    summaries,
    sheets,
    tileCount,
    hasCutMarks,
    setStripIds,
    removeStrip: (stripId) =>
      setStripIds((ids) => ids.filter((id) => id !== stripId)),
    setTileCount,
    setHasCutMarks,
  };
};
