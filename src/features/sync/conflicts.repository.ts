import type { MealEntry } from '@/features/meals/meal.types';
import type { Sql } from '@/lib/database/database';

/** An edit that lost to one made without seeing it. */
export type KeptEdit = { key: number; entry: MealEntry };

export const keepEdits = (sql: Sql, entries: MealEntry[]) =>
  sql.run('INSERT INTO sync_conflicts (json) SELECT value FROM json_each(?)', [
    JSON.stringify(entries.map((entry): MealEntry => ({ ...entry, healthCarbSampleId: null, syncState: 'conflict' }))),
  ]);

/** Newest first. One that cannot be read hides no other. */
export const readKeptEdits = async (sql: Sql): Promise<KeptEdit[]> => {
  const rows = await sql.all<{ key: number; json: string }>(
    "SELECT key, json FROM sync_conflicts WHERE iif(json_valid(json), json_type(json), '') = 'object' ORDER BY key DESC",
  );
  return rows.map(({ key, json }) => ({ key, entry: JSON.parse(json) }));
};

export const dropKeptEdit = (sql: Sql, key: number) => sql.run('DELETE FROM sync_conflicts WHERE key = ?', [key]);

export const dropKeptEdits = (sql: Sql) => sql.run('DELETE FROM sync_conflicts');
