const MOST_ARGUMENTS = 1000;

/** The items in order, at most `size` to a batch. */
export const inBatches = <Item>(items: readonly Item[], size: number) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

/** The unbroken runs of items that pass a test. */
export const consecutive = <Item>(items: Item[], passes: (item: Item) => boolean) => {
  const runs: Item[][] = [[]];
  for (const item of items) {
    if (passes(item)) runs[runs.length - 1].push(item);
    else if (runs[runs.length - 1].length) runs.push([]);
  }
  return runs.filter((run) => run.length);
};

/** Sorts in place, unless the items are in order already, as a store's mostly are: Hermes does not check. */
export const putInOrder = <Item>(items: Item[], compare: (a: Item, b: Item) => number) =>
  items.some((item, index) => index > 0 && compare(items[index - 1], item) > 0) ? items.sort(compare) : items;

/** Like `flat`, which is many times slower on Hermes. It halves the work rather than spread countless arguments. */
export const concatAll = <Item>(lists: Item[][]): Item[] => {
  if (lists.length <= MOST_ARGUMENTS) return ([] as Item[]).concat(...lists);
  const half = lists.length >>> 1;
  return concatAll(lists.slice(0, half)).concat(concatAll(lists.slice(half)));
};
