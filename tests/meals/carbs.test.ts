import * as fc from 'fast-check';
import { QuotaReached } from '@/features/health/health.errors';
import { purgeMeals, putMeals } from '@/features/meals/meals.repository';
import { HOUR, MINUTE } from '@/lib/time/span';
import { createMemoryHealthStore } from '../support/memory-health-store';
import { content, NOON, openDevice, stored } from './support';

jest.useFakeTimers();

const withLunch = async () => {
  const device = await openDevice();
  await device.service.save('lunch', content());
  return device;
};

/** Stores another device's version of the lunch, as a pull does. */
const store = (device, fields) => device.database.transaction((sql) => putMeals(sql, [stored(fields)]));

const pull = (device, fields) => store(device, fields).then(device.service.afterPull);

const TOMBSTONE = { deleted: true, note: '', carbsG: null };

test("carbs become one sample at the meal's time, however often Save is tapped", async () => {
  const { service, health, entries } = await openDevice();
  await Promise.all([service.save('lunch', content()), service.save('lunch', content()), service.carbs.settle()]);
  expect(health.carbs).toEqual([{ id: expect.any(String), mealId: 'lunch', time: NOON, grams: 45 }]);
  expect(await entries()).toMatchObject([{ healthCarbSampleId: health.carbs[0].id }]);
});

test('the sample is rewritten only when the carbs or their time change', async () => {
  const { service, health, entries } = await withLunch();
  const [first] = health.carbs;
  await service.save('lunch', content({ note: 'Soup' }));
  expect(health.carbs).toEqual([first]);
  await service.save('lunch', content({ carbsG: 0 }));
  expect(health.carbs).toMatchObject([{ grams: 0, time: NOON }]);
  await service.save('lunch', content({ carbsG: 0, time: NOON + 1000 }));
  expect(health.carbs).toMatchObject([{ grams: 0, time: NOON + 1000 }]);
  await service.save('lunch', content({ carbsG: null }));
  expect(health.carbs).toEqual([]);
  expect(await entries()).toMatchObject([{ healthCarbSampleId: null }]);
});

test('a refused write saves the meal, is shown, and is tried again after a restart', async () => {
  const { service, health, engine } = await openDevice();
  health.refuseWrites = true;
  await service.save('lunch', content());
  expect([await service.count(), await service.carbs.failures(), health.carbs]).toEqual([1, ['unwritten'], []]);
  const restarted = (await openDevice({ health, file: engine.export() })).service;
  expect(await restarted.carbs.failures()).toEqual(['unwritten']);
  health.refuseWrites = false;
  await restarted.carbs.settle();
  expect(health.carbs).toMatchObject([{ grams: 45 }]);
  expect(await restarted.carbs.failures()).toEqual([]);
});

test('a dismissed failure stays dismissed and is still tried again, and a new one shows', async () => {
  const { service, health } = await openDevice();
  health.refuseWrites = true;
  await service.save('lunch', content());
  await service.carbs.dismissFailures();
  await service.carbs.settle();
  expect(await service.carbs.failures()).toEqual([]);
  await service.save('tea', content());
  expect(await service.carbs.failures()).toEqual(['unwritten']);
  await service.remove('tea');
  expect(await service.carbs.failures()).toEqual([]);
  health.refuseWrites = false;
  await service.carbs.settle();
  expect(health.carbs).toMatchObject([{ mealId: 'lunch' }]);
});

test('if the old sample cannot be deleted, nothing is written and its id is kept', async () => {
  const { service, health, entries } = await withLunch();
  const [old] = health.carbs;
  const locked = jest.spyOn(health, 'deleteSample').mockRejectedValue(new Error('The store is locked.'));
  await service.save('lunch', content({ carbsG: 60 }));
  expect(health.carbs).toEqual([old]);
  expect(await entries()).toMatchObject([{ carbsG: 60, healthCarbSampleId: old.id }]);
  expect(await service.carbs.failures()).toEqual(['unwritten']);
  locked.mockRestore();
  await service.carbs.settle();
  expect(health.carbs).toMatchObject([{ grams: 60 }]);
});

test('a refused delete is remembered, even after its tombstone has gone', async () => {
  const { service, health, database } = await withLunch();
  health.refuseWrites = true;
  await service.remove('lunch');
  expect(await service.carbs.failures()).toEqual(['undeleted']);
  await purgeMeals(database, ['lunch']);
  health.refuseWrites = false;
  await service.carbs.settle();
  expect(health.carbs).toEqual([]);
});

describe('a replacement phone, which has the sample but not its id,', () => {
  const replacement = async () => {
    const device = await openDevice({ health: (await withLunch()).health });
    await pull(device, {});
    return device;
  };

  test('replaces it', async () => {
    const { service, health } = await replacement();
    await service.save('lunch', content({ carbsG: 60 }));
    expect(health.carbs).toMatchObject([{ grams: 60 }]);
  });

  test('shows a failure to delete it, and deletes it later', async () => {
    const { service, health } = await replacement();
    const locked = jest.spyOn(health, 'deleteSample').mockRejectedValue(new Error('The store is locked.'));
    await service.remove('lunch');
    expect(await service.carbs.failures()).toEqual(['undeleted']);
    locked.mockRestore();
    await service.carbs.settle();
    expect(health.carbs).toEqual([]);
  });

  test('does not take a refused search for "no sample"', async () => {
    const { service, health } = await replacement();
    health.refuseWrites = true;
    const search = jest.spyOn(health, 'findCarbs').mockResolvedValue([]);
    await service.remove('lunch');
    search.mockRestore();
    health.refuseWrites = false;
    await service.carbs.settle();
    expect(health.carbs).toEqual([]);
  });
});

describe('a pull', () => {
  test('of a new meal, or of an edit to it, writes no sample, and nor does a new note', async () => {
    const device = await openDevice();
    await pull(device, {});
    await pull(device, { carbsG: 60 });
    await device.service.save('lunch', content({ carbsG: 60, note: 'Soup' }));
    expect(device.health.carbs).toEqual([]);
  });

  test('of an edit or a delete corrects the sample that is there', async () => {
    const device = await withLunch();
    await pull(device, { carbsG: 60, time: NOON - 1000 });
    expect(device.health.carbs).toMatchObject([{ grams: 60, time: NOON - 1000 }]);
    await pull(device, TOMBSTONE);
    expect(device.health.carbs).toEqual([]);
  });

  test.each([
    ['deleted here', ({ service }) => service.remove('lunch')],
    ['deleted elsewhere', (device) => pull(device, TOMBSTONE)],
    ['cleared of its carbs elsewhere', (device) => pull(device, { carbsG: null })],
    [
      'deleted over 30 days ago',
      ({ service, database }) => service.remove('lunch').then(() => purgeMeals(database, ['lunch'])),
    ],
  ])('that brings back a meal %s brings back its one sample', async (_, takeAway) => {
    const device = await withLunch();
    await takeAway(device);
    expect(device.health.carbs).toEqual([]);
    await pull(device, { note: 'Edited later' });
    expect(device.health.carbs).toMatchObject([{ grams: 45 }]);
  });

  test('that brings back a meal while its sample is being deleted is not missed', async () => {
    const device = await withLunch();
    const { findCarbs } = device.health;
    jest
      .spyOn(device.health, 'findCarbs')
      .mockImplementationOnce((...given) => store(device, {}).then(() => findCarbs(...given)));
    await device.service.remove('lunch');
    await device.service.afterPull();
    expect(device.health.carbs).toMatchObject([{ grams: 45 }]);
  });

  test('corrects the sample where carbs may be written but not read', async () => {
    const device = await withLunch();
    device.health.refuseReads = true;
    jest.spyOn(device.health, 'findCarbs').mockResolvedValue([]);
    await pull(device, { carbsG: 60 });
    expect(device.health.carbs).toMatchObject([{ grams: 60 }]);
  });

  test('does not bring back a sample that was deleted in the health app', async () => {
    const device = await withLunch();
    device.health.carbs = [];
    await pull(device, { carbsG: 60 });
    expect(device.health.carbs).toEqual([]);
  });

  test('is followed up after a kill, and after a failure between the delete and the write', async () => {
    const { health, ...device } = await withLunch();
    await store(device, { carbsG: 60 });
    const { service } = await openDevice({ health, file: device.engine.export() });
    jest.spyOn(health, 'writeCarbs').mockRejectedValueOnce(new Error('The store is locked.'));
    await service.carbs.settle();
    expect(health.carbs).toEqual([]);
    await service.carbs.settle();
    expect(health.carbs).toMatchObject([{ grams: 60 }]);
  });

  test('that lands while a sample is being written is not missed', async () => {
    const device = await openDevice();
    const { writeCarbs } = device.health;
    jest.spyOn(device.health, 'writeCarbs').mockImplementationOnce(async (...args) => {
      await store(device, { carbsG: 60 });
      return writeCarbs(...args);
    });
    await device.service.save('lunch', content());
    await device.service.afterPull();
    expect(device.health.carbs).toMatchObject([{ grams: 60 }]);
  });
});

test("deleting all meals takes their samples and no other's, and waits out a quota", async () => {
  const { service, health, entries } = await withLunch();
  await service.save('tea', content());
  await health.writeCarbs(new Date(NOON).toISOString(), 10, { mealId: 'unknown here' });
  const deleteSample = jest.spyOn(health, 'deleteSample').mockRejectedValue(new QuotaReached());
  await service.removeAll();
  expect(await service.carbs.failures()).toEqual(['undeleted']);
  deleteSample.mockRestore();
  expect(await entries()).toMatchObject(Array(2).fill({ ...TOMBSTONE, syncState: 'pending' }));
  await service.carbs.settle();
  expect(health.carbs).toMatchObject([{ mealId: 'unknown here' }]);
});

test('deleting 1,200 meals takes three searches and three deletes', async () => {
  const { service, health, database } = await openDevice();
  const meals = Array.from({ length: 1200 }, (_, index) => stored({ id: `meal-${index}`, time: NOON - index * HOUR }));
  await putMeals(database, meals);
  for (const { id, time } of meals) await health.writeCarbs(new Date(time).toISOString(), 45, { mealId: id });
  const calls = ['findCarbs', 'listCarbs', 'deleteSample'].map((name) => jest.spyOn(health, name));
  await service.removeAll();
  expect([health.carbs, calls.map(({ mock }) => mock.calls.length)]).toEqual([[], [0, 3, 3]]);
});

test('a meal that the store will not take holds up no other', async () => {
  const { service, health } = await openDevice();
  const { writeCarbs } = health;
  health.writeCarbs = (time, grams, meal) =>
    grams === 13 ? Promise.reject(new Error('No')) : writeCarbs(time, grams, meal);
  await service.save('odd', content({ carbsG: 13, time: NOON + HOUR }));
  await service.save('lunch', content());
  expect(health.carbs).toMatchObject([{ mealId: 'lunch' }]);
});

describe('a health call that never answers', () => {
  test.each(['access', 'findCarbs', 'deleteSample', 'writeCarbs'])(
    '(%s) holds up no save, and is retried unasked',
    async (name) => {
      const { meals, health, entries } = await withLunch();
      const stop = meals.carbs.start();
      const hung = jest.spyOn(health, name).mockReturnValue(new Promise(() => {}));
      await meals.save('lunch', content({ carbsG: 60 }));
      await meals.save('tea', content({ carbsG: 10 }));
      expect(await entries()).toMatchObject([{ carbsG: 60 }, { carbsG: 10 }]);
      await jest.advanceTimersByTimeAsync(3 * MINUTE);
      expect(await meals.carbs.failures()).toEqual(['unwritten']);
      hung.mockRestore();
      await jest.advanceTimersByTimeAsync(2 * MINUTE);
      expect(health.carbs.map(({ grams }) => grams).sort()).toEqual([10, 60]);
      expect(await meals.carbs.failures()).toEqual([]);
      stop();
    },
  );

  test.each([
    ['a retry has written the sample', () => {}, [{ grams: 45 }]],
    ['the meal is deleted', (meals) => meals.remove('lunch'), []],
  ])('but lands after %s leaves no extra sample', async (_, meanwhile, expected) => {
    const { meals, health } = await openDevice();
    const stop = meals.carbs.start();
    const write = jest.spyOn(health, 'writeCarbs').mockReturnValueOnce(new Promise(() => {}));
    await meals.save('lunch', content());
    await jest.advanceTimersByTimeAsync(2 * MINUTE);
    await meanwhile(meals);
    await jest.advanceTimersByTimeAsync(2 * MINUTE);
    await health.writeCarbs(...write.mock.calls[0]);
    await jest.advanceTimersByTimeAsync(MINUTE);
    expect(health.carbs).toMatchObject(expected);
    stop();
  });
});

test('killed before or after any call to the store, a meal never has two samples and ends with the right one', () => {
  const edit = fc.record({
    deleted: fc.boolean(),
    carbsG: fc.constantFrom(null, 10, 20),
    time: fc.constantFrom(NOON, NOON + 1000),
    killAt: fc.nat(10),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 6 }), async (edits) => {
      const health = createMemoryHealthStore();
      let file;
      for (const { deleted, killAt, ...fields } of edits) {
        let steps = 0;
        let kill;
        const killed = new Promise((resolve) => (kill = resolve));
        const step = () => steps++ === killAt && new Promise(() => kill());
        const mortal = { ...health };
        for (const name of ['findCarbs', 'writeCarbs', 'deleteSample']) {
          mortal[name] = async (...args) => {
            await step();
            const result = await health[name](...args);
            await step();
            return result;
          };
        }
        const { service, engine } = await openDevice({ health: mortal, file });
        await Promise.race([killed, deleted ? service.remove('lunch') : service.save('lunch', content(fields))]);
        file = engine.export();
        expect(health.carbs.length).toBeLessThan(2);
      }
      const { service } = await openDevice({ health, file });
      await service.carbs.settle();
      const { deleted, carbsG, time } = edits.at(-1);
      expect(await service.count()).toBe(deleted ? 0 : 1);
      expect(health.carbs).toMatchObject(deleted || carbsG === null ? [] : [{ grams: carbsG, time }]);
    }),
  );
});
