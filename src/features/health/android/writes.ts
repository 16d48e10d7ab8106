import { group } from 'd3-array';
import {
  ExerciseType,
  insertRecords,
  MealType,
  RelationToMeal,
  SpecimenSource,
  type HealthConnectRecord,
} from 'react-native-health-connect';
import { healthConnectExercise } from '@/features/activity/workout-types';
import { SECOND } from '@/lib/time/span';
import { stoppedAfter } from '../health.errors';
import type { HealthStore, NewRecord } from '../health.types';
import { importKey } from '../record-keys';
import { isoTime } from '../time-range';
import { checkBatch } from '../write.validation';
import { callHealthConnect, toWrite } from './client';

/** An interval must end after it starts, so an instant is given one second. */
export const interval = (start: number, end: number) => ({
  startTime: isoTime(start),
  endTime: isoTime(end > start ? end : start + SECOND),
});

/** The library takes records of one type, and at least one. */
export const insert = (records: HealthConnectRecord[]) =>
  callHealthConnect(toWrite(records[0].recordType), () => insertRecords(records));

const SPECIMENS = { cgm: SpecimenSource.INTERSTITIAL_FLUID, meter: SpecimenSource.CAPILLARY_BLOOD };

const toStored = (record: NewRecord): HealthConnectRecord => {
  const metadata = { clientRecordId: importKey(record) };
  if (record.type === 'glucose') {
    return {
      recordType: 'BloodGlucose',
      metadata,
      time: isoTime(record.time),
      level: { value: record.mgdl, unit: 'milligramsPerDeciliter' },
      specimenSource: record.kindHint ? SPECIMENS[record.kindHint] : SpecimenSource.UNKNOWN,
      mealType: MealType.UNKNOWN,
      relationToMeal: RelationToMeal.UNKNOWN,
    };
  }
  const timed = { metadata, ...interval(record.start, record.end) };
  return record.type === 'steps'
    ? { recordType: 'Steps', ...timed, count: record.count }
    : {
        recordType: 'ExerciseSession',
        ...timed,
        exerciseType: ExerciseType[healthConnectExercise(record.workoutType)],
      };
};

export const writeBatch: HealthStore['writeBatch'] = async (records) => {
  checkBatch(records);
  let written = 0;
  try {
    for (const ofOneType of group(records, ({ type }) => type).values()) {
      await insert(ofOneType.map(toStored));
      written += ofOneType.length;
    }
  } catch (error) {
    throw stoppedAfter(written, error);
  }
};
