import type { Sql } from '@/lib/database/database';
import type { CloudEntry, Stamp } from './sync.types';

/** What sync knows of a meal's latest version. It outlives the tombstone, and is then `expired`. */
export type KnownVersion = Omit<CloudEntry, 'meal'> & { origin: 'here' | 'elsewhere' | 'expired' };

/** One that cannot be read is left out, so that its meal counts as newly edited. */
export const readVersions = async (sql: Sql) => {
  const [{ json }] = await sql.all<{ json: string }>(
    `SELECT json_group_array(json_object('id', id, 'updatedAt', updatedAt, 'history', json(history), 'origin', origin))
     AS json FROM sync_versions WHERE iif(json_valid(history), json_array_length(history), 0) > 0`,
  );
  const versions: KnownVersion[] = JSON.parse(json);
  return new Map(versions.map((version) => [version.id, version]));
};

export const putVersions = (sql: Sql, versions: KnownVersion[]) =>
  sql.run(
    `INSERT OR REPLACE INTO sync_versions
     SELECT value ->> 0, value ->> 1, value -> 2, value ->> 3 FROM json_each(?)`,
    [JSON.stringify(versions.map(({ id, updatedAt, history, origin }) => [id, updatedAt, history, origin]))],
  );

export const countPending = async (sql: Sql, apartFrom: Stamp[] = []) => {
  const [{ count }] = await sql.all<{ count: number }>(
    `SELECT count(*) AS count FROM meals WHERE syncState = 'pending'
     AND (id, updatedAt) NOT IN (SELECT value ->> 'id', value ->> 'updatedAt' FROM json_each(?))`,
    [JSON.stringify(apartFrom)],
  );
  return count;
};

export const findTombstonesBefore = async (sql: Sql, time: number) =>
  (await sql.all<{ id: string }>('SELECT id FROM meals WHERE deleted AND updatedAt < ?', [time])).map(({ id }) => id);
