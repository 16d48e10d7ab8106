import { workoutTypeNamed } from '@/features/activity/workout-types';
import type { NewRecord } from './health.types';

// Both phone stores let an app name a record, and keep one record for each name. The 1 is the format's version.
const IMPORT_PREFIX = 'glucose-timeline/1/import/';
const MEAL_PREFIX = 'glucose-timeline/1/meal/';

export const carbKey = (mealId: string) => MEAL_PREFIX + mealId;

/** The id of a sample's meal, or null for another app's sample. */
export const readCarbKey = (key: string | null | undefined) =>
  key?.startsWith(MEAL_PREFIX) ? key.slice(MEAL_PREFIX.length) : null;

const keyFields = (record: NewRecord) => {
  if (record.type === 'glucose') return [record.time, record.time, record.mgdl, ''];
  if (record.type === 'steps') return [record.start, record.end, record.count, ''];
  return [record.start, record.end, record.energyKcal ?? '', record.workoutType];
};

/** Names an imported record after its row, and so carries what the stores have no field for. */
export const importKey = (record: NewRecord) =>
  IMPORT_PREFIX + [record.type, ...keyFields(record), record.source].join('/');

/** What the file said of an imported record, or null for any other record. */
export const readImportKey = (key: string | null | undefined) => {
  if (!key?.startsWith(IMPORT_PREFIX)) return null;
  const [, , end, value, workoutName, ...source] = key.slice(IMPORT_PREFIX.length).split('/');
  return {
    end: Number(end),
    source: source.join('/'),
    workout: workoutName ? { type: workoutTypeNamed(workoutName), energyKcal: value ? Number(value) : null } : null,
  };
};
