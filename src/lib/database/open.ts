import { createDatabase } from './database';
import { openEngine } from './database-file';

export const openAppDatabase = async () => {
  const database = createDatabase(await openEngine());
  // Otherwise a deleted note stays readable in the file's free pages.
  await database.exec('PRAGMA secure_delete = ON');
  return database;
};
