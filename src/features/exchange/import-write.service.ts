import { sum } from 'd3-array';
import { HealthFailure } from '@/features/health/health.errors';
import type { HealthStore } from '@/features/health/health.types';
import { SECOND } from '@/lib/time/span';
import { checkAccess } from './access';
import type { Checkpoint } from './checkpoint';
import { batchEnd } from './duplicates';
import { newRecordOf, type Entry } from './entry';
import type { TypePlan } from './import-plan.service';
import { linesOf } from './line-set';
import type { ImportedFile, UnfinishedImports } from './unfinished-import';

const NOTE_INTERVAL = SECOND;

export type WriteOutcome = {
  rowsWritten: number;
  /** When the newest glucose row written starts; without one, the newest row of any type. */
  newest: number | null;
  /** Why writing stopped early. */
  failure?: unknown;
};

/** Writes a plan's rows in batches. `beforeBatch` gets the count so far, and stops the work by throwing. */
export const writeImport = async (
  groups: Entry[][],
  store: HealthStore,
  beforeBatch: (rowsWritten: number) => Promise<void>,
): Promise<WriteOutcome> => {
  let rowsWritten = 0;
  let newest = null as Entry | null;
  const count = (written: Entry[]) => {
    const last = written[written.length - 1];
    rowsWritten += written.length;
    // Glucose is written first, so a later type never displaces it.
    if (last && (!newest || (last.start > newest.start && (last.type === 'glucose' || newest.type !== 'glucose')))) {
      newest = last;
    }
  };

  let batch: Entry[] = [];
  let failure: unknown;
  try {
    const types = groups.map(([{ type }]) => type);
    await checkAccess(store, 'write', types);
    for (const entries of groups) {
      for (let from = 0; from < entries.length; from += batch.length) {
        await beforeBatch(rowsWritten);
        batch = entries.slice(from, batchEnd(entries, from));
        await store.writeBatch(batch.map(newRecordOf));
        count(batch);
      }
    }
  } catch (error) {
    // These need not be the batch's first rows, but the count is exact and the day is near enough to show.
    if (error instanceof HealthFailure) count(batch.slice(0, error.written));
    failure = error;
  }
  return { rowsWritten, newest: newest?.start ?? null, failure };
};

type WriteSurroundings = { store: HealthStore; unfinished: UnfinishedImports; checkpoint: Checkpoint };

/** Writes the plans' rows, and keeps the file listed as unfinished from before the first until after the last. */
export const writeResumably = async (
  plans: TypePlan[],
  file: ImportedFile,
  { store, unfinished, checkpoint }: WriteSurroundings,
) => {
  const groups = plans.map(({ fresh }) => fresh).filter((entries) => entries.length);
  const rowsBefore = sum(plans, ({ done }) => done.length);
  const rowsNew = sum(groups, (entries) => entries.length);
  const noteAt = (rows: number) => ({ ...file, rowsWritten: rowsBefore + rows, rowsNew: rowsBefore + rowsNew });
  const isResumed = unfinished.noteOn(file) !== undefined;
  let notedAt = performance.now();
  const outcome = await writeImport(groups, store, async (rowsWritten) => {
    await checkpoint(rowsWritten / rowsNew);
    if (!rowsWritten) return unfinished.begin(noteAt(0), linesOf([...groups, ...plans.map(({ done }) => done)]));
    if (performance.now() - notedAt < NOTE_INTERVAL) return;
    await unfinished.update(noteAt(rowsWritten));
    notedAt = performance.now();
  });
  const note = noteAt(outcome.rowsWritten);
  const isUnfinished = outcome.failure && (isResumed || outcome.rowsWritten > 0);
  // The result on screen matters more than the note, whose only fault would be to linger.
  await (isUnfinished ? unfinished.update(note) : unfinished.forget(note)).catch(() => {});
  return outcome;
};
