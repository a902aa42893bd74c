const RANKING_LENGTH = 3;

export interface RankedCount<Id> {
  id: Id;
  count: number;
}

/** Returns the three largest counts, largest first. Ties keep the order of `ids`. */
export const rankCounts = <Id extends string>(
  ids: readonly Id[],
  counts: Partial<Record<Id, number>>,
): RankedCount<Id>[] =>
  ids
    .map((id) => ({ id, count: counts[id] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count)
    .slice(0, RANKING_LENGTH);
