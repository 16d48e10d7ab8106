import { READ_SPAN } from '@/features/exchange/access';
import { PermissionDenied, QuotaReached } from '@/features/health/health.errors';
import { forEveryType } from '@/features/health/permissions';
import { createMemoryHealthStore } from '../support/memory-health-store';
import {
  csv,
  entriesIn,
  glucose,
  importInto,
  preview,
  sensorRows,
  steps,
  storeHolding,
  TEN,
  withAccess,
  workout,
} from './support';

test.each([
  ['equal glucose 60 s later', glucose(0, 100), glucose(60, 100), 0],
  ['equal glucose 60 s earlier', glucose(0, 100), glucose(-60, 100), 0],
  ['equal glucose 61 s later', glucose(0, 100), glucose(61, 100), 1],
  ['glucose that a store converted by 18.0', glucose(0, 38.8 * 18), glucose(0, 38.8, 'mmol/L'), 0],
  ['glucose 1 mg/dL apart', glucose(0, 100), glucose(0, 101), 1],
  ['equal steps', steps(0, 100), steps(30, 100), 0],
  ['other steps', steps(0, 100), steps(30, 101), 1],
  ['another type', steps(0, 100), glucose(0, 100), 1],
  ['any workout within 60 s', workout(0, 100), workout(45, 250, 'running'), 0],
  ['a workout 61 s later', workout(0, 100), workout(61, 100), 1],
])('against the store: %s', async (_, held, row, rowsNew) => {
  const store = await storeHolding(held);
  const [before] = await entriesIn(store);
  expect(await importInto(store, csv(row))).toMatchObject({ rowsNew, rowsWritten: rowsNew, rowsSkipped: 1 - rowsNew });
  expect(await entriesIn(store)).toHaveLength(1 + rowsNew);
  expect(await entriesIn(store)).toContainEqual(before);
});

test('a duplicate is found across the edge between two reads', async () => {
  const edge = (Math.ceil(TEN / READ_SPAN) * READ_SPAN - TEN) / 1000;
  const store = await storeHolding(glucose(edge - 10, 100), glucose(edge + 10, 120));
  expect(await preview(csv(glucose(edge - 10, 120), glucose(edge + 10, 100)), store)).toMatchObject({ rowsNew: 0 });
});

test('100 at 10:00, 10:01 and 10:02 is 3 new, then 0', async () => {
  const store = createMemoryHealthStore();
  const file = csv(glucose(0, 100), glucose(60, 100), glucose(120, 100));
  expect(await importInto(store, file)).toMatchObject({ rowsNew: 3, rowsWritten: 3 });
  expect(await importInto(store, file)).toMatchObject({ rowsNew: 0, rowsSkipped: 3 });
});

test('a repeat within the file and a row of zero steps are skipped', async () => {
  const rows = [glucose(0, 100), glucose(0, 120), steps(0, 100), workout(0, ''), glucose(300, 90)];
  expect(await preview(csv(...rows, steps(900, 0), ...rows))).toMatchObject({
    rowsNew: 5,
    rowsSkipped: 6,
    skips: { existing: 0, repeats: 5, zeroSteps: 1 },
  });
});

test('rows are written oldest first in batches of 500, whatever their order in the file', async () => {
  const store = createMemoryHealthStore();
  const writeBatch = jest.spyOn(store, 'writeBatch');
  await importInto(store, csv(...sensorRows(1200).reverse()));
  expect(writeBatch.mock.calls.map(([batch]) => batch.length)).toEqual([500, 500, 200]);
  expect(store.records.glucose.map(({ time }) => time)).toEqual(
    sensorRows(1200).map((_, index) => TEN + index * 300_000),
  );
});

test('a flat trace that cannot be parted safely is still written in full batches', async () => {
  const store = createMemoryHealthStore();
  const writeBatch = jest.spyOn(store, 'writeBatch');
  await importInto(store, csv(...Array.from({ length: 1100 }, (_, index) => glucose(index * 60, 100))));
  expect(writeBatch.mock.calls.map(([batch]) => batch.length)).toEqual([500, 500, 100]);
});

test('after a stop, importing again finishes the job, with equal readings on either side of row 500', async () => {
  const rows = Array.from({ length: 700 }, (_, index) =>
    glucose(index * 60, Math.abs(index - 500) < 5 ? 60 : 70 + (index % 99)),
  );
  const store = createMemoryHealthStore();
  const { writeBatch } = store;
  jest.spyOn(store, 'writeBatch').mockImplementationOnce(writeBatch).mockRejectedValueOnce(new QuotaReached());
  expect(await importInto(store, csv(...rows))).toMatchObject({ rowsWritten: 496, failure: expect.any(QuotaReached) });
  expect(await importInto(store, csv(...rows))).toMatchObject({ rowsSkipped: 496, rowsWritten: 204 });
  expect(store.records.glucose).toHaveLength(700);
});

describe('access', () => {
  const file = csv(glucose(0, 100), steps(0, 50));

  test('a denied read stops the import, but only for a type that the file holds', async () => {
    const store = withAccess(createMemoryHealthStore(), { read: { steps: 'denied' } });
    await expect(preview(file, store)).rejects.toEqual(new PermissionDenied('This app is not allowed to read steps.'));
    expect(await preview(csv(glucose(0, 100)), store)).toMatchObject({ rowsNew: 1 });
  });

  test('a failed read stops the import', async () => {
    const store = Object.assign(createMemoryHealthStore(), { failingReads: ['steps'] });
    await expect(preview(file, store)).rejects.toThrow('locked');
  });

  test('a missing health store stops the import', async () => {
    const store = withAccess(createMemoryHealthStore(), { availability: 'needs-install' });
    await expect(preview(file, store)).rejects.toThrow('not available');
  });

  test.each([{ read: forEveryType('unknown') }, { history: 'unknown' }])(
    'where it cannot be known, the preview says what was found: %j',
    async (access) => {
      const store = await storeHolding(glucose(0, 100), glucose(30, 105));
      expect((await preview(file, store)).findings).toEqual([]);
      expect((await preview(file, withAccess(store, access))).findings).toEqual([
        { type: 'glucose', count: 2, first: TEN },
        { type: 'steps', count: 0, first: null },
      ]);
    },
  );
});
