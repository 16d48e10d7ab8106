import { readFileSync } from 'node:fs';
import { putMeals } from '@/features/meals/meals.repository';
import { openDevice, stored } from '../meals/support';
import { openEngine } from '../support/sqlite';

const openFrozen = async (name) => {
  const engine = await openEngine();
  await engine.execAsync(readFileSync(`tests/releases/${name}.sql`, 'utf8'));
  return openDevice({ file: engine.export() });
};

const schemaOf = ({ database }) => database.all('SELECT name, sql FROM sqlite_schema ORDER BY name');

test('a database of format 1 migrates to the schema that one of format 2 has', async () => {
  expect(await schemaOf(await openFrozen('1.0.0'))).toEqual(await schemaOf(await openFrozen('database-2')));
});

test('a database of format 2 opens whole, and remembers the sample that it removed', async () => {
  const { database, service, health, entries } = await openFrozen('database-2');
  expect(await entries()).toMatchObject([
    { id: 'lunch', note: 'Lentil soup', carbsG: 45 },
    { id: 'tea', deleted: true },
  ]);
  await putMeals(database, [stored({ id: 'tea', carbsG: 10 })]);
  await service.afterPull();
  expect(health.carbs).toMatchObject([{ mealId: 'tea', grams: 10 }]);
});
