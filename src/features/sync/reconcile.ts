import { randomUUID } from 'expo-crypto';
import { CLEARED, isSameContent } from '@/features/meals/meal-content';
import type { MealEntry, MealVersion } from '@/features/meals/meal.types';
import { purgeMeals, putMeals, readAllMeals, readMealsById } from '@/features/meals/meals.repository';
import type { Sql } from '@/lib/database/database';
import { HISTORY_LIMIT } from './cloud-file';
import { keepEdits } from './conflicts.repository';
import { descendsFrom, winsOver } from './merge';
import type { CloudEntry } from './sync.types';
import { putVersions, readVersions, type KnownVersion } from './versions.repository';

// Field by field, so that nothing else on a row can reach the cloud.
const toCloud = ({ id, updatedAt, history }: KnownVersion, row: MealEntry | undefined): CloudEntry => {
  if (!row || row.deleted) return { id, updatedAt, history, meal: null };
  const { createdAt, time, readingId, photoAssetId, photoTakenAt, note, carbsG } = row;
  return { id, updatedAt, history, meal: { createdAt, time, readingId, photoAssetId, photoTakenAt, note, carbsG } };
};

/** Undefined for the delete of a meal that this device has no row for. */
const toRow = ({ id, updatedAt, meal }: CloudEntry, row: MealEntry | undefined): MealVersion | undefined => {
  if (meal) return { ...meal, id, updatedAt, deleted: false, syncState: 'synced' };
  return row && { ...row, ...CLEARED, updatedAt, deleted: true, syncState: 'synced' };
};

/** Gives each of these rows that was edited since sync last saw it a place in its meal's history. */
const recordEdits = async (sql: Sql, rows: MealEntry[]) => {
  const versions = await readVersions(sql);
  // A tag need only be unique within one meal's history.
  const tag = randomUUID().slice(0, 8);
  const recorded: KnownVersion[] = [];
  const restamped: MealEntry[] = [];
  for (const row of rows) {
    const known = versions.get(row.id);
    if (known?.updatedAt === row.updatedAt && known.origin !== 'expired') continue;
    // A meal saved again after its tombstone expired was stamped by the clock alone.
    if (known && row.updatedAt <= known.updatedAt)
      restamped.push(Object.assign(row, { updatedAt: known.updatedAt + 1 }));
    const history = [tag, ...(known?.history ?? [])].slice(0, HISTORY_LIMIT);
    recorded.push({ id: row.id, updatedAt: row.updatedAt, history, origin: 'here' });
  }
  if (restamped.length) await putMeals(sql, restamped);
  if (recorded.length) await putVersions(sql, recorded);
  for (const version of recorded) versions.set(version.id, version);
  return versions;
};

/** Stores the pulled entries that win, and keeps this device's edits that they never saw. Call in a transaction. */
export const reconcile = async (sql: Sql, pulled: CloudEntry[]) => {
  const allRows = await readAllMeals(sql);
  const versions = await recordEdits(sql, allRows);
  const rows = new Map(allRows.map((row) => [row.id, row]));
  const local = new Map([...versions].map(([id, version]) => [id, toCloud(version, rows.get(id))]));

  const newRows: MealVersion[] = [];
  const newVersions: KnownVersion[] = [];
  const losers: MealEntry[] = [];
  for (const entry of pulled) {
    const ours = local.get(entry.id);
    if (!winsOver(entry, ours)) continue;
    const row = rows.get(entry.id);
    const unseen = ours?.meal && versions.get(entry.id)?.origin === 'here' && !descendsFrom(entry, ours);
    if (row && unseen && !(entry.meal && isSameContent(entry.meal, row))) losers.push(row);
    const newRow = toRow(entry, row);
    if (newRow) newRows.push(newRow);
    newVersions.push({ ...entry, origin: newRow ? 'elsewhere' : 'expired' });
    local.set(entry.id, entry);
  }
  if (losers.length) await keepEdits(sql, losers);
  if (newRows.length) await putMeals(sql, newRows);
  if (newVersions.length) await putVersions(sql, newVersions);

  return {
    entries: [...local.values()],
    pending: allRows.filter((row) => row.syncState === 'pending'),
    changed: newRows.length > 0,
  };
};

/** Removes tombstones. Their ids and stamps stay, or a device long offline would bring the notes back. */
export const expireTombstones = async (sql: Sql, ids: string[]) => {
  const versions = await recordEdits(sql, await readMealsById(sql, ids));
  await putVersions(
    sql,
    ids.flatMap((id) => versions.get(id) ?? []).map((version) => ({ ...version, origin: 'expired' })),
  );
  await purgeMeals(sql, ids);
};
