import { createDatabase } from '@/lib/database/database';
import { migrate } from '@/lib/database/migrate';
import { openEngine } from '../support/sqlite';

const FIRST = 'CREATE TABLE notes (text TEXT)';
const SECOND = 'ALTER TABLE notes ADD COLUMN pinned INTEGER DEFAULT 0';

const openWithNote = async () => {
  const database = createDatabase(await openEngine());
  await migrate(database, 'notes', [FIRST]);
  await database.run('INSERT INTO notes VALUES (?)', ["it's kept"]);
  return database;
};

test('a migration applies only the new steps and keeps the rows', async () => {
  const database = await openWithNote();
  await migrate(database, 'notes', [FIRST, SECOND]);
  expect(await database.all('SELECT * FROM notes')).toEqual([{ text: "it's kept", pinned: 0 }]);
});

test('a failed migration changes nothing', async () => {
  const database = await openWithNote();
  await expect(migrate(database, 'notes', [FIRST, SECOND, 'NOT SQL'])).rejects.toThrow();
  expect(await database.all('SELECT * FROM notes')).toEqual([{ text: "it's kept" }]);
});

test('data from a newer version is refused, not altered', async () => {
  await expect(migrate(await openWithNote(), 'notes', [])).rejects.toThrow('newer version');
});

test('a write made during a failing transaction survives its rollback', async () => {
  const database = await openWithNote();
  const failing = database.transaction(async (sql) => {
    await sql.run('DELETE FROM notes');
    throw new Error('killed');
  });
  const outside = database.run("INSERT INTO notes VALUES ('second')");
  await expect(failing).rejects.toThrow('killed');
  await outside;
  expect(await database.all('SELECT text FROM notes')).toEqual([{ text: "it's kept" }, { text: 'second' }]);
});
