import type { Photo } from '@/features/photos/photo.types';
import type { Sql, SqlValue } from '@/lib/database/database';
import type { Span } from '@/lib/time/span';
import type { MealEntry, MealVersion, SyncState } from './meal.types';

// Rows cross to and from SQLite as one JSON text, far quicker than row by row.

const VERSION_FIELDS = [
  'id',
  'time',
  'readingId',
  'photoAssetId',
  'photoTakenAt',
  'note',
  'carbsG',
  'createdAt',
  'updatedAt',
  'deleted',
  'syncState',
] as const;

const ENTRY_AS_JSON = [...VERSION_FIELDS, 'healthCarbSampleId'].map((field) => `'${field}', ${field}`).join();

const selectMeals = async (sql: Sql, clauses: string, params: SqlValue[] = []) => {
  const [{ json }] = await sql.all<{ json: string }>(
    `SELECT json_group_array(json_object(${ENTRY_AS_JSON})) AS json FROM (SELECT * FROM meals ${clauses})`,
    params,
  );
  const entries: MealEntry[] = JSON.parse(json);
  for (const entry of entries) entry.deleted = Boolean(entry.deleted);
  return entries;
};

/** Tombstones too. */
export const readAllMeals = (sql: Sql) => selectMeals(sql, '');

/** Tombstones too. An unknown id is left out. */
export const readMealsById = (sql: Sql, ids: readonly string[]) =>
  selectMeals(sql, 'WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);

export const readMealsBetween = (sql: Sql, { from, to }: Span) =>
  selectMeals(sql, 'WHERE deleted = 0 AND time >= ? AND time < ? ORDER BY time, id', [from, to]);

/** The meals with a photo that come before `last`, newest first. */
export const readPhotoMeals = (sql: Sql, last: Pick<MealEntry, 'time' | 'id'>, limit: number) =>
  selectMeals(sql, 'WHERE photoAssetId IS NOT NULL AND (time, id) < (?, ?) ORDER BY time DESC, id DESC LIMIT ?', [
    last.time,
    last.id,
    limit,
  ]);

/** The meals whose photo has the id or the capture time of one of these. */
export const readMealsWithLikePhoto = (sql: Sql, photos: readonly Photo[]) =>
  selectMeals(
    sql,
    `WHERE photoAssetId IN (SELECT value ->> 'id' FROM json_each(?1))
        OR photoTakenAt IN (SELECT value ->> 'takenAt' FROM json_each(?1))`,
    [JSON.stringify(photos)],
  );

export const countMeals = async (sql: Sql) =>
  (await sql.all<{ count: number }>('SELECT count(*) AS count FROM meals WHERE deleted = 0'))[0].count;

/**
 * Adds or replaces entries, and leaves what belongs to this device. Where carbs or their time change, it queues a check
 * of the sample, so call it in a transaction: a kill then loses neither or both.
 */
export const putMeals = async (sql: Sql, versions: readonly MealVersion[]) => {
  const rows = JSON.stringify(versions.map((version) => VERSION_FIELDS.map((field) => version[field])));
  const given = `WITH given (${VERSION_FIELDS.join()}) AS (
    SELECT ${VERSION_FIELDS.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?))`;
  await sql.run(
    `${given} INSERT INTO carb_jobs (mealId, time, mayWrite)
     SELECT id, coalesce(meals.time, given.time), 0 FROM given LEFT JOIN meals USING (id)
     WHERE (meals.id IS NOT NULL OR id IN removed_carbs)
       AND (meals.carbsG IS NOT given.carbsG OR (given.carbsG IS NOT NULL AND meals.time <> given.time))`,
    [rows],
  );
  await sql.run(
    `${given} INSERT INTO meals (${VERSION_FIELDS.join()}) SELECT * FROM given WHERE true
     ON CONFLICT (id) DO UPDATE SET ${VERSION_FIELDS.slice(1).map((field) => `${field} = excluded.${field}`)}`,
    [rows],
  );
};

/** Removes rows outright, as when their tombstones expire. */
export const purgeMeals = async (sql: Sql, ids: readonly string[]) => {
  const list = [JSON.stringify(ids)];
  await sql.run('DELETE FROM meals WHERE id IN (SELECT value FROM json_each(?))', list);
  await sql.run('DELETE FROM photos_picked_here WHERE mealId IN (SELECT value FROM json_each(?))', list);
};

/** Leaves alone any row that was edited after the version given. */
export const setSyncState = (sql: Sql, versions: readonly Pick<MealEntry, 'id' | 'updatedAt'>[], state: SyncState) =>
  sql.run(
    `UPDATE meals SET syncState = ?
     WHERE (id, updatedAt) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [state, JSON.stringify(versions.map(({ id, updatedAt }) => [id, updatedAt]))],
  );

export const markPhotosPickedHere = (sql: Sql, meals: readonly Pick<MealEntry, 'id' | 'photoAssetId'>[]) =>
  sql.run('INSERT OR IGNORE INTO photos_picked_here SELECT value ->> 0, value ->> 1 FROM json_each(?)', [
    JSON.stringify(meals.filter((meal) => meal.photoAssetId).map(({ id, photoAssetId }) => [id, photoAssetId])),
  ]);

export const wasPhotoPickedHere = async (sql: Sql, mealId: string, assetId: string) =>
  (await sql.all('SELECT 1 FROM photos_picked_here WHERE mealId = ? AND assetId = ?', [mealId, assetId])).length > 0;
