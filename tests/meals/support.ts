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

/** A meal as a pull stores it. */
export const stored = (fields = {}) => ({
  ...content(),
  id: 'lunch',
  createdAt: 1,
  updatedAt: 2e12,
  deleted: false,
  syncState: 'synced',
  ...fields,
});

/** Makes SQLite's next write fail as it does on a full device, in the words of expo-sqlite's Swift. */
export const fillStorageOnce = ({ engine }) =>
  jest.spyOn(engine, 'runAsync').mockRejectedValueOnce(new Error('Error code 13: database or disk is full'));

const EDITS = ['save', 'remove', 'removeMany', 'removeAll', 'replace', 'afterPull'];

/** One device on a real SQLite engine. `meals` is its service, and `service` the same with each edit awaiting its carbs. */
export const openDevice = async ({ health = createMemoryHealthStore(), file = undefined, now = undefined } = {}) => {
  const engine = await openEngine(file);
  const database = createDatabase(engine);
  const meals = await openMealService({ database, health, now });
  const service = { ...meals };
  for (const name of EDITS)
    service[name] = (...given) => Promise.resolve(meals[name](...given)).then(meals.carbs.settle);
  return { engine, database, health, meals, service, entries: () => readAllMeals(database) };
};
