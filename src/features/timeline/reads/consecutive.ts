/** The unbroken runs of items that pass a test. */
export const consecutive = <Item>(items: Item[], passes: (item: Item) => boolean) => {
  const runs: Item[][] = [[]];
  for (const item of items) {
    if (passes(item)) runs[runs.length - 1].push(item);
    else if (runs[runs.length - 1].length) runs.push([]);
  }
  return runs.filter((run) => run.length);
};
