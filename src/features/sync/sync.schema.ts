import type { Database } from '@/lib/database/database';
import { migrate } from '@/lib/database/migrate';

const SCHEMA = [
  `CREATE TABLE sync_versions (
     id TEXT PRIMARY KEY,
     updatedAt INTEGER NOT NULL,
     history TEXT NOT NULL,
     origin TEXT NOT NULL
   ) WITHOUT ROWID;
   CREATE TABLE sync_conflicts (key INTEGER PRIMARY KEY AUTOINCREMENT, json TEXT NOT NULL)`,
];

export const migrateSync = (database: Database) => migrate(database, 'sync', SCHEMA);
