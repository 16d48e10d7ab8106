import { isSameGlucose } from '@/features/glucose/rules/reading';
import { MAX_BATCH } from '@/features/health/health.types';
import { SECOND } from '@/lib/time/span';
import type { Entry, FileEntry } from './entry';

// Every list here holds entries of one type, oldest first.

export const DUPLICATE_WINDOW = 60 * SECOND;

const haveSameValue = (a: Entry, b: Entry) =>
  a.type === 'glucose' ? isSameGlucose(a.value!, b.value!) : a.value === b.value;

/** Whether the entry duplicates any of `others[from..to)`, none of which starts over 60 s before it. */
const duplicatesAny = (entry: Entry, others: Entry[], from: number, to: number) => {
  const latest = entry.start + DUPLICATE_WINDOW;
  for (let index = from; index < to && others[index].start <= latest; index++) {
    if (entry.type === 'workout' || haveSameValue(entry, others[index])) return true;
  }
  return false;
};

export const withoutStored = (entries: FileEntry[], stored: Entry[]) => {
  let nearest = 0;
  return entries.filter((entry) => {
    while (nearest < stored.length && stored[nearest].start < entry.start - DUPLICATE_WINDOW) nearest++;
    return !duplicatesAny(entry, stored, nearest, stored.length);
  });
};

/**
 * Sets apart what an earlier run of the same import wrote. `before` is the store without it, as that run found it:
 * otherwise a written row would hide an equal one, up to 60 s away, that was still to come.
 */
export const withoutEarlierRun = (entries: FileEntry[], stored: Entry[], wasNew: (line: number) => boolean) => {
  const written = new Set<Entry>();
  let nearest = 0;
  for (const entry of entries) {
    if (!wasNew(entry.line)) continue;
    while (nearest < stored.length && stored[nearest].start < entry.start) nearest++;
    for (let index = nearest; stored[index]?.start === entry.start; index++) {
      if (haveSameValue(entry, stored[index])) written.add(entry).add(stored[index]);
    }
  }
  return {
    done: entries.filter((entry) => written.has(entry)),
    left: entries.filter((entry) => !written.has(entry)),
    before: stored.filter((record) => !written.has(record)),
  };
};

const byValue = (a: FileEntry, b: FileEntry) => (a.value ?? -1) - (b.value ?? -1) || a.line - b.line;

/** Keeps one of the entries that share a start and a value. */
export const withoutRepeats = (entries: FileEntry[]) => {
  const kept: FileEntry[] = [];
  for (let from = 0, to = 1; from < entries.length; from = to++) {
    while (to < entries.length && entries[to].start === entries[from].start) to++;
    if (to - from === 1) kept.push(entries[from]);
    else {
      for (const [index, entry] of entries.slice(from, to).sort(byValue).entries()) {
        if (index === 0 || !haveSameValue(entry, kept[kept.length - 1])) kept.push(entry);
      }
    }
  }
  return kept;
};

/** How many entries, from a batch's first, `batchEnd` looks at. */
const BATCH_REACH = 2 * MAX_BATCH;

/**
 * Where the batch that begins at `from` ends. It never parts two duplicates if it can help it: were only the first
 * written, a later import would skip the second.
 */
export const batchEnd = (entries: Entry[], from: number) => {
  const full = from + MAX_BATCH;
  if (full >= entries.length) return entries.length;
  const horizon = Math.min(entries.length, from + BATCH_REACH);
  let end = full;
  for (let last = end - 1; last >= from && entries[end].start - entries[last].start <= DUPLICATE_WINDOW; last--) {
    if (duplicatesAny(entries[last], entries, end, horizon)) end = last;
  }
  return end > from ? end : full;
};

/** How many entries, from a section's first, `sectionEnd` looks at. */
export const SECTION_REACH = 24 * MAX_BATCH;

/** The next place after `from` at which an export's file may end: in a gap of over 60 s, or else between batches. */
export const sectionEnd = (entries: Entry[], from: number) => {
  const lastBatch = from + SECTION_REACH - BATCH_REACH;
  for (let end = from + MAX_BATCH; end < Math.min(entries.length, lastBatch); end++) {
    if (entries[end].start - entries[end - 1].start > DUPLICATE_WINDOW) return end;
  }
  return batchEnd(entries, lastBatch);
};
