import type { WorkoutType } from '@/features/activity/workout-types';
import type { HealthRecords, NewRecord, RecordType } from '@/features/health/health.types';
import { kindOfSource } from './vendor-sources';

export const RECORD_TYPES: readonly RecordType[] = ['glucose', 'steps', 'workout'];

/** A record of any type in one shape, as a CSV row has it. */
export type Entry = {
  type: RecordType;
  start: number;
  end: number;
  /** mg/dL, steps or kcal. Only a workout may have none. */
  value: number | null;
  workoutType: WorkoutType | null;
  source: string;
};

/** An entry that was read from a file, and the line on which its row begins. */
export type FileEntry = Entry & { line: number };

/** How many records of a type a read found, and when the oldest starts. */
export type Finding = { type: RecordType; count: number; first: number | null };

export const entryOf = (record: HealthRecords[RecordType]): Entry => {
  const { source } = record;
  if ('mgdl' in record) {
    return { type: 'glucose', start: record.time, end: record.time, value: record.mgdl, workoutType: null, source };
  }
  const { start, end } = record;
  if ('count' in record) return { type: 'steps', start, end, value: record.count, workoutType: null, source };
  return { type: 'workout', start, end, value: record.energyKcal, workoutType: record.type, source };
};

export const newRecordOf = ({ type, start, end, value, workoutType, source }: Entry): NewRecord => {
  if (type === 'glucose') return { type, time: start, mgdl: value!, source, kindHint: kindOfSource(source) };
  if (type === 'steps') return { type, start, end, count: value!, source };
  return { type, start, end, energyKcal: value, workoutType: workoutType!, source };
};
