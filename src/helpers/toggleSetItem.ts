/** Returns a copy of `items` without `item` if it was there, and otherwise with `item` last. */
export const toggleSetItem = <Item>(
  items: ReadonlySet<Item> | undefined,
  item: Item,
): Set<Item> => {
  const nextItems = new Set(items);
  if (!nextItems.delete(item)) nextItems.add(item);
  return nextItems;
};
