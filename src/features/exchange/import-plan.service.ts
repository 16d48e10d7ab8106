import type { HealthStore, RecordType } from '@/features/health/health.types';
import type { PickedFile } from '@/lib/files/files.types';
import { readText } from '@/lib/files/read-text';
import { checkAccess, READ_SPAN } from './access';
import type { Checkpoint } from './checkpoint';
import { MAX_IMPORT_BYTES } from './csv/format';
import { createCsvReader, type CsvContent, type RowProblem } from './csv/reader';
import { DUPLICATE_WINDOW, withoutRepeats, withoutStored } from './duplicates';
import { entryOf, RECORD_TYPES, type Entry, type Finding } from './entry';

/** Progress is half reading the file, and half comparing it with the store. */
const READING_SHARE = 0.5;

export type ImportPlan = {
  /** The new rows of each type in the file, oldest first. */
  groups: Entry[][];
  rowsTotal: number;
  rowsNew: number;
  rowsSkipped: number;
  rowsInvalid: number;
  problems: RowProblem[];
  /** What the store showed over the file's dates, where the platform will not say that it showed everything. */
  findings: Finding[];
};

const oldestFirst = (entries: Entry[]) => {
  const isSorted = () => entries.every((entry, index) => index === 0 || entries[index - 1].start <= entry.start);
  // Sorting cannot pause for the screen, and nearly every file runs one way or the other.
  if (isSorted()) return entries;
  entries.reverse();
  return isSorted() ? entries : entries.reverse().sort((a, b) => a.start - b.start);
};

const findNew = async (
  store: HealthStore,
  type: RecordType,
  rows: Entry[],
  onDone: (rows: number) => Promise<void>,
) => {
  const entries = oldestFirst(type === 'steps' ? rows.filter(({ value }) => value !== 0) : rows);
  const finding: Finding = { type, count: 0, first: null };
  const fresh: Entry[][] = [];
  let countedUntil = 0;
  for (let from = 0, to = 0; from < entries.length; from = to) {
    const limit = entries[from].start + READ_SPAN;
    while (to < entries.length && entries[to].start < limit) to++;
    const until = entries[to - 1].start + DUPLICATE_WINDOW + 1;
    const stored = (await store.query(type, entries[from].start - DUPLICATE_WINDOW, until)).map(entryOf);
    fresh.push(withoutStored(withoutRepeats(entries.slice(from, to)), stored));

    finding.count += stored.filter(({ start }) => start >= countedUntil).length;
    finding.first ??= stored[0]?.start ?? null;
    countedUntil = until;
    await onDone(to);
  }
  return { fresh: ([] as Entry[]).concat(...fresh), finding };
};

/** Sorts a file's valid rows into new and skipped, against the store as it is now. */
export const compareWithStore = async (
  { entries, rowsTotal, rowsInvalid, problems }: CsvContent,
  store: HealthStore,
  checkpoint: Checkpoint,
): Promise<ImportPlan> => {
  const types = RECORD_TYPES.filter((type) => entries[type].length);
  const seesEverything = await checkAccess(store, 'read', types);
  const rowsValid = rowsTotal - rowsInvalid;
  const groups: Entry[][] = [];
  const findings: Finding[] = [];
  let rowsBefore = 0;
  let rowsNew = 0;
  for (const type of types) {
    const onDone = (rows: number) => checkpoint((rowsBefore + rows) / rowsValid);
    const { fresh, finding } = await findNew(store, type, entries[type], onDone);
    if (fresh.length) groups.push(fresh);
    if (!seesEverything) findings.push(finding);
    rowsBefore += entries[type].length;
    rowsNew += fresh.length;
  }
  return { groups, rowsTotal, rowsNew, rowsSkipped: rowsValid - rowsNew, rowsInvalid, problems, findings };
};

/** Works out what importing a file would do. It writes nothing. */
export const planImport = async (file: PickedFile, store: HealthStore, checkpoint: Checkpoint) => {
  if (file.size > MAX_IMPORT_BYTES) throw new Error('The file is over 50 MB. Split it, and import each part.');
  const reader = createCsvReader(Date.now());
  await readText(file, (text, shareRead) => {
    reader.add(text);
    return checkpoint(shareRead * READING_SHARE);
  });
  return compareWithStore(reader.end(), store, (share) => checkpoint(READING_SHARE + share * (1 - READING_SHARE)));
};
