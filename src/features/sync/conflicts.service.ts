import { isSameContent } from '@/features/meals/meal-content';
import { readMealsById } from '@/features/meals/meals.repository';
import type { MealService } from '@/features/meals/meals.service';
import type { Database } from '@/lib/database/database';
import { dropKeptEdit, dropKeptEdits, keepEdits, readKeptEdits, type KeptEdit } from './conflicts.repository';

export const createConflictService = (database: Database, meals: MealService) => ({
  /** Each kept edit, beside what its meal holds now: null if it is deleted. */
  async list() {
    const kept = await readKeptEdits(database);
    const rows = await readMealsById(
      database,
      kept.map(({ entry }) => entry.id),
    );
    const live = new Map(rows.filter((row) => !row.deleted).map((row) => [row.id, row]));
    return kept.map((edit) => ({ ...edit, current: live.get(edit.entry.id) ?? null }));
  },

  /** Swaps the kept edit with the version in use, so that neither is lost. */
  restore: ({ key, entry }: KeptEdit) =>
    meals.replace(entry.id, async (sql, inUse) => {
      // It has been restored or dropped already.
      if (!(await dropKeptEdit(sql, key))) return null;
      if (inUse && !isSameContent(inUse, entry)) await keepEdits(sql, [inUse]);
      return entry;
    }),

  drop: async ({ key }: KeptEdit) => void (await dropKeptEdit(database, key)),

  dropAll: () => dropKeptEdits(database),
});

export type Conflict = Awaited<ReturnType<ReturnType<typeof createConflictService>['list']>>[number];
