import type { SQLiteDatabase } from 'expo-sqlite';
import { createServiceContext } from '@/lib/service-context';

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
};

export const createDatabase = (engine: Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getAllAsync'>): Database => {
  const sql: Sql = {
    exec: (statements) => engine.execAsync(statements),
    run: async (statement, params = []) => (await engine.runAsync(statement, params)).changes,
    all: (statement, params = []) => engine.getAllAsync(statement, params),
  };

  // There is one connection, so calls take turns: none may land inside another's transaction.
  let lastTurn: Promise<unknown> = Promise.resolve();
  const inTurn = <Result>(work: () => Promise<Result>) => {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => {});
    return turn;
  };

  return {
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
