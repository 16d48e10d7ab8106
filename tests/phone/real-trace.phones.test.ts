import '../health/fakes/health-connect';
import '../health/fakes/healthkit';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { openHealthStore } from '@/features/health/health.platform';
import { importInto } from '../exchange/support';
import { createMemoryHealthStore } from '../support/memory-health-store';

// Meter readings, overlapping and zero-length steps, and workouts of many types.
const TRACE = path.resolve(process.env.TRACES_DIR ?? 'traces', 'meters-overlapping-steps.csv');

const importTrace = async (store) => {
  const { rowsWritten, failure } = await importInto(store, readFileSync(TRACE));
  expect(failure).toBeUndefined();
  return rowsWritten;
};

// Ends are left out, because Health Connect gives a sample of no length one second.
const contents = async (store, type) =>
  (await store.query(type, 0, Date.now()))
    .map(({ id, end, ...rest }) => JSON.stringify(rest, Object.keys(rest).sort()))
    .sort();

(existsSync(TRACE) ? test : test.skip)(
  "a real file comes back from a phone's store whole, and imports only once",
  async () => {
    const [store, reference] = [await openHealthStore(), createMemoryHealthStore()];
    await store.requestAccess();
    expect(await importTrace(store)).toBe(await importTrace(reference));
    for (const type of ['glucose', 'steps', 'workout']) {
      const expected = await contents(reference, type);
      expect(expected).not.toHaveLength(0);
      expect(await contents(store, type)).toEqual(expected);
    }
    expect(await importTrace(store)).toBe(0);
  },
);
