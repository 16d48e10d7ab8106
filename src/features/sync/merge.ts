import type { CloudEntry } from './sync.types';

/** Tags break a tie, so every device picks the same winner. */
export const winsOver = (entry: CloudEntry, other: CloudEntry | undefined) =>
  !other ||
  entry.updatedAt > other.updatedAt ||
  (entry.updatedAt === other.updatedAt && entry.history[0] > other.history[0]);

export const descendsFrom = (entry: CloudEntry, ancestor: CloudEntry) => entry.history.includes(ancestor.history[0]);

/** The winning version of each id. */
export const mergeEntries = (lists: Iterable<CloudEntry>[]) => {
  const merged = new Map<string, CloudEntry>();
  for (const list of lists) {
    for (const entry of list) if (winsOver(entry, merged.get(entry.id))) merged.set(entry.id, entry);
  }
  return merged;
};

export const holdsAll = (held: Map<string, CloudEntry>, entries: CloudEntry[]) =>
  entries.every((entry) => !winsOver(entry, held.get(entry.id)));
