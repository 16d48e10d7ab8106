import * as fc from 'fast-check';
import { DateOrderUnknown } from '@/features/exchange/csv/formats/date-order';
import { ExplainedError } from '@/lib/errors';
import { createMemoryHealthStore } from '../support/memory-health-store';
import { csv, entriesIn, exportFrom, importInto, preview, sensorRows, steps, TEN, workout } from './support';
import { CLARITY_DAY, historic, libre, LIBRE_DAY } from './vendor-files';

afterEach(() => setTimeZone('UTC'));

// Starts are crowded within minutes, or spread over years.
const start = fc.oneof(
  fc.integer({ min: 0, max: 20 }).map((at) => TEN + at * 20_000),
  fc.integer({ min: TEN - 2e11, max: TEN }),
);
const length = fc.integer({ min: 0, max: 7 * 86_400_000 });
const awkward = fc.constantFrom(...',;"\'=+-@ \t\né😀a');
const source = fc.oneof(fc.string({ unit: awkward }), fc.string({ unit: 'grapheme' })).map((text) => text.trim());
const between = (min, max) => fc.double({ min, max, noNaN: true });
const withEnd = ({ length, ...fields }) => ({ ...fields, end: fields.start + length });

const record = fc.oneof(
  fc.record({ type: fc.constant('glucose'), time: start, mgdl: fc.oneof(between(10, 700), fc.constant(100)), source }),
  fc
    .record({ type: fc.constant('steps'), start, length, count: fc.integer({ min: 1, max: 1e6 }), source })
    .map(withEnd),
  fc
    .record({
      type: fc.constant('workout'),
      workoutType: fc.constantFrom('walking', 'strength_training', 'other'),
      start,
      length,
      energyKcal: fc.option(fc.oneof(between(0, 50_000), fc.constant(1.234))),
      source,
    })
    .map(withEnd),
);
const distinctRecords = fc.uniqueArray(record, {
  minLength: 1,
  maxLength: 40,
  size: 'max',
  selector: (r) => r.type + (r.time ?? r.start),
});
const zone = fc.constantFrom('UTC', 'America/New_York', 'Asia/Kathmandu');

test('export then import reproduces any store, and a second import adds nothing', () =>
  fc.assert(
    fc.asyncProperty(distinctRecords, zone, zone, async (records, exportZone, importZone) => {
      const [first, second] = [createMemoryHealthStore(), createMemoryHealthStore()];
      await first.writeBatch(records);
      setTimeZone(exportZone);
      const [{ text }] = (await exportFrom(first)).files;
      setTimeZone(importZone);
      await importInto(second, text);
      expect(await entriesIn(second)).toEqual(await entriesIn(first));
      expect(await importInto(second, text)).toMatchObject({ rowsWritten: 0, rowsSkipped: records.length });
    }),
    { numRuns: 150 },
  ));

test('an export counts just the rows that an import refuses', () => {
  const flaw = fc.constantFrom(
    {},
    { mgdl: 900 },
    { mgdl: NaN },
    { count: 2.5 },
    { energyKcal: 6e4 },
    { end: 4e12 },
    { time: 4e12 },
  );
  return fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(record, flaw), { minLength: 1 }), async (pairs) => {
      const store = createMemoryHealthStore();
      // A flaw changes only a field that the record has.
      await store.writeBatch(
        pairs.map(([sound, change]) => (Object.keys(change)[0] in sound ? { ...sound, ...change } : sound)),
      );
      const { files, rowsRefused } = await exportFrom(store);
      expect(rowsRefused).toBe((await preview(files[0].text)).rowsInvalid);
    }),
  );
});

describe('a mutated file', () => {
  const ROWS = [...sensorRows(8), steps(0, 120), workout(0, 150), steps(900, 80).replace('Watch', '"Watch, left"')];
  const insertion = fc.oneof(
    fc.constantFrom('', '"', '""', ',', ';', '\n', '\r', '\0', ' ', '9', '-', '\ufeff'),
    fc.string({ maxLength: 4 }),
  );
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(3), insertion), { minLength: 1, maxLength: 8 });
  const edit = (text, [place, removed, inserted]) => {
    const at = place % (text.length + 1);
    return text.slice(0, at) + inserted + text.slice(at + removed);
  };

  test('leaves no row uncounted, and loses none that was not touched', () =>
    fc.assert(
      fc.asyncProperty(edits, async (changes) => {
        const body = changes.reduce(edit, ROWS.join('\n'));
        const lines = body.split(/\r\n?|\n/);
        const store = createMemoryHealthStore();
        const result = await importInto(store, csv(body));
        expect(result.rowsNew + result.rowsSkipped + result.rowsInvalid).toBe(result.rowsTotal);
        expect(await entriesIn(store)).toHaveLength(result.rowsNew);
        // Only a scrap of a line can vanish, into a quoted cell that spans lines.
        expect(result.rowsTotal).toBeGreaterThanOrEqual(lines.filter((line) => /\d-\d\dT\d.*,/.test(line)).length);
        expect(result.rowsTotal).toBeLessThanOrEqual(lines.length);
        const untouched = lines.filter((line) => ROWS.includes(line));
        expect(await preview(csv(...untouched), store)).toMatchObject({ rowsNew: 0 });
      }),
      { numRuns: 3000 },
    ));

  const flips = fc.array(fc.tuple(fc.nat(), fc.oneof(fc.nat(255), fc.integer({ min: 48, max: 57 }))), { maxLength: 3 });

  test.each([
    ["this app's", csv(...ROWS)],
    ["Clarity's", CLARITY_DAY.replaceAll('01-22T10', '10-27T01')],
    ["LibreView's", LIBRE_DAY],
    ['an undated LibreView', libre([historic('03-04-2024 23:50', 90), historic('04-04-2024 00:05', 95)])],
  ])('in %s format, with any bytes anywhere, is read or gets a message', (_, file) => {
    setTimeZone('Europe/London');
    return fc.assert(
      fc.asyncProperty(edits, flips, fc.nat(), async (changes, flipped, cut) => {
        const bytes = Buffer.from(changes.reduce(edit, file));
        for (const [place, byte] of flipped) bytes[place % bytes.length] = byte;
        const outcome = await preview(bytes.subarray(0, cut % (4 * bytes.length))).catch((error) => error);
        if (outcome instanceof DateOrderUnknown) return void expect(outcome.readings.dayFirst.from).not.toBeNaN();
        if (outcome instanceof ExplainedError) return void expect(outcome.message).toMatch(/^The (file|header row) /);
        const { groups, rowsNew, rowsSkipped, rowsInvalid, rowsNotGlucose, rowsTotal } = outcome;
        expect(rowsNew + rowsSkipped + rowsInvalid + rowsNotGlucose).toBe(rowsTotal);
        expect(groups.flat().filter(({ start, end, value }) => !Number.isFinite(start + end + value))).toEqual([]);
      }),
      { numRuns: 1000 },
    );
  });
});
