import * as fc from 'fast-check';
import { createImporter } from '@/features/exchange/import.store';
import { unfinishedImportsIn } from '@/features/exchange/unfinished-import';
import { stoppedAfter } from '@/features/health/health.errors';
import { createDatabase } from '@/lib/database/database';
import { pickFile } from '@/lib/files/pick-file';
import { openPreferences } from '@/lib/preferences';
import { createMemoryHealthStore } from '../support/memory-health-store';
import { openEngine } from '../support/sqlite';
import { csv, entriesIn, fileOf, glucose, importInto, steps, workout } from './support';

jest.mock('@/lib/files/pick-file', () => ({ pickFile: jest.fn() }));

let database;
beforeAll(async () => (database = createDatabase(await openEngine())));

/**
 * Launches the app and imports a file. With a `stop`, writing ends after that many rows: by a failure, or by the app
 * being closed, so that no more of its code runs. iOS saves a batch's rows in any order.
 */
const launchAndImport = async (store, content, stop?) => {
  let room = stop?.rows ?? Infinity;
  let close;
  const closed = new Promise((resolve) => (close = resolve));
  const writeBatch = async (batch) => {
    const taken = (stop?.backwards ? batch.toReversed() : batch).slice(0, room);
    await store.writeBatch(taken);
    room -= taken.length;
    if (room > 0) return;
    if (stop.fails) throw stoppedAfter(taken.length, new Error('Disk full'));
    await new Promise(() => close());
  };
  const unfinished = unfinishedImportsIn(await openPreferences(database));
  const { view, pick, confirm } = createImporter({ health: { ...store, writeBatch }, unfinished, onWritten() {} });
  const previewed = new Promise((resolve) => view.subscribe(({ job }) => job && job.state !== 'parsing' && resolve()));
  pickFile.mockResolvedValueOnce(fileOf(content, `copy ${stop?.rows}.csv`));
  await Promise.all([pick(), previewed]);
  await Promise.race([confirm(), closed]);
  return view.getState().job;
};

test('an import that stops at any rows ends with the rows of an unbroken run', () => {
  // Times and values are crowded, so that most rows duplicate a neighbour.
  const row = fc
    .tuple(fc.constantFrom(glucose, glucose, steps, workout), fc.nat(14), fc.constantFrom(100, 100.5, 101, 120))
    .map(([write, at, value]) => write(at * 30, write === steps ? Math.floor(value) : value));
  const stop = fc.record({ rows: fc.nat(12), fails: fc.boolean(), backwards: fc.boolean() });
  const rows = fc.array(row, { minLength: 1, maxLength: 40, size: 'max' });
  return fc.assert(
    fc.asyncProperty(
      fc.array(row, { maxLength: 5 }),
      rows,
      fc.array(stop, { minLength: 1, maxLength: 3 }),
      async (held, lines, stops) => {
        const [unbroken, broken] = [createMemoryHealthStore(), createMemoryHealthStore()];
        if (held.length) for (const store of [unbroken, broken]) await importInto(store, csv(...held));
        await importInto(unbroken, csv(...lines));
        for (const each of stops) await launchAndImport(broken, csv(...lines), each);
        expect(await launchAndImport(broken, csv(...lines))).toMatchObject({ state: 'done' });
        const sorted = async (store) => (await entriesIn(store)).map((entry) => JSON.stringify(entry)).sort();
        expect(await sorted(broken)).toEqual(await sorted(unbroken));
      },
    ),
    { numRuns: 300 },
  );
});

test('a month of equal readings a minute apart is whole after the app was closed twice', async () => {
  const store = createMemoryHealthStore();
  const file = csv(Array.from({ length: 44_640 }, (_, minute) => glucose(minute * 60, 100)).join('\n'));
  await launchAndImport(store, file, { rows: 12_000 });
  await launchAndImport(store, file, { rows: 9_321 });
  expect(await launchAndImport(store, file)).toMatchObject({ rowsSkipped: 21_321, rowsWritten: 23_319 });
  expect(store.records.glucose).toHaveLength(44_640);
});

test('a record that another app adds meanwhile still wins', async () => {
  const store = createMemoryHealthStore();
  const file = csv(glucose(0, 100), glucose(60, 100), glucose(600, 120));
  await launchAndImport(store, file, { rows: 1 });
  await importInto(store, csv(glucose(610, 120)));
  expect(await launchAndImport(store, file)).toMatchObject({ rowsSkipped: 2, rowsWritten: 1 });
});
