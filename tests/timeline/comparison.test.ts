import { columnNotes, comparisonRows } from '@/features/timeline/views/daily-ranges/comparison-rows';
import { DAY } from '@/lib/time/span';
import { at, BRITISH, repeated, sample, series } from '../glucose/support';
import { displayOf, PHONE, plainly, readPeriod } from './support/charts';

const START = at('00:00');
/** Each day is a third each at 100, 150 and 200. */
const sensorDays = (count) => series(START, repeated(count * 96, [100, 150, 200]).flat());

const columnsOf = (samples, days, now) =>
  [0, days].map((back) => {
    const data = readPeriod(samples, days, new Date(START - back * DAY).toISOString().slice(0, 10), now);
    return { period: data.period, data };
  });
const tableOf = (columns, look = PHONE) =>
  Object.fromEntries(
    comparisonRows(columns, Infinity, displayOf(look), BRITISH).map(({ name, values }) => [
      plainly(name),
      values.map(plainly),
    ]),
  );

test('a sensor has five zones, average, long lows, variation and GMI, beside dashes for no data', () => {
  expect(Object.entries(tableOf(columnsOf(sensorDays(14), 14)))).toEqual([
    ['Over 250', ['0%', '—']],
    ['181–250', ['33%', '—']],
    ['70–180', ['67%', '—']],
    ['54–69', ['0%', '—']],
    ['Under 54', ['0%', '—']],
    ['Average', ['150', '—']],
    ['Below 70 for 15 min or more', ['0×', '—']],
    ['Variation (CV)', ['27%', '—']],
    ['GMI', ['6.9%', '—']],
  ]);
});

test('in mmol/L, the zones neither overlap nor leave a value out', () => {
  const names = Object.keys(tableOf(columnsOf(sensorDays(1), 7), { ...PHONE, unit: 'mmol/L' }));
  expect(names.slice(0, 5)).toEqual(['Over 13.9', '10.1–13.9', '3.9–10.0', '3.0–3.8', 'Under 3.0']);
});

test.each([
  [7, 7, false, []],
  [9, 14, false, ['64% coverage']],
  [10, 14, true, []],
])('with %s of %s days worn, GMI shows: %s, and the column notes %j', (worn, days, hasGmi, notes) => {
  const columns = columnsOf(sensorDays(worn), days);
  expect('GMI' in tableOf(columns)).toBe(hasGmi);
  expect(columnNotes(columns[0], Infinity)).toEqual(notes);
});

test('an unfinished period says "so far", and is judged over the time so far', () => {
  const now = START + 2 * DAY;
  expect(columnsOf(sensorDays(2), 7, now).map((column) => columnNotes(column, now))).toEqual([['so far'], []]);
});

test("a meter's zones count readings, and it has no row that needs a sensor", () => {
  const pricks = [50, 100, 120, 260].map((mgdl, day) => sample(START + day * DAY, mgdl, 'Meter'));
  expect(tableOf(columnsOf([sample(START - DAY, 200, 'Meter'), ...pricks], 14))).toEqual({
    'Over 250': ['1 of 4', '0 of 1'],
    '181–250': ['0 of 4', '1 of 1'],
    '70–180': ['2 of 4', '0 of 1'],
    '54–69': ['0 of 4', '0 of 1'],
    'Under 54': ['1 of 4', '0 of 1'],
    Average: ['133', '200'],
  });
});

test('a period that has not been read yet is not shown as empty', () => {
  const [shown, before] = columnsOf(sensorDays(1), 7);
  expect(tableOf([shown, { period: before.period }]).Average).toEqual(['150', '…']);
});
