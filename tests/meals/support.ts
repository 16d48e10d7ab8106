import { readAllMeals } from '@/features/meals/meals.repository';
import { openMealService } from '@/features/meals/meals.service';
import { createDatabase } from '@/lib/database/database';
import { createMemoryHealthStore } from '../support/memory-health-store';
import { openEngine } from '../support/sqlite';

export const NOON = Date.parse('2024-01-22T12:00Z');

export const content = (fields = {}) => ({
  time: NOON,
  readingId: null,
  photoAssetId: null,
  photoTakenAt: null,
  note: 'Lunch',
  carbsG: 45,
  ...fields,
});

/** One device's meal service, on a real SQLite engine. */
export const openDevice = async ({ health = createMemoryHealthStore(), file = undefined, now = undefined } = {}) => {
  const engine = await openEngine(file);
  const database = createDatabase(engine);
  const service = await openMealService({ database, health, now });
  return { engine, database, health, service, entries: () => readAllMeals(database) };
};
