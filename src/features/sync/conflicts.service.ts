import { readMealsById } from '@/features/meals/meals.repository';
import type { MealService } from '@/features/meals/meals.service';
import type { Database } from '@/lib/database/database';
import { dropKeptEdit, dropKeptEdits, readKeptEdits, type KeptEdit } from './conflicts.repository';
import { migrateSync } from './sync.schema';

export const createConflictService = (database: Database, meals: MealService) => ({
  /** Each kept edit, beside what its meal holds now: null if it is deleted. */
  async list() {
    await migrateSync(database);
    const kept = await readKeptEdits(database);
    const rows = await readMealsById(
      database,
      kept.map(({ entry }) => entry.id),
    );
    const live = new Map(rows.filter((row) => !row.deleted).map((row) => [row.id, row]));
    return kept.map((edit) => ({ ...edit, current: live.get(edit.entry.id) ?? null }));
  },

  async restore({ key, entry }: KeptEdit) {
    await meals.restore(entry);
    await dropKeptEdit(database, key);
  },

  drop: async ({ key }: KeptEdit) => void (await dropKeptEdit(database, key)),

  async dropAll() {
    await migrateSync(database);
    await dropKeptEdits(database);
  },
});

export type Conflict = Awaited<ReturnType<ReturnType<typeof createConflictService>['list']>>[number];
