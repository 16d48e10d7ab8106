import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import { messageOf } from '@/lib/errors';
import { SECOND } from '@/lib/time/span';
import { claimDatabase } from './claim.web';
import type { Engine, SqlValue } from './database';

const RELOADS = 'database-reloads';
const MOST_RELOADS = 10;

// The worker of the page before can outlive it by seconds, still holding the files. Ours tries them only once, so
// trying again takes a new page.
const reloadWhileHeld = (error: unknown) => {
  const reloads = Number(sessionStorage.getItem(RELOADS));
  if (!messageOf(error).includes('NoModificationAllowedError') || reloads >= MOST_RELOADS) throw error;
  sessionStorage.setItem(RELOADS, String(reloads + 1));
  return new Promise<never>(() => setTimeout(() => location.reload(), SECOND));
};

// The library's own `runAsync` replaces a statement's error with "Error finalizing statement".
const withStatement = async <Result>(
  database: SQLiteDatabase,
  source: string,
  work: (statement: SQLiteStatement) => Promise<Result>,
) => {
  const statement = await database.prepareAsync(source);
  const result = await work(statement).catch(async (error: unknown) => {
    await Promise.allSettled([statement.finalizeAsync()]);
    throw error;
  });
  await statement.finalizeAsync();
  return result;
};

export const openBrowserEngine = async (name: string): Promise<Engine> => {
  await claimDatabase();
  const database = await openDatabaseAsync(name).catch(reloadWhileHeld);
  sessionStorage.removeItem(RELOADS);
  return {
    execAsync: (source) => database.execAsync(source),
    runAsync: (source, params) => withStatement(database, source, (statement) => statement.executeAsync(params)),
    getAllAsync: <Row>(source: string, params: SqlValue[]) =>
      withStatement(database, source, async (statement) => (await statement.executeAsync<Row>(params)).getAllAsync()),
  };
};
