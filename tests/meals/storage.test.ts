import { purgeMeals, putMeals, readMealsBetween, readMealsById, setSyncState } from '@/features/meals/meals.repository';
import { content, NOON, openDevice } from './support';

test('a meal keeps every field, and its text, through a restart', async () => {
  const { service, engine, health } = await openDevice({ now: () => NOON + 5 });
  const entered = content({
    readingId: 'r1',
    photoAssetId: 'ph://A',
    photoTakenAt: NOON - 1,
    note: `"Mum's" 🍝'); DROP TABLE meals; --\n{"a":1}`,
    carbsG: 12.5,
  });
  await service.save('lunch', entered);
  expect(await (await openDevice({ file: engine.export() })).entries()).toEqual([
    {
      ...entered,
      id: 'lunch',
      healthCarbSampleId: health.carbs[0].id,
      createdAt: NOON + 5,
      updatedAt: NOON + 5,
      deleted: false,
      syncState: 'pending',
    },
  ]);
});

test('a meal is placed by its time, with or without a reading', async () => {
  const { service, database } = await openDevice();
  await service.save('end', content({ time: NOON + 10 }));
  await service.save('second', content({ time: NOON + 9, readingId: 'gone after an import' }));
  await service.save('first', content());
  await service.save('deleted', content());
  await service.remove('deleted');
  const meals = await readMealsBetween(database, { from: NOON, to: NOON + 10 });
  expect(meals.map(({ id }) => id)).toEqual(['first', 'second']);
});

test('an edit is pending, and later than the version it edits even when the clock has gone back', async () => {
  let clock = 2000;
  const { service, database, entries } = await openDevice({ now: () => clock });
  await service.save('lunch', content());
  await setSyncState(database, await entries(), 'synced');
  clock = 1000;
  await service.save('lunch', content());
  expect(await entries()).toMatchObject([{ updatedAt: 2000, syncState: 'synced' }]);
  await service.save('lunch', content({ note: 'Soup' }));
  expect(await entries()).toMatchObject([{ createdAt: 2000, updatedAt: 2001, syncState: 'pending' }]);
});

test('a row edited after the version that was uploaded stays pending', async () => {
  const { service, database, entries } = await openDevice();
  await service.save('a', content());
  await service.save('b', content());
  const uploaded = await entries();
  await service.save('b', content({ note: 'Soup' }));
  await setSyncState(database, uploaded, 'synced');
  expect((await entries()).map(({ syncState }) => syncState)).toEqual(['synced', 'pending']);
});

test('a delete clears the content at once, and leaves a tombstone until it is purged', async () => {
  const { service, database, entries } = await openDevice();
  await service.save('lunch', content({ readingId: 'r1', photoAssetId: 'ph://A', photoTakenAt: NOON }));
  await service.remove('lunch');
  expect(await entries()).toMatchObject([{ ...content({ note: '', carbsG: null }), deleted: true }]);
  expect(await service.count()).toBe(0);
  await purgeMeals(database, ['lunch']);
  expect(await entries()).toEqual([]);
});

test("storing a pulled entry leaves this device's sample id", async () => {
  const { service, database, health, entries } = await openDevice();
  await service.save('lunch', content());
  await putMeals(database, [{ ...(await entries())[0], note: 'Soup', healthCarbSampleId: 'theirs' }]);
  expect(await readMealsById(database, ['lunch', 'unknown'])).toMatchObject([
    { note: 'Soup', healthCarbSampleId: health.carbs[0].id },
  ]);
});

test.each(['edited', 'deleted', 'purged'])('restoring over a meal that was %s is a new edit', async (fate) => {
  const { service, database, health, entries } = await openDevice();
  await service.save('lunch', content());
  const [lost] = await entries();
  await (fate === 'edited' ? service.save('lunch', content({ note: 'Soup', carbsG: 5 })) : service.remove('lunch'));
  if (fate === 'purged') await purgeMeals(database, ['lunch']);
  await service.replace('lunch', async () => lost);
  expect(await entries()).toMatchObject([{ ...content(), deleted: false, syncState: 'pending' }]);
  expect(health.carbs).toMatchObject([{ grams: 45 }]);
});

test('listeners hear of local edits, and not of pulls', async () => {
  const { service } = await openDevice();
  const listener = jest.fn();
  const stop = service.onLocalEdit(listener);
  await service.save('lunch', content());
  await service.afterPull();
  stop();
  await service.remove('lunch');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a save hands over a version that arrived while the editor was open, and no other', async () => {
  const { service, database, entries } = await openDevice();
  const kept = [];
  service.onUnseenOverwrite(async (_, overwritten) => kept.push(overwritten.note));
  await service.save('lunch', content());
  await service.save('lunch', content({ note: 'Seen' }), { opened: content() });
  const [opened] = await entries();
  await putMeals(database, [{ ...opened, note: 'From the tablet', updatedAt: opened.updatedAt + 1 }]);
  await service.save('lunch', content({ note: 'Mine' }), { opened });
  await service.save('lunch', content({ note: 'Mine' }), { opened });
  expect(kept).toEqual(['From the tablet']);
  expect(await entries()).toMatchObject([{ note: 'Mine' }]);
});

test('saving an untouched form leaves what arrived while it was open', async () => {
  const { service, database, entries } = await openDevice();
  await service.save('lunch', content());
  await putMeals(database, [{ ...(await entries())[0], note: 'From the tablet' }]);
  await service.save('lunch', content(), { opened: content() });
  expect(await entries()).toMatchObject([{ note: 'From the tablet' }]);
});
