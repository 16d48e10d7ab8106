import { createStore, type StoreApi } from 'zustand';
import { createQueue } from '@/lib/queue';
import { createServiceContext } from '@/lib/service-context';
import { DatabaseDamaged, toStorageError } from './database.errors';

export type SqlValue = string | number | null | Uint8Array;

export type Sql = {
  /** Runs statements that take no parameters. */
  exec(statements: string): Promise<void>;
  /** Runs one statement, and gives the number of rows changed. */
  run(statement: string, params?: SqlValue[]): Promise<number>;
  all<Row>(statement: string, params?: SqlValue[]): Promise<Row[]>;
};

export type Database = Sql & {
  /** All or nothing. Inside, use only the `sql` given: the database itself waits for the transaction to end. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** True once a statement has met damage in the file. */
  damaged: StoreApi<boolean>;
};

/** The calls of `expo-sqlite` that the app uses. */
export type Engine = {
  execAsync(statements: string): Promise<void>;
  runAsync(statement: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(statement: string, params: SqlValue[]): Promise<Row[]>;
};

export const createDatabase = (engine: Engine): Database => {
  const damaged = createStore(() => false);
  const fail = (cause: unknown) => {
    const error = toStorageError(cause);
    if (error instanceof DatabaseDamaged) damaged.setState(true);
    throw error;
  };
  const sql: Sql = {
    exec: (statements) => engine.execAsync(statements).catch(fail),
    run: async (statement, params = []) => (await engine.runAsync(statement, params).catch(fail)).changes,
    all: <Row>(statement: string, params: SqlValue[] = []) => engine.getAllAsync<Row>(statement, params).catch(fail),
  };

  // There is one connection, so calls take turns: none may land inside another's transaction.
  const inTurn = createQueue();

  return {
    damaged,
    exec: (statements) => inTurn(() => sql.exec(statements)),
    run: (statement, params) => inTurn(() => sql.run(statement, params)),
    all: (statement, params) => inTurn(() => sql.all(statement, params)),
    transaction: (work) =>
      inTurn(async () => {
        await sql.exec('BEGIN IMMEDIATE');
        try {
          const result = await work(sql);
          await sql.exec('COMMIT');
          return result;
        } catch (error) {
          // SQLite has already rolled back after some errors, a full disk among them.
          await sql.exec('ROLLBACK').catch(() => {});
          throw error;
        }
      }),
  };
};

export const [DatabaseContext, useDatabase] = createServiceContext<Database>('The database');
