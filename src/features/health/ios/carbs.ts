import { inBatches } from '@/lib/arrays';
import { SECOND, spanHolds, widenSpan } from '@/lib/time/span';
import { findCarbsIn } from '../find-carbs';
import { whenRefused } from '../health.errors';
import type { HealthStore } from '../health.types';
import { carbKey, readCarbKey } from '../record-keys';
import { isoTime } from '../time-range';
import { checkCarbs } from '../write.validation';
import { callHealthKit, parseHealthKitDate } from './bridge';
import { named } from './writes';

/** The module deletes one sample to a call. */
const DELETES_AT_ONCE = 20;
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

export const writeCarbs: HealthStore['writeCarbs'] = async (timeISO, grams, { mealId, version }) => {
  const time = Date.parse(timeISO);
  checkCarbs(time, grams);
  const metadata = named(carbKey(mealId), version);
  return callHealthKit('saveCarbohydratesSample', { metadata, date: isoTime(time), value: grams, unit: 'gram' });
};

export const listCarbs: HealthStore['listCarbs'] = async (span) => {
  const { from, to } = widenSpan(span, SECOND);
  const query = { startDate: isoTime(from), endDate: isoTime(to), unit: 'gram' } as const;
  const samples = await callHealthKit('getCarbohydratesSamples', query).catch(whenRefused([]));
  return samples.flatMap(({ id, startDate, value, metadata }) => {
    const [mealId, time] = [readCarbKey(metadata?.HKMetadataKeySyncIdentifier), parseHealthKitDate(startDate)];
    return mealId !== null && spanHolds(span, time) ? { id, mealId, time, grams: value } : [];
  });
};

export const findCarbs = findCarbsIn(listCarbs);

export const deleteSample: HealthStore['deleteSample'] = async (...given) => {
  // Any other text names no sample, and would reach HealthKit as nil.
  const ids = given.filter((id) => UUID.test(id));
  for (const batch of inBatches(ids, DELETES_AT_ONCE)) {
    await Promise.all(batch.map((id) => callHealthKit('deleteCarbohydratesSample', id)));
  }
};
