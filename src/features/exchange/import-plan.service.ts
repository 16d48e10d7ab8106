import { bisector, max, min, sum } from 'd3-array';
import type { HealthStore, RecordType } from '@/features/health/health.types';
import { concatAll, putInOrder } from '@/lib/arrays';
import type { Span } from '@/lib/time/span';
import { checkAccess, READ_SPAN } from './access';
import type { Checkpoint } from './checkpoint';
import type { CsvContent } from './csv/reader';
import { DUPLICATE_WINDOW, withoutEarlierRun, withoutRepeats, withoutStored } from './duplicates';
import { entryOf, RECORD_TYPES, type Entry, type FileEntry, type Finding } from './entry';
import { holdsLine, type LineSet } from './line-set';

/** Why valid rows are not written: the store has them, the file repeats them, or they hold zero steps. */
export type Skips = { existing: number; repeats: number; zeroSteps: number };

/** What an import would do with a file's rows of one type. */
export type TypePlan = {
  type: RecordType;
  /** The new rows, oldest first. */
  fresh: FileEntry[];
  /** The rows that an earlier run of this import wrote. */
  done: FileEntry[];
  skips: Skips;
  dates: Span;
  /** What the store showed over the file's dates, where the platform will not say that it showed everything. */
  finding: Finding | null;
  /** The store showed none of the type at any date, which is also how a refused read looks. */
  mayBeHidden: boolean;
};

/** Entries in the stretches of time that one read of the store covers, oldest stretch first. */
const inStretches = (entries: FileEntry[]) => {
  const stretches: FileEntry[][] = [];
  entries.forEach((entry) => (stretches[Math.floor(entry.start / READ_SPAN)] ??= []).push(entry));
  return stretches.filter(Boolean);
};

const byStart = bisector(({ start }: Entry) => start);

const planType = async (
  store: HealthStore,
  rows: FileEntry[],
  newBefore: LineSet,
  onDone: (rows: number) => Promise<void>,
) => {
  const [{ type }] = rows;
  const finding: Finding = { type, count: 0, first: null };
  const skips: Skips = { existing: 0, repeats: 0, zeroSteps: 0 };
  const dates = { from: Infinity, to: -Infinity };
  const [fresh, done]: FileEntry[][][] = [[], []];
  for (const stretch of inStretches(rows)) {
    // Each stretch is sorted apart, since one sort of a whole file would freeze the screen.
    const entries = putInOrder(stretch, (a, b) => a.start - b.start);
    const countedUntil = dates.to + DUPLICATE_WINDOW;
    dates.from = Math.min(dates.from, entries[0].start);
    dates.to = entries[entries.length - 1].start + 1;
    const since = entries[0].start - DUPLICATE_WINDOW;
    const stored = (await store.query(type, since, dates.to + DUPLICATE_WINDOW, { energy: false })).map(entryOf);
    finding.count += stored.length - byStart.left(stored, countedUntil);
    finding.first ??= stored[0]?.start ?? null;

    const meaningful = type === 'steps' ? entries.filter(({ value }) => value !== 0) : entries;
    const distinct = withoutRepeats(meaningful);
    const run = newBefore.length
      ? withoutEarlierRun(distinct, stored, (line) => holdsLine(newBefore, line))
      : { done: [], left: distinct, before: stored };
    const unwritten = withoutStored(run.left, run.before);
    fresh.push(unwritten);
    done.push(run.done);
    skips.zeroSteps += entries.length - meaningful.length;
    skips.repeats += meaningful.length - distinct.length;
    skips.existing += distinct.length - unwritten.length;
    await onDone(entries.length);
  }
  return { type, fresh: concatAll(fresh), done: concatAll(done), skips, dates, finding };
};

/**
 * Sorts a file's valid rows into new and skipped, against the store as it was before the import. It writes nothing.
 * `newBefore` holds the lines that an earlier, unfinished run of the same file set out to write.
 */
export const planImport = async (
  entries: CsvContent['entries'],
  store: HealthStore,
  checkpoint: Checkpoint,
  newBefore: LineSet = [],
) => {
  const types = RECORD_TYPES.filter((type) => entries[type].length);
  const seesEverything = await checkAccess(store, 'read', types);
  const rowsValid = sum(types, (type) => entries[type].length);
  let rowsDone = 0;
  const plans: TypePlan[] = [];
  for (const type of types) {
    const plan = await planType(store, entries[type], newBefore, (rows) => checkpoint((rowsDone += rows) / rowsValid));
    const showsNone = !seesEverything && !plan.finding.count && !(await store.extent(type));
    // The person has already answered for the rows of an earlier run.
    const mayBeHidden = showsNone && plan.fresh.some(({ line }) => !holdsLine(newBefore, line));
    plans.push({ ...plan, finding: seesEverything ? null : plan.finding, mayBeHidden });
  }
  return plans;
};

/** The plans as the preview shows them. `heldBack` lists the types that wait for the person's word. */
export const summaryOf = (plans: TypePlan[]) => {
  const skipped = (reason: keyof Skips) => sum(plans, ({ skips }) => skips[reason]);
  const skips: Skips = { existing: skipped('existing'), repeats: skipped('repeats'), zeroSteps: skipped('zeroSteps') };
  const [from, to] = [min(plans, ({ dates }) => dates.from), max(plans, ({ dates }) => dates.to)];
  return {
    skips,
    rowsSkipped: sum(Object.values(skips)),
    dates: from === undefined || to === undefined ? null : { from, to },
    findings: plans.flatMap(({ finding }) => finding ?? []),
    heldBack: plans.filter(({ mayBeHidden }) => mayBeHidden).map(({ type, fresh }) => ({ type, rows: fresh.length })),
  };
};

export type PlanSummary = ReturnType<typeof summaryOf>;
