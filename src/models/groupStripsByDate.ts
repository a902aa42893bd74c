interface DatedStrip {
  /** UTC with milliseconds, so that string order is time order. */
  createdAt: string;
}

export interface DateGroup<Item> {
  /** The first instant of the group's local day, in the format of `createdAt`. */
  startsAt: string;
  /** The first instant of the next local day. */
  endsAt: string;
  strips: Item[];
}

const createDateGroup = <Item>(createdAt: string): DateGroup<Item> => {
  const date = new Date(createdAt);
  const year = date.getFullYear();
  const month = date.getMonth();
  const day = date.getDate();
  return {
    startsAt: new Date(year, month, day).toISOString(),
    endsAt: new Date(year, month, day + 1).toISOString(),
    strips: [],
  };
};

/**
 * Groups `sortedStrips`, in either time order, by local calendar day and keeps that order.
 * It compares strings and parses one date for each group, because `Date` is slow on Hermes.
 */
export const groupStripsByDate = <Item extends DatedStrip>(
  sortedStrips: readonly Item[],
): DateGroup<Item>[] => {
  const groups: DateGroup<Item>[] = [];
  let group: DateGroup<Item> | undefined;
  for (const strip of sortedStrips) {
    const { createdAt } = strip;
    if (!group || createdAt < group.startsAt || createdAt >= group.endsAt) {
      group = createDateGroup(createdAt);
      groups.push(group);
    }
    group.strips.push(strip);
  }
  return groups;
};
