import { figure, launch, marks, press } from './support/app';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { openHealthStore } from '@/features/health/health.platform';
import { importInto } from '../exchange/support';
import { createMemoryHealthStore } from '../support/memory-health-store';
import { health } from './support/health';
import { phoneFaults } from './support/phone-faults';

const testWith = (name, title, check) => {
  const file = path.resolve(process.env.TRACES_DIR ?? 'traces', name);
  (existsSync(file) ? test : test.skip)(title, () => check(readFileSync(file, 'utf8')));
};

const ADD_ROW = {
  glucose: (start, _end, mmol) => health.addReading(start, mmol * 18.016),
  steps: (start, end, count) => count && health.addSteps(start, end, count),
  workout: (start, end) => health.addRun(start, end),
};

testWith(
  'sensor-5min-steps-workouts.csv',
  "a real sensor's day, week and month show their right figures",
  async (text) => {
    for (const row of text.trim().split('\n').slice(1)) {
      const [type, start, end, value] = row.split(',');
      ADD_ROW[type](Date.parse(start), Date.parse(end), Number(value));
    }
    const expectView = (figures, mark, count) => {
      for (const [name, value] of Object.entries(figures)) expect(figure(name)).toHaveTextContent(value);
      expect(marks(mark)).toHaveLength(count);
      expect(marks('reference-band')).toHaveLength(1);
      expect(phoneFaults()).toEqual([]);
    };
    jest.setSystemTime(Date.parse('2024-02-22T12:00:00Z'));
    await launch();
    await press('view-month');
    await press('period-previous');
    expectView({ average: '124', low: '50', high: '341', count: '8,749', 'in-band': '82' }, /month-bar-2024-01/, 31);
    await press('view-week');
    expectView({ average: '127', low: '50', high: '317', count: '1,986', 'in-band': '81' }, /week-whisker/, 7);
    await press('view-day');
    expectView({ average: '135', low: '50', high: '279', count: '288', 'in-band': '72' }, 'workout-band', 1);
  },
);

// Ends are left out, because Health Connect gives a sample of no length one second.
const contents = async (store, type) =>
  (await store.query(type, 0, Date.now()))
    .map(({ id, end, ...rest }) => JSON.stringify(rest, Object.keys(rest).sort()))
    .sort();

// Meter readings, overlapping and zero-length steps, and workouts of many types.
testWith(
  'meters-overlapping-steps.csv',
  "a real file comes back from a phone's store whole, and imports only once",
  async (text) => {
    const importTrace = async (store) => {
      const { rowsWritten, failure } = await importInto(store, text);
      expect(failure).toBeUndefined();
      return rowsWritten;
    };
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
