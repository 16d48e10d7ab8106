import { deleteRecordsByUuids, MealType, RecordingMethod } from 'react-native-health-connect';
import { SECOND } from '@/lib/time/span';
import { PermissionDenied, whenRefused } from '../health.errors';
import type { HealthStore } from '../health.types';
import { carbKey } from '../record-keys';
import { checkCarbs } from '../write.validation';
import { callHealthConnect, RECORD_NAMES, toWrite } from './client';
import { readAll } from './pages';
import { insert, interval } from './writes';

// An id holds the sample's time, so that a failed delete can look whether the sample is still there.
const sampleId = (time: number, recordId = '') => `${time}/${recordId}`;

const recordsAt = (time: number) => readAll(RECORD_NAMES.carbs, { from: time, to: time + SECOND });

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

export const findCarbs: HealthStore['findCarbs'] = async (timeISO, mealId) => {
  const time = Date.parse(timeISO);
  return (await recordsAt(time).catch(whenRefused([])))
    .filter(({ metadata }) => metadata?.clientRecordId === carbKey(mealId))
    .map(({ metadata, totalCarbohydrate }) => ({
      id: sampleId(time, metadata?.id),
      time,
      grams: totalCarbohydrate?.inGrams ?? 0,
    }));
};

export const deleteSample: HealthStore['deleteSample'] = async (id) => {
  const [time, recordId] = id.split('/');
  if (!recordId) return;
  try {
    await callHealthConnect(toWrite(RECORD_NAMES.carbs), () =>
      deleteRecordsByUuids(RECORD_NAMES.carbs, [recordId], []),
    );
  } catch (error) {
    if (error instanceof PermissionDenied) throw error;
    // Deleting a record that is already gone can fail just as a broken connection does.
    if ((await recordsAt(Number(time))).some(({ metadata }) => metadata?.id === recordId)) throw error;
  }
};
