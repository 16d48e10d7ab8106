import { healthKitActivity } from '@/features/activity/workout-types';
import { DAY } from '@/lib/time/span';
import { stoppedAfter } from '../health.errors';
import type { HealthStore, NewRecord } from '../health.types';
import { importKey } from '../record-keys';
import { isoTime } from '../time-range';
import { checkBatch } from '../write.validation';
import { callHealthKit } from './bridge';

/** The module saves one sample to a call. */
const SAVES_AT_ONCE = 20;
/** HealthKit crashes on a longer sample. The record's name keeps its true end. */
const LONGEST_SAMPLE = 4 * DAY;
const CALORIES_PER_KCAL = 1000;

export const named = (key: string, version: number) => ({
  HKMetadataKeySyncIdentifier: key,
  HKMetadataKeySyncVersion: version,
});

const save = (record: NewRecord) => {
  const metadata = named(importKey(record), Date.now());
  if (record.type === 'glucose') {
    return callHealthKit('saveBloodGlucoseSample', {
      metadata: { ...metadata, ...(record.kindHint && { GlucoseTimelineKind: record.kindHint }) },
      startDate: isoTime(record.time),
      value: record.mgdl,
      unit: 'mgPerdL',
    });
  }
  const end = Math.min(record.end, record.start + LONGEST_SAMPLE);
  const sample = { metadata, startDate: isoTime(record.start), endDate: isoTime(end) };
  if (record.type === 'steps') return callHealthKit('saveSteps', { ...sample, value: record.count });
  return callHealthKit('saveWorkout', {
    ...sample,
    type: healthKitActivity(record.workoutType),
    ...(record.energyKcal !== null && {
      energyBurned: record.energyKcal * CALORIES_PER_KCAL,
      energyBurnedUnit: 'calorie',
    }),
  });
};

export const writeBatch: HealthStore['writeBatch'] = async (records) => {
  checkBatch(records);
  for (let first = 0; first < records.length; first += SAVES_AT_ONCE) {
    const results = await Promise.allSettled(records.slice(first, first + SAVES_AT_ONCE).map(save));
    const failed = results.filter((result) => result.status === 'rejected');
    if (failed.length) throw stoppedAfter(first + results.length - failed.length, failed[0].reason);
  }
};
