import type { HealthStore, RecordType } from '@/features/health/health.types';
import { messageOf } from '@/lib/errors';
import type { PickedFile } from '@/lib/files/files.types';
import { readText } from '@/lib/files/read-text';
import { checkAccess, READ_SPAN } from './access';
import { Cancelled, type Checkpoint } from './checkpoint';
import { MAX_IMPORT_BYTES } from './csv/format';
import { createCsvReader, type CsvContent } from './csv/reader';
import { DUPLICATE_WINDOW, withoutRepeats, withoutStored } from './duplicates';
import { entryOf, RECORD_TYPES, type Entry, type Finding } from './entry';
import { UnusableFile } from './failure';

/** Progress is half reading the file, and half comparing it with the store. */
const READING_SHARE = 0.5;

export type ImportPlan = Omit<CsvContent, 'entries'> & {
  /** The new rows of each type in the file, oldest first. */
  groups: Entry[][];
  rowsNew: number;
  rowsSkipped: number;
  /** What the store showed over the file's dates, where the platform will not say that it showed everything. */
  findings: Finding[];
};

/** Entries in the stretches of time that one read of the store covers, oldest stretch first. */
const inStretches = (entries: Entry[]) => {
  const stretches: Entry[][] = [];
  for (const entry of entries) (stretches[Math.floor(entry.start / READ_SPAN)] ??= []).push(entry);
  return stretches.filter(Boolean);
};

const oldestFirst = (entries: Entry[]) =>
  entries.every((entry, index) => index === 0 || entries[index - 1].start <= entry.start)
    ? entries
    : entries.sort((a, b) => a.start - b.start);

const findNew = async (
  store: HealthStore,
  type: RecordType,
  rows: Entry[],
  onDone: (rows: number) => Promise<void>,
) => {
  const finding: Finding = { type, count: 0, first: null };
  const fresh: Entry[][] = [];
  let countedUntil = -Infinity;
  for (const stretch of inStretches(rows)) {
    // Each stretch is sorted apart, since one sort of a whole file would freeze the screen.
    const entries = oldestFirst(stretch);
    const since = entries[0].start - DUPLICATE_WINDOW;
    const until = entries[entries.length - 1].start + DUPLICATE_WINDOW + 1;
    const stored = (await store.query(type, since, until, { energy: false })).map(entryOf);
    const meaningful = type === 'steps' ? entries.filter(({ value }) => value !== 0) : entries;
    fresh.push(withoutStored(withoutRepeats(meaningful), stored));

    finding.count += stored.filter(({ start }) => start >= countedUntil).length;
    finding.first ??= stored[0]?.start ?? null;
    countedUntil = until;
    await onDone(entries.length);
  }
  return { fresh: ([] as Entry[]).concat(...fresh), finding };
};

/** Sorts a file's valid rows into new and skipped, against the store as it is now. */
export const compareWithStore = async (
  { entries, ...tally }: CsvContent,
  store: HealthStore,
  checkpoint: Checkpoint,
): Promise<ImportPlan> => {
  const types = RECORD_TYPES.filter((type) => entries[type].length);
  const seesEverything = await checkAccess(store, 'read', types);
  const rowsValid = tally.rowsTotal - tally.rowsInvalid;
  const groups: Entry[][] = [];
  const findings: Finding[] = [];
  let rowsDone = 0;
  const onDone = (rows: number) => checkpoint((rowsDone += rows) / rowsValid);
  let rowsNew = 0;
  for (const type of types) {
    const { fresh, finding } = await findNew(store, type, entries[type], onDone);
    if (fresh.length) groups.push(fresh);
    if (!seesEverything) findings.push(finding);
    rowsNew += fresh.length;
  }
  return { ...tally, groups, rowsNew, rowsSkipped: rowsValid - rowsNew, findings };
};

const readContent = async (file: PickedFile, checkpoint: Checkpoint) => {
  if (file.size > MAX_IMPORT_BYTES) throw new UnusableFile('The file is over 50 MB. Split it, and import each part.');
  const reader = createCsvReader(Date.now());
  try {
    await readText(file, (text, shareRead) => {
      reader.add(text);
      return checkpoint(shareRead);
    });
    return reader.end();
  } catch (error) {
    throw error instanceof Cancelled ? error : new UnusableFile(messageOf(error));
  }
};

/** Works out what importing a file would do. It writes nothing. */
export const planImport = async (file: PickedFile, store: HealthStore, checkpoint: Checkpoint) => {
  const content = await readContent(file, (share) => checkpoint(share * READING_SHARE));
  return compareWithStore(content, store, (share) => checkpoint(READING_SHARE + share * (1 - READING_SHARE)));
};
