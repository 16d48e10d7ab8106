import { HealthFailure } from '@/features/health/health.errors';
import type { HealthStore } from '@/features/health/health.types';
import { checkAccess } from './access';
import { batchEnd } from './duplicates';
import { newRecordOf, type Entry } from './entry';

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
