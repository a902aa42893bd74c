import { useCallback, useMemo, useState } from 'react';

import { toggleSetItem } from '@/helpers/toggleSetItem';
import type { StripSummary } from '@/models/stripSummary';

export interface StripSelection {
  /** Undefined outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** In the Library's order. A strip that the filter hides is never included. */
  selectedStrips: StripSummary[];
  isAllSelected: boolean;
  startSelection: () => void;
  endSelection: () => void;
  /** Also starts selection mode. */
  toggleStrip: (stripId: string) => void;
  toggleAllStrips: () => void;
}

export const useStripSelection = (
  visibleStrips: readonly StripSummary[],
): StripSelection => {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const selectedStrips = useMemo(
    () => visibleStrips.filter(({ id }) => selectedIds?.has(id)),
    [visibleStrips, selectedIds],
  );
  const isAllSelected =
    visibleStrips.length > 0 && selectedStrips.length === visibleStrips.length;

  const toggleStrip = useCallback((stripId: string) => {
    setSelectedIds((previousIds) => toggleSetItem(previousIds, stripId));
  }, []);

  return {
    selectedIds,
    selectedStrips,
    isAllSelected,
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(undefined),
    toggleStrip,
    toggleAllStrips: () =>
      setSelectedIds(
        new Set(isAllSelected ? [] : visibleStrips.map(({ id }) => id)),
      ),
  };
};
