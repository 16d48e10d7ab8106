import { sum } from 'd3-array';
import {
  ExerciseSegmentType,
  ExerciseType,
  RecordingMethod,
  SpecimenSource,
  type RecordResult,
} from 'react-native-health-connect';
import { healthConnectExercise, WORKOUT_TYPES } from '@/features/activity/workout-types';
import type { Span } from '@/lib/time/span';
import { whenRefused } from '../health.errors';
import type { HealthReader, HealthRecords, QueryOptions, RecordType } from '../health.types';
import { provenReach } from '../history';
import { readImportKey } from '../record-keys';
import { startingIn } from '../time-range';
import { RECORD_NAMES } from './client';
import { fillEnergy } from './energy';
import { readAll, readOutermost } from './pages';

type Stored<Type extends RecordType> = RecordResult<(typeof RECORD_NAMES)[Type]>;

const sourceOf = ({ metadata }: Stored<RecordType>) =>
  readImportKey(metadata?.clientRecordId)?.source ?? metadata?.dataOrigin ?? '';

const kindHintOf = ({ specimenSource, metadata }: Stored<'glucose'>) => {
  const typedIn = metadata?.recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY;
  if (typedIn || specimenSource === SpecimenSource.CAPILLARY_BLOOD) return 'meter';
  return specimenSource === SpecimenSource.INTERSTITIAL_FLUID ? 'cgm' : null;
};

const toGlucose = (record: Stored<'glucose'>): HealthRecords['glucose'] => ({
  id: record.metadata?.id ?? '',
  time: Date.parse(record.time),
  mgdl: record.level.inMilligramsPerDeciliter,
  source: sourceOf(record),
  kindHint: kindHintOf(record),
});

const intervalOf = (record: Stored<'steps' | 'workout'>) => ({
  start: Date.parse(record.startTime),
  end: Date.parse(record.endTime),
  source: sourceOf(record),
});

const toSteps = (record: Stored<'steps'>): HealthRecords['steps'] => ({ ...intervalOf(record), count: record.count });

const lengthOf = ({ startTime, endTime }: { startTime: string; endTime: string }) =>
  Date.parse(endTime) - Date.parse(startTime);

const pausedTime = ({ segments = [] }: Stored<'workout'>) =>
  sum(
    segments.filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE),
    lengthOf,
  );

const toWorkout = (record: Stored<'workout'>): HealthRecords['workout'] => ({
  id: record.metadata?.id ?? '',
  ...intervalOf(record),
  type: WORKOUT_TYPES.find((type) => ExerciseType[healthConnectExercise(type)] === record.exerciseType) ?? 'other',
  ...(pausedTime(record) > 0 && { activeMs: lengthOf(record) - pausedTime(record) }),
  energyKcal: null,
});

const readWorkouts = async (span: Span, { energy }: QueryOptions) => {
  const imported: HealthRecords['workout'][] = [];
  const recorded: HealthRecords['workout'][] = [];
  for (const record of await readAll(RECORD_NAMES.workout, span)) {
    const fromFile = readImportKey(record.metadata?.clientRecordId)?.workout;
    (fromFile ? imported : recorded).push({ ...toWorkout(record), ...fromFile });
  }
  try {
    if (energy !== false) await fillEnergy(recorded).catch(whenRefused(undefined));
  } catch (error) {
    if (energy === 'required') throw error;
  }
  return [...imported, ...recorded];
};

const READ: { [Type in RecordType]: (span: Span, options: QueryOptions) => Promise<HealthRecords[Type][]> } = {
  glucose: async (span) => (await readAll(RECORD_NAMES.glucose, span)).map(toGlucose),
  steps: async (span) => (await readAll(RECORD_NAMES.steps, span)).map(toSteps),
  workout: readWorkouts,
};

export const query: HealthReader['query'] = async (type, from, to, options = {}) =>
  startingIn({ from, to }, await READ[type]({ from, to }, options).catch(whenRefused([])));

export const extent: HealthReader['extent'] = async (type) => {
  const startAt = async (end: 'first' | 'last') => {
    const found = await readOutermost(RECORD_NAMES[type], end).catch(whenRefused(undefined));
    const record = found as Stored<'glucose'> | Stored<'steps' | 'workout'> | undefined;
    return record && Date.parse('time' in record ? record.time : record.startTime);
  };
  const [first, last] = await Promise.all([startAt('first'), startAt('last')]);
  return first === undefined || last === undefined ? null : { first, last };
};

export const readableSince = async () => {
  const oldest = await readOutermost(RECORD_NAMES.glucose, 'first').catch(whenRefused(undefined));
  return provenReach(oldest && { time: Date.parse(oldest.time), key: oldest.metadata?.clientRecordId });
};
