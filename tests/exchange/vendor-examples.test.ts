import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DateOrderUnknown } from '@/features/exchange/csv/formats/date-order';
import { createMemoryHealthStore } from '../support/memory-health-store';
import { importInto } from './support';

// Examples in both vendors' layouts, whose answers were worked out apart from the app.
const FOLDER = path.resolve(process.env.TRACES_DIR ?? 'traces', 'vendor');
const [NEW_YORK, LONDON, BERLIN] = ['America/New_York', 'Europe/London', 'Europe/Berlin'];

const imported = async (name, zone, order?) => {
  setTimeZone(zone);
  const store = createMemoryHealthStore();
  const result = await importInto(store, readFileSync(path.join(FOLDER, `${name}.csv`)), order);
  return {
    ...result,
    readings: store.records.glucose,
    values: store.records.glucose.map(({ mgdl }) => Math.round(mgdl)),
  };
};

afterEach(() => setTimeZone('UTC'));

(existsSync(FOLDER) ? describe : describe.skip)('the vendor examples in TRACES_DIR', () => {
  test.each([
    ['clarity-en-mgdl', NEW_YORK, '10 1 11 0 01-15T11:01:10 01-15T18:16:10 39 401'],
    ['clarity-en-mmol', LONDON, '8 0 5 0 06-20T22:40:30 06-20T23:15:30 70 180'],
    ['clarity-de-semicolons', BERLIN, '7 1 7 0 02-18T03:03:20 02-18T18:13:20 39 401'],
    ['clarity-autumn', BERLIN, '13 0 3 0 10-25T23:52:10 10-26T02:07:10 100 154'],
    ['clarity-bad-rows', NEW_YORK, '3 0 3 5 02-28T15:00:05 02-28T15:35:05 110 124'],
    ['libre-us', NEW_YORK, '10 1 5 0 04-15T03:28:00 04-15T16:36:00 40 181'],
    ['libre-es-mmol', 'Europe/Madrid', '9 1 1 0 05-23T11:04:00 05-23T12:49:00 86 191'],
    ['libre-order-by-export-time', LONDON, '10 0 0 0 02-11T08:00:00 02-11T10:15:00 92 130'],
    ['libre-order-by-continuity', LONDON, '10 0 0 0 04-03T21:50:00 04-04T00:05:00 92 130'],
    ['libre-order-unknown dayFirst', LONDON, '10 0 0 0 06-05T07:00:00 06-05T09:15:00 92 130'],
    ['libre-order-unknown monthFirst', LONDON, '10 0 0 0 05-06T07:00:00 05-06T09:15:00 92 130'],
    ['libre-autumn', NEW_YORK, '13 0 0 0 11-02T04:38:00 11-02T07:24:00 98 124'],
  ])(
    '%s in %s has this sensor, meter, not glucose, invalid, first, last, low and high: %s',
    async (file, zone, answers) => {
      const [name, order] = file.split(' ');
      const { readings, values, rowsNotGlucose, rowsInvalid } = await imported(name, zone, order);
      const kinds = ['cgm', 'meter'].map((kind) => readings.filter(({ kindHint }) => kindHint === kind).length);
      const ends = [0, -1].map((at) => new Date(readings.at(at).time).toISOString().replace(/^2025-|\.000Z/g, ''));
      expect([...kinds, rowsNotGlucose, rowsInvalid, ...ends, Math.min(...values), Math.max(...values)].join(' ')).toBe(
        answers,
      );
    },
  );

  test.each([
    ['clarity-autumn', BERLIN, [100, 102, 104, 106, 108, 126, 128, 130, 132, 148, 150, 152, 154]],
    ['libre-autumn', NEW_YORK, [100, 104, 108, 112, 114, 116, 120, 124, 122, 116, 110, 105, 98]],
  ])('%s is in time order', async (name, zone, values) => expect((await imported(name, zone)).values).toEqual(values));

  test('the bad rows, the repeat and the unknown order are each reported', async () => {
    expect((await imported('clarity-bad-rows', NEW_YORK)).problems.map(({ line }) => line)).toEqual([6, 7, 8, 9, 10]);
    expect((await imported('libre-us', NEW_YORK)).skips.repeats).toBe(1);
    await expect(imported('libre-order-unknown', LONDON)).rejects.toBeInstanceOf(DateOrderUnknown);
  });
});
