import { deleteRecordsByUuids, MealType, RecordingMethod } from 'react-native-health-connect';
import { SECOND, spanHolds, widenSpan, type Span } from '@/lib/time/span';
import { findCarbsIn } from '../find-carbs';
import { PermissionDenied, whenRefused } from '../health.errors';
import type { HealthStore } from '../health.types';
import { carbKey, readCarbKey } from '../record-keys';
import { checkCarbs } from '../write.validation';
import { callHealthConnect, RECORD_NAMES, toWrite } from './client';
import { readAll } from './pages';
import { insert, interval } from './writes';

// An id holds the sample's time, so that a failed delete can look whether the sample is still there.
const sampleId = (time: number, recordId = '') => `${time}/${recordId}`;
const timeOf = (id: string) => Number(id.split('/')[0]);
const recordIdOf = (id: string) => id.split('/')[1];

export const writeCarbs: HealthStore['writeCarbs'] = async (timeISO, grams, { mealId, version }) => {
  const time = Date.parse(timeISO);
  checkCarbs(time, grams);
  const [recordId] = await insert([
    {
      recordType: RECORD_NAMES.carbs,
      ...interval(time, time),
      totalCarbohydrate: { value: grams, unit: 'grams' },
      mealType: MealType.UNKNOWN,
      metadata: {
        clientRecordId: carbKey(mealId),
        clientRecordVersion: version,
        recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
      },
    },
  ]);
  return sampleId(time, recordId);
};

const readSamples = async (span: Span) =>
  (await readAll(RECORD_NAMES.carbs, widenSpan(span, SECOND))).flatMap(({ metadata, startTime, totalCarbohydrate }) => {
    const [mealId, time] = [readCarbKey(metadata?.clientRecordId), Date.parse(startTime)];
    if (mealId === null || !spanHolds(span, time)) return [];
    return { id: sampleId(time, metadata?.id), mealId, time, grams: totalCarbohydrate?.inGrams ?? 0 };
  });

export const listCarbs: HealthStore['listCarbs'] = (span) => readSamples(span).catch(whenRefused([]));

export const findCarbs = findCarbsIn(listCarbs);

const deleteRecords = async (ids: string[]) => {
  if (!ids.length) return;
  await callHealthConnect(toWrite(RECORD_NAMES.carbs), () =>
    deleteRecordsByUuids(RECORD_NAMES.carbs, ids.map(recordIdOf), []),
  );
};

export const deleteSample: HealthStore['deleteSample'] = async (...given) => {
  const ids = given.filter(recordIdOf);
  try {
    await deleteRecords(ids);
  } catch (error) {
    if (error instanceof PermissionDenied) throw error;
    // One record that is already gone can fail the whole call, just as a broken connection does.
    const times = ids.map(timeOf);
    const left = await readSamples({ from: Math.min(...times), to: Math.max(...times) + 1 });
    await deleteRecords(left.map(({ id }) => id).filter((id) => ids.includes(id)));
  }
};
