import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'papaparse';
import { MGDL_PER_MMOL } from '@/features/glucose/rules/reading';
import { inTimeOrder, sample } from '../glucose/support';

export const TRACES = {
  fiveMinute: 'sensor-5min-steps-workouts.csv',
  fifteenMinute: 'sensor-15min.csv',
  dexcom: 'dexcom-9-days.csv',
  meters: 'meters-overlapping-steps.csv',
};

const pathOf = (name) => path.resolve(process.env.TRACES_DIR ?? 'traces', name);

export const testWithTraces = Object.values(TRACES).map(pathOf).every(existsSync) ? test : test.skip;

const readTrace = (name) => {
  const rows = parse(readFileSync(pathOf(name), 'utf8'), { header: true, dynamicTyping: { value: true } }).data;
  const ofType = (type) =>
    rows
      .filter((row) => row.type === type)
      .map((row) => ({ ...row, start: Date.parse(row.start), end: Date.parse(row.end) }));
  return {
    samples: inTimeOrder(
      ofType('glucose').map(({ start, value, unit, source }) =>
        sample(start, unit === 'mmol/L' ? value * MGDL_PER_MMOL : value, source),
      ),
    ),
    steps: ofType('steps').map(({ start, end, value, source }) => ({ start, end, count: value, source })),
    workouts: ofType('workout').map(({ start, end, value, workout_type: type, source }, index) => ({
      id: `workout-${index}`,
      type,
      start,
      end,
      energyKcal: value,
      source,
    })),
  };
};

const loaded = {};

/** Every row of a file, repeats included, as a health store would hold them. */
export const loadTrace = (name) => (loaded[name] ??= readTrace(name));
