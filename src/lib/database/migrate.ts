import { ExplainedError } from '@/lib/errors';
import type { Database } from './database';

/**
 * Brings one part of the database (a feature's tables) up to date. Its schema version is the number of steps applied,
 * so a released step is never edited: a change is a new step.
 */
export const migrate = (database: Database, part: string, steps: readonly string[]) =>
  database.transaction(async (sql) => {
    await sql.exec('CREATE TABLE IF NOT EXISTS schema_versions (part TEXT PRIMARY KEY, version INTEGER NOT NULL)');
    const [stored] = await sql.all<{ version: number }>('SELECT version FROM schema_versions WHERE part = ?', [part]);
    const version = stored?.version ?? 0;
    if (version > steps.length) {
      throw new ExplainedError('Your data is safe, but was saved by a newer version. Update the app to open it.');
    }
    if (version === steps.length) return;
    for (const step of steps.slice(version)) await sql.exec(step);
    await sql.run('INSERT OR REPLACE INTO schema_versions VALUES (?, ?)', [part, steps.length]);
  });
