import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createCsvReader } from '@/features/exchange/csv/reader';
import { inTimeOrder, sample } from '../glucose/support';
import { workout } from './support';

export const TRACES = {
  fiveMinute: 'sensor-5min-steps-workouts.csv',
  fifteenMinute: 'sensor-15min.csv',
  dexcom: 'dexcom-9-days.csv',
  meters: 'meters-overlapping-steps.csv',
};

const pathOf = (name) => path.resolve(process.env.TRACES_DIR ?? 'traces', name);

export const testWithTraces = Object.values(TRACES).map(pathOf).every(existsSync) ? test : test.skip;

export const loadTrace = (name) => {
  const reader = createCsvReader(Date.now());
  reader.add(readFileSync(pathOf(name), 'utf8'));
  const { entries } = reader.end();
  return {
    samples: inTimeOrder(entries.glucose.map(({ start, value, source }) => sample(start, value, source))),
    workouts: entries.workout.map(({ start, end }) => workout(start, end)),
  };
};
