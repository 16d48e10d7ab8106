import { HealthFailure } from './health.errors';
import { MAX_BATCH, type NewRecord } from './health.types';
import { ALL_TIME } from './time-range';

// The narrower of the two stores' own limits. HealthKit crashes on a bad sample; Health Connect drops its whole batch.
const MAX_MGDL = 900;
const MAX_STEPS = 1_000_000;
const MAX_KCAL = 1_000_000;
const MAX_GRAMS = 100_000;

const isBetween = (value: number, least: number, most: number) => value >= least && value <= most;

const isInterval = (start: number, end: number) =>
  isBetween(start, ALL_TIME.from, end) && isBetween(end, start, ALL_TIME.to);

const isWritable = (record: NewRecord) => {
  if (record.type === 'glucose') return isInterval(record.time, record.time) && isBetween(record.mgdl, 0, MAX_MGDL);
  if (!isInterval(record.start, record.end)) return false;
  if (record.type === 'steps') return Number.isInteger(record.count) && isBetween(record.count, 1, MAX_STEPS);
  return isBetween(record.energyKcal ?? 0, 0, MAX_KCAL);
};

export const checkBatchSize = (records: NewRecord[]) => {
  if (records.length > MAX_BATCH) throw new HealthFailure(`A batch holds at most ${MAX_BATCH} records.`);
};

/** Throws before anything is written. */
export const checkBatch = (records: NewRecord[]) => {
  checkBatchSize(records);
  const bad = records.find((record) => !isWritable(record));
  if (bad) throw new HealthFailure(`A ${bad.type} record has a time or value that the health store cannot hold.`);
};

export const checkCarbs = (time: number, grams: number) => {
  if (!isInterval(time, time) || !isBetween(grams, 0, MAX_GRAMS)) {
    throw new HealthFailure('These carbs have a time or amount that the health store cannot hold.');
  }
};
